import { formatChangedAt, formatFetchedAt } from "../datasets/record.js";
import { selectEncoding } from "./compression.js";
import { JSON_CONTENT_TYPE, sendNotFound, sendUnavailable } from "./replies.js";

const ENCODINGS = ["br", "gzip"];

function createHeaders(record) {
  const fetchedAt = formatFetchedAt(record);
  return {
    // Weak, because every content encoding shares it.
    etag: `W/"${record.payload.hash}"`,
    vary: "accept-encoding",
    ...(fetchedAt && { "x-fetched-at": fetchedAt }),
    "x-changed-at": formatChangedAt(record),
    "x-source-status": record.status,
    "x-uncompressed-length": String(record.payload.byteLength),
  };
}

function addDatasetRoute(app, dataset) {
  let headers = null;
  dataset.on("record", () => {
    headers = dataset.record.payload && createHeaders(dataset.record);
  });

  app.get(`/v1/datasets/${dataset.name}`, (request, reply) => {
    const { payload } = dataset.record;
    if (payload === null) return sendUnavailable(reply, dataset);

    reply.headers(headers);
    if (request.headers["if-none-match"]?.includes(payload.hash)) {
      return reply.code(304).send();
    }
    const encoding = selectEncoding(request, ENCODINGS);
    if (encoding !== "identity") reply.header("content-encoding", encoding);
    reply.type(JSON_CONTENT_TYPE);
    return payload.bodies[encoding];
  });
}

function addEntryRoute(app, dataset, { httpClient, logger }) {
  const { name, source } = dataset;

  app.get(`/v1/datasets/${name}/:key`, async (request, reply) => {
    try {
      const entry = await source.getEntry({
        key: request.params.key,
        payload: dataset.record.payload?.value ?? null,
        now: Date.now(),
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

export function addDatasetRoutes(app, { datasets, httpClient, logger }) {
  for (const dataset of datasets.values()) {
    addDatasetRoute(app, dataset);
    if (dataset.source.getEntry) {
      addEntryRoute(app, dataset, { httpClient, logger });
    }
  }
}
