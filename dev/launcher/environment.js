import { SOURCE_URL_SETTINGS } from "../../relay/config.js";
import { getDatabaseName, replaceDatabaseName } from "../database.js";

const LIVE_DATABASE_SUFFIX = "_live";

/** Returns `databaseUrl` for stub data, or a sibling database that only live runs use. */
export function selectDatabaseUrl(databaseUrl, { isLive }) {
  const name = getDatabaseName(databaseUrl);
  if (name.endsWith(LIVE_DATABASE_SUFFIX)) {
    throw new Error(
      `DATABASE_URL names "${name}", but the suffix "${LIVE_DATABASE_SUFFIX}" is reserved: --live adds it, so that stub data never enters that database.`,
    );
  }
  return isLive
    ? replaceDatabaseName(databaseUrl, `${name}${LIVE_DATABASE_SUFFIX}`)
    : databaseUrl;
}

/** Drops the source addresses, so that a leftover stub address cannot reach a live run. */
function omitSourceUrls(env) {
  const variables = SOURCE_URL_SETTINGS.map(({ variable }) => variable);
  return Object.fromEntries(
    Object.entries(env).filter(([variable]) => !variables.includes(variable)),
  );
}

/** Returns the relay's whole environment. `stub` is null in a live run. */
export function createRelayEnvironment({ env, stub, databaseUrl, port }) {
  return {
    LOG_LEVEL: "warn",
    ...omitSourceUrls(env),
    ...stub?.environment,
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: String(port),
  };
}

/** Returns the variables that the Expo dev server and the dev entry read. `stub` is null in a live run. */
export function createAppEnvironment({ stub, relayUrl }) {
  const srVmaSetting = SOURCE_URL_SETTINGS.find(
    ({ key }) => key === "srVmaUrl",
  );
  return {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_RELAY_URL: relayUrl,
    EXPO_PUBLIC_SR_VMA_URL: stub
      ? stub.environment.SR_VMA_URL
      : srVmaSetting.defaultUrl,
    EXPO_PUBLIC_STUB_URL: stub ? stub.url : "",
  };
}
