import { loadSourceConfig } from "../relay/config.js";

const PROFILES = ["development", "release"];
const DEVELOPMENT_RELAY_URL = "http://localhost:8080";

function parseUrl(variable, value, protocols) {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!protocols.includes(url?.protocol) || url.search || url.hash) {
    const prefixes = protocols.map((protocol) => `${protocol}//`).join(" or ");
    throw new Error(
      `${variable} must be an address that starts with ${prefixes} and has no query; got "${value}"`,
    );
  }
  return url.href.replace(/\/+$/, "");
}

/**
 * Returns the settings that app.config.js takes from the variables in `env`.
 * Throws if the release profile would give an app that cannot be relied on.
 */
export function readBuildSettings(env, boundarySource) {
  const profile = env.APP_PROFILE?.trim() || "development";
  if (!PROFILES.includes(profile)) {
    throw new Error(
      `APP_PROFILE must be ${PROFILES.join(" or ")}; got "${profile}"`,
    );
  }
  const isRelease = profile === "release";
  const protocols = isRelease ? ["https:"] : ["http:", "https:"];
  const defaultRelayUrl = isRelease ? "" : DEVELOPMENT_RELAY_URL;
  const relayUrl = parseUrl(
    "RELAY_URL",
    env.RELAY_URL || defaultRelayUrl,
    protocols,
  );
  const srVmaUrl = parseUrl(
    "SR_VMA_URL",
    loadSourceConfig({ SR_VMA_URL: env.SR_VMA_URL }).srVmaUrl,
    protocols,
  );
  if (isRelease && boundarySource !== "official") {
    throw new Error(
      `A release needs official boundaries, but domain/data/boundaries.json is ${boundarySource}. Run \`npm run build:boundaries\`.`,
    );
  }
  return {
    isRelease,
    relayUrl,
    srVmaUrl,
    androidGoogleMapsApiKey:
      env.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined,
    iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY?.trim() || undefined,
  };
}
