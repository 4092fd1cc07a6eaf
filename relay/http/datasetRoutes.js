import { formatChangedAt, formatFetchedAt } from "../datasets/record.js";
import { createEncodingSelector } from "./compression.js";
import {
  COMMON_HEADERS,
  JSON_CONTENT_TYPE,
  sendNotFound,
  sendUnavailable,
} from "./replies.js";

const selectEncoding = createEncodingSelector(["br", "gzip"]);

function createHeaders(record) {
  const fetchedAt = formatFetchedAt(record);
  return {
    ...COMMON_HEADERS,
    // Weak, because every content encoding shares it.
    etag: `W/"${record.payload.hash}"`,
    vary: "accept-encoding",
    ...(fetchedAt && { "x-fetched-at": fetchedAt }),
    "x-changed-at": formatChangedAt(record),
    "x-source-status": record.status,
    "x-uncompressed-length": String(record.payload.byteLength),
  };
}

/** Prepares every reply for `record`. Those with a body are promises, because of the compression. */
function prepareReplies(record) {
  const headers = createHeaders(record);
  const prepareReply = async (encoding) => {
    const body = await record.payload.bodies[encoding];
    return {
      body,
      headers: {
        ...headers,
        "content-type": JSON_CONTENT_TYPE,
        "content-length": String(body.length),
        ...(encoding !== "identity" && { "content-encoding": encoding }),
      },
    };
  };
  return {
    hash: record.payload.hash,
    notModifiedHeaders: headers,
    br: prepareReply("br"),
    gzip: prepareReply("gzip"),
    identity: prepareReply("identity"),
  };
}

function addDatasetRoute(app, dataset) {
  let replies = null;
  dataset.on("record", () => {
    replies = dataset.record.payload && prepareReplies(dataset.record);
  });

  // Every phone requests this route, so it writes prepared headers straight to Node's response.
  app.get(`/v1/datasets/${dataset.name}`, (request, reply) => {
    if (replies === null) {
      sendUnavailable(reply, dataset);
      return;
    }
    const response = reply.hijack().raw;
    if (request.headers["if-none-match"]?.includes(replies.hash)) {
      response.writeHead(304, replies.notModifiedHeaders).end();
    } else {
      replies[selectEncoding(request)].then(({ headers, body }) =>
        response.writeHead(200, headers).end(body),
      );
    }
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
