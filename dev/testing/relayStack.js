import { startStubServer } from "../stub/server.js";
import { startRelayProcess } from "./relayProcess.js";
import { createTestDatabase } from "./testDatabase.js";

export const LARGE_DATASETS = ["shelters", "fire-risk", "traffic"];

/**
 * Starts a stub authority server and a database of its own. `startRelay` adds a real relay process
 * on both, any number of times, and `stop` ends all of them. The datasets in `deferredDatasets`
 * stay pending until `database.forcePolls`, which saves seconds for LARGE_DATASETS.
 */
export async function startRelayStack({
  scenario = "no-warnings",
  getNow,
  vmaPollIntervalMs = 250,
  deferredDatasets = [],
} = {}) {
  const database = await createTestDatabase();
  await database.deferPolls(deferredDatasets);
  const stub = await startStubServer({ scenario, getNow });
  const relayStarts = [];

  function startRelay({ databaseUrl = database.url, env, nodeOptions } = {}) {
    const relayStart = startRelayProcess({
      databaseUrl,
      nodeOptions,
      env: {
        ...stub.environment,
        VMA_POLL_INTERVAL_MS: String(vmaPollIntervalMs),
        ...env,
      },
    });
    relayStarts.push(relayStart);
    return relayStart;
  }

  async function stop() {
    await Promise.allSettled(
      relayStarts.map(async (relayStart) => (await relayStart).kill()),
    );
    await Promise.all([stub.close(), database.drop()]);
  }

  return { stub, database, startRelay, stop };
}
