import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";

export const FONT_ASSETS = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
};

// Each weight is a family of its own, because Android ignores fontWeight for a loaded font.
export const FONT_FAMILIES = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40 },
  status: { fontFamily: bold, fontSize: 25, lineHeight: 32 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 18 },
};
