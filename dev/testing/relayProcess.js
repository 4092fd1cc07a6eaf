import { fileURLToPath } from "node:url";
import { execaNode } from "execa";
import { SOURCE_URL_SETTINGS } from "../../relay/config.js";
import { waitUntil } from "./waitUntil.js";

const RELAY_ENTRY = fileURLToPath(
  new URL("../../relay/index.js", import.meta.url),
);

function assertLoopbackSources(env) {
  for (const { variable } of SOURCE_URL_SETTINGS) {
    if (!/^http:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/.test(env[variable])) {
      throw new Error(
        `env.${variable} must be a loopback URL, but is "${env[variable]}"`,
      );
    }
  }
}

/** Returns the value of one series, such as `relay_database_up{dataset="vma"}`, or 0 if it is absent. */
async function getMetric(url, series) {
  const text = await (await fetch(`${url}/metrics`)).text();
  const line = text.split("\n").find((row) => row.startsWith(`${series} `));
  return Number(line?.slice(series.length) ?? 0);
}

/** Starts the real relay on a free port. `env` must point every source at a loopback address. */
export async function startRelayProcess({
  databaseUrl,
  env,
  nodeOptions = [],
  entryFile = RELAY_ENTRY,
}) {
  assertLoopbackSources(env);
  const subprocess = execaNode(entryFile, {
    env: { HOST: "127.0.0.1", PORT: "0", DATABASE_URL: databaseUrl, ...env },
    extendEnv: false,
    nodeOptions,
    all: true,
    buffer: false,
    reject: false,
    forceKillAfterDelay: false,
  });
  let output = "";
  subprocess.all.on("data", (chunk) => (output += chunk));
  let hasExited = false;
  subprocess.then(() => (hasExited = true));

  const [, url] = await waitUntil(() => {
    if (hasExited) throw new Error(`The relay exited at start: ${output}`);
    return output.match(/"url":"([^"]+)","msg":"Listening"/);
  });

  const getJson = async (path) => (await fetch(url + path)).json();

  async function sendSignal(signal) {
    subprocess.kill(signal);
    return (await subprocess).exitCode;
  }

  return {
    url,
    subprocess,
    getOutput: () => output,
    getJson,
    getMetric: (series) => getMetric(url, series),
    /** Resolves to the dataset's entry in /v1/status once it has `expectedStatus`. */
    waitForStatus: (name, expectedStatus = "ok") =>
      waitUntil(async () => {
        const entry = (await getJson("/v1/status")).datasets[name];
        return entry.status === expectedStatus && entry;
      }),
    /** Resolves to the names of all datasets but `except`, once each has the status "ok". */
    waitForAllDatasets: ({ except = [] } = {}) =>
      waitUntil(
        async () => {
          const { datasets } = await getJson("/v1/status");
          const names = Object.keys(datasets).filter(
            (name) => !except.includes(name),
          );
          return names.every((name) => datasets[name].status === "ok") && names;
        },
        { timeoutMs: 90_000, intervalMs: 100 },
      ),
    /** Sends SIGTERM and resolves to the exit code. */
    stop: () => sendSignal("SIGTERM"),
    kill: () => sendSignal("SIGKILL"),
  };
}
