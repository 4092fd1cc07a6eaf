import { sendNotFound, sendUnavailable } from "./replies.js";

export function getDatasetPath(dataset) {
  return `/v1/datasets/${dataset.name}`;
}

function addDatasetRoute(app, dataset, responders) {
  const path = getDatasetPath(dataset);
  app.get(path, (request, reply) => {
    if (responders.get(path)(request.raw, reply.raw)) reply.hijack();
    else sendUnavailable(reply, dataset);
  });
}

function addEntryRoute(app, dataset, { httpClient, logger }) {
  const { name, source } = dataset;

  app.get(`${getDatasetPath(dataset)}/:key`, async (request, reply) => {
    try {
      const entry = await source.getEntry({
        key: request.params.key,
        payload: dataset.record.payload?.value ?? null,
        now: dataset.getNow(),
        httpClient,
        logger,
      });
      return entry ?? sendNotFound(reply, `Dataset "${name}" has no such key`);
    } catch (error) {
      logger.warn(
        { dataset: name, reason: error.message },
        "Entry request failed",
      );
      return reply.code(503).send({
        error: `The source of dataset "${name}" is unavailable`,
        status: "error",
      });
    }
  });
}

export function addDatasetRoutes(
  app,
  { datasets, responders, httpClient, logger },
) {
  for (const dataset of datasets.values()) {
    addDatasetRoute(app, dataset, responders);
    if (dataset.source.getEntry) {
      addEntryRoute(app, dataset, { httpClient, logger });
    }
  }
}
