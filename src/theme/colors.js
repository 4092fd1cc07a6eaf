const LIGHT_TOKENS = {
  header: "#1864ab",
  primary: "#1864ab",
  onPrimary: "#ffffff",
  primaryContainer: "#e7f5ff",
  background: "#f0f4f8",
  surface: "#ffffff",
  onSurface: "#14294b",
  onSurfaceVariant: "#4a6184",
  outline: "#6f84a3",
  outlineVariant: "#dde4ed",
  success: "#237032",
  successContainer: "#d3f9d8",
  caution: "#9c3d00",
  error: "#a61e1e",
  onError: "#ffffff",
  errorContainer: "#fff0f0",
  backdrop: "rgba(13, 20, 29, 0.5)",
};

const DARK_TOKENS = {
  header: "#12304f",
  primary: "#74c0fc",
  onPrimary: "#08233d",
  primaryContainer: "#16324d",
  background: "#0d141d",
  surface: "#18222f",
  onSurface: "#e9f0f8",
  onSurfaceVariant: "#9fb2c9",
  outline: "#6f84a3",
  outlineVariant: "#2a3848",
  success: "#8ce99a",
  successContainer: "#173a22",
  caution: "#ffc078",
  error: "#ffa8a8",
  onError: "#3d0a0a",
  errorContainer: "#3d1a1d",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

const SHARED_TOKENS = {
  onHeader: "#ffffff",
  onHeaderVariant: "#e7f5ff",
  headerTrack: "rgba(255, 255, 255, 0.2)",
  flame: "#ffd43b",
  offline: "#495057",
  onOffline: "#ffffff",
  neutral: "#e9ecef",
  onNeutral: "#495057",
};

/** Maps the tokens onto every MD3 role, so that none keeps Paper's default purple. */
function createColors(tokens) {
  const accentRoles = ["Secondary", "Tertiary"].flatMap((role) => [
    [role.toLowerCase(), tokens.primary],
    [`on${role}`, tokens.onPrimary],
    [`${role.toLowerCase()}Container`, tokens.primaryContainer],
    [`on${role}Container`, tokens.primary],
  ]);
  const elevations = [1, 2, 3, 4, 5].map((level) => [
    `level${level}`,
    tokens.surface,
  ]);

  return {
    ...SHARED_TOKENS,
    ...tokens,
    ...Object.fromEntries(accentRoles),
    onPrimaryContainer: tokens.primary,
    onBackground: tokens.onSurface,
    onErrorContainer: tokens.error,
    surfaceVariant: tokens.outlineVariant,
    surfaceDisabled: tokens.outlineVariant,
    onSurfaceDisabled: tokens.outline,
    inverseSurface: tokens.onSurface,
    inverseOnSurface: tokens.surface,
    inversePrimary: tokens.primaryContainer,
    shadow: "#000000",
    scrim: "#000000",
    elevation: { level0: "transparent", ...Object.fromEntries(elevations) },
  };
}

export const LIGHT_COLORS = createColors(LIGHT_TOKENS);
export const DARK_COLORS = createColors(DARK_TOKENS);

/** A level is always a word, a shape and a colour together. These are the same in both themes. */
export const LEVEL_STYLES = {
  vma: { fill: "#a61e1e", text: "#ffffff", icon: "bullhorn" },
  red: { fill: "#c92a2a", text: "#ffffff", icon: "triangle" },
  orange: { fill: "#ff922b", text: "#2b1400", icon: "rhombus" },
  yellow: { fill: "#ffd43b", text: "#2b2100", icon: "circle" },
};
