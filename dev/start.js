// npm run dev [-- --live | --scenario NAME]: runs the stub authorities, the relay and the Expo dev server.
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { ensureDatabase, forcePolls, getDatabaseUrl } from "./database.js";
import {
  createAppEnvironment,
  createRelayEnvironment,
  selectDatabaseUrl,
} from "./launcher/environment.js";
import { formatInstructions } from "./launcher/formatInstructions.js";
import { resetStubDatabase } from "./launcher/resetStubDatabase.js";
import { selectPort } from "./launcher/selectPort.js";
import { createServerGroup } from "./launcher/serverGroup.js";
import { DEFAULT_STUB_PORT, startStubServer } from "./stub/server.js";

const DEFAULT_RELAY_PORT = 8080;
const DEFAULT_APP_PORT = 8081;

const servers = createServerGroup();
let stub = null;

function parseOptions() {
  const { values } = parseArgs({
    options: { live: { type: "boolean" }, scenario: { type: "string" } },
  });
  if (values.live && values.scenario) {
    throw new Error("--live and --scenario cannot be combined");
  }
  return { isLive: values.live, scenario: values.scenario };
}

async function startRelay(databaseUrl, port) {
  const relayUrl = `http://127.0.0.1:${port}`;
  await servers.start({
    name: "The relay",
    command: process.execPath,
    args: ["relay/index.js"],
    env: createRelayEnvironment({ env: process.env, stub, databaseUrl, port }),
    extendEnv: false,
    readyUrl: `${relayUrl}/health`,
  });
  return relayUrl;
}

async function startApp(relayUrl, port) {
  const appUrl = `http://localhost:${port}`;
  await servers.start({
    name: "The Expo dev server",
    command: "expo",
    args: ["start", "--localhost", "--port", String(port), "dev"],
    env: createAppEnvironment({ stub, relayUrl }),
    readyUrl: `${appUrl}/status`,
  });
  return appUrl;
}

async function runServers() {
  const { isLive, scenario } = parseOptions();
  process.chdir(fileURLToPath(new URL("..", import.meta.url)));
  if (existsSync(".env")) process.loadEnvFile(".env");
  const { env } = process;

  const databaseUrl = selectDatabaseUrl(getDatabaseUrl(), { isLive });
  await ensureDatabase(databaseUrl);
  const relayPort = await selectPort(env, "RELAY_PORT", DEFAULT_RELAY_PORT);
  const appPort = await selectPort(env, "APP_PORT", DEFAULT_APP_PORT);
  if (!isLive) {
    stub = await startStubServer({
      port: await selectPort(env, "STUB_PORT", DEFAULT_STUB_PORT),
      scenario,
      onControl: () => forcePolls(databaseUrl),
    });
    await resetStubDatabase(databaseUrl);
  }

  const relayUrl = await startRelay(databaseUrl, relayPort);
  const appUrl = await startApp(relayUrl, appPort);
  console.log(formatInstructions({ appUrl, relayUrl, stub }));
  await servers.waitForStop();
}

for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signalName, servers.stop);
}

try {
  await runServers();
} catch (error) {
  if (error.name !== "AbortError") {
    console.error(error.message);
    process.exitCode = 1;
  }
} finally {
  await servers.stop();
  await stub?.close();
}
