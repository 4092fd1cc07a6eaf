import { setMaxListeners } from "node:events";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { listenForChanges } from "./database/listenForChanges.js";
import { applyMigrations } from "./database/migrate.js";
import { createStore } from "./database/store.js";
import { Dataset } from "./datasets/Dataset.js";
import { runPoller } from "./datasets/runPoller.js";
import { createHttpServer } from "./http/createHttpServer.js";
import { createHttpClient } from "./httpClient.js";
import { createMetrics } from "./metrics.js";
import { Topic } from "./push/Topic.js";
import { createPushServer } from "./push/createPushServer.js";

// Critical datasets have their own connections, so that they never queue behind a large transfer.
const CRITICAL_POOL = { poolSize: 2, timeoutMs: 2 * SECOND_MS };
const GENERAL_POOL = { poolSize: 1, timeoutMs: 10 * SECOND_MS };

/** Phones reconnect in bursts. The operating system may cap this (net.core.somaxconn). */
const LISTEN_BACKLOG = 16_384;

function indexByName(values) {
  return new Map(values.map((value) => [value.name, value]));
}

/** Migrates the database, loads the stored data, and then serves and polls. Resolves to `{ url, stop }`. */
export async function startRelay({ config, sources, logger }) {
  const { databaseUrl } = config;
  await applyMigrations({ databaseUrl, logger });

  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);
  const metrics = createMetrics();
  const httpClient = createHttpClient({ userAgent: config.userAgent });
  const [criticalStore, generalStore] = [CRITICAL_POOL, GENERAL_POOL].map(
    (pool) => createStore({ databaseUrl, logger, metrics, ...pool }),
  );

  const getDependencies = (source) => ({
    store: source.isCritical ? criticalStore : generalStore,
    logger: logger.child({ dataset: source.name }),
    signal,
  });
  const allDatasets = sources.map(
    (source) => new Dataset({ source, ...getDependencies(source) }),
  );
  const configuredDatasets = allDatasets.filter(
    ({ isConfigured }) => isConfigured,
  );
  const datasets = indexByName(allDatasets);
  const topics = indexByName(
    allDatasets
      .filter(({ source }) => source.topic)
      .map((dataset) => new Topic(dataset)),
  );
  metrics.observeDatasets(configuredDatasets);

  const app = createHttpServer({
    datasets,
    topics,
    httpClient,
    logger,
    metrics,
  });
  const pushServer = createPushServer({
    topics,
    metrics,
    maxConnections: config.maxPushConnections,
  });
  app.server.on("upgrade", pushServer.handleUpgrade);

  await Promise.all(configuredDatasets.map((dataset) => dataset.synchronize()));
  const url = await app.listen({
    host: config.host,
    port: config.port,
    backlog: LISTEN_BACKLOG,
  });

  const loops = Promise.all([
    listenForChanges({
      databaseUrl,
      onChange: (name) => datasets.get(name)?.requestSynchronization(),
      logger,
      signal,
    }),
    ...configuredDatasets.flatMap((dataset) => [
      dataset.runSynchronizationLoop(),
      runPoller({
        dataset,
        httpClient,
        metrics,
        ...getDependencies(dataset.source),
      }),
    ]),
  ]);

  async function stop() {
    shutdown.abort();
    pushServer.close();
    await Promise.all([app.close(), loops]);
    await Promise.all([criticalStore.close(), generalStore.close()]);
  }

  return { url, stop };
}
