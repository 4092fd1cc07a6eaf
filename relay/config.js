import { HOUR_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { isHttpUrl } from "@vardkase/domain/urls.js";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

/** The config key, environment variable and default of each authority's address. */
export const SOURCE_URL_SETTINGS = [
  ["srVmaUrl", "SR_VMA_URL", "https://vmaapi.sr.se/api/v3/alerts"],
  [
    "krisinformationUrl",
    "KRISINFORMATION_URL",
    "https://api.krisinformation.se/v3",
  ],
  [
    "smhiWarningsUrl",
    "SMHI_WARNINGS_URL",
    "https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json",
  ],
  [
    "trafikverketUrl",
    "TRAFIKVERKET_URL",
    "https://api.trafikinfo.trafikverket.se/v2/data.json",
  ],
  ["policeUrl", "POLICE_URL", "https://polisen.se/api/events"],
  [
    "smhiFireRiskUrl",
    "SMHI_FIRE_RISK_URL",
    "https://opendata-download-metfcst.smhi.se/api/category/fwif1g/version/1/daily",
  ],
  [
    "mcfBurnBanUrl",
    "MCF_BURN_BAN_URL",
    "https://gis-tjanster.mcf.se/arcgis/rest/services/Eldningsforbud/Eldningsforbud/FeatureServer/0/query",
  ],
  [
    "mcfBurnBanPointUrl",
    "MCF_BURN_BAN_POINT_URL",
    "https://api.msb.se/brandrisk/v2/FireProhibition",
  ],
  [
    "mcfSheltersUrl",
    "MCF_SHELTERS_URL",
    "https://services6.arcgis.com/NThLsKaeOKhGxBBE/arcgis/rest/services/Skyddsrum_220225/FeatureServer/1/query",
  ],
  [
    "mcfShelterStatusUrl",
    "MCF_SHELTER_STATUS_URL",
    "https://inspire.mcf.se/skyddsrum/ogc/features/v1/collections/US_civilProtectionSite/items",
  ],
].map(([key, variable, defaultUrl]) => ({ key, variable, defaultUrl }));

export class ConfigError extends Error {}

function readString(env, variable) {
  return env[variable]?.trim() || null;
}

function readInteger(env, variable, { defaultValue, min, max }) {
  const text = readString(env, variable);
  if (text === null) return defaultValue;
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new ConfigError(
      `${variable} must be an integer from ${min} to ${max}, but is "${text}"`,
    );
  }
  return value;
}

function readHttpUrl(env, variable, defaultUrl) {
  const url = readString(env, variable);
  if (url === null) return defaultUrl;
  if (!isHttpUrl(url) || !URL.canParse(url)) {
    throw new ConfigError(
      `${variable} must be an http(s) URL, but is "${url}"`,
    );
  }
  return url.replace(/\/+$/, "");
}

function readDatabaseUrl(env) {
  const url = readString(env, "DATABASE_URL");
  if (!/^postgres(ql)?:\/\//.test(url)) {
    // The value is not quoted, because it holds a password.
    throw new ConfigError(
      "DATABASE_URL must be set to postgres://user:password@host:port/database",
    );
  }
  return url;
}

function readLogLevel(env) {
  const level = readString(env, "LOG_LEVEL")?.toLowerCase() ?? "info";
  if (!LOG_LEVELS.includes(level)) {
    throw new ConfigError(
      `LOG_LEVEL must be one of ${LOG_LEVELS.join(", ")}, but is "${level}"`,
    );
  }
  return level;
}

/** Returns the settings that source modules need. No variable is required. */
export function loadSourceConfig(env) {
  const contactUrl = readHttpUrl(env, "CONTACT_URL", null);
  return {
    ...Object.fromEntries(
      SOURCE_URL_SETTINGS.map(({ key, variable, defaultUrl }) => [
        key,
        readHttpUrl(env, variable, defaultUrl),
      ]),
    ),
    trafikverketApiKey: readString(env, "TRAFIKVERKET_API_KEY"),
    trafikverketSchemaVersion:
      readString(env, "TRAFIKVERKET_SCHEMA_VERSION") ?? "1.6",
    userAgent: contactUrl
      ? `Vardkase/1.0 (+${new URL(contactUrl).href})`
      : "Vardkase/1.0",
    vmaPollIntervalMs: readInteger(env, "VMA_POLL_INTERVAL_MS", {
      defaultValue: 10 * SECOND_MS,
      min: 100,
      max: HOUR_MS,
    }),
    shelterMinRowCount: readInteger(env, "SHELTER_MIN_ROW_COUNT", {
      defaultValue: 60_000,
      min: 1,
      max: 1_000_000,
    }),
    boundariesFile: readString(env, "BOUNDARIES_FILE"),
  };
}

/** Returns every setting of the relay, or throws a ConfigError that names the invalid variable. */
export function loadConfig(env) {
  return {
    databaseUrl: readDatabaseUrl(env),
    host: readString(env, "HOST") ?? "127.0.0.1",
    port: readInteger(env, "PORT", { defaultValue: 8080, min: 0, max: 65535 }),
    logLevel: readLogLevel(env),
    maxPushConnections: readInteger(env, "MAX_PUSH_CONNECTIONS", {
      defaultValue: 50_000,
      min: 1,
      max: 1_000_000,
    }),
    ...loadSourceConfig(env),
  };
}
