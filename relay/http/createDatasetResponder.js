import { formatChangedAt, formatFetchedAt } from "../datasets/record.js";
import { createEncodingSelector } from "./compression.js";
import { CACHE_HEADERS, CORS_HEADERS, JSON_CONTENT_TYPE } from "./replies.js";

const selectEncoding = createEncodingSelector(["br", "gzip"]);

const CORS_HEADER_MAP = new Map(Object.entries(CORS_HEADERS));

function createHeaders(record) {
  const fetchedAt = formatFetchedAt(record);
  return {
    ...CACHE_HEADERS,
    // Weak, because every content encoding shares it.
    etag: `W/"${record.payload.hash}"`,
    vary: "accept-encoding, origin",
    ...(fetchedAt && { "x-fetched-at": fetchedAt }),
    "x-changed-at": formatChangedAt(record),
    "x-source-status": record.status,
  };
}

/** Node writes a flat list of names and values faster than an object. */
function toHeaderList(headers) {
  return Object.entries(headers).flat();
}

/** Prepares every reply for `record`. Those with a body are promises, because of the compression. */
function prepareReplies(record) {
  const headers = createHeaders(record);
  const prepareReply = async (encoding) => {
    const body = await record.payload.bodies[encoding];
    return {
      body,
      headers: toHeaderList({
        ...headers,
        "content-type": JSON_CONTENT_TYPE,
        "x-uncompressed-length": String(record.payload.byteLength),
        "content-length": String(body.length),
        ...(encoding !== "identity" && { "content-encoding": encoding }),
      }),
    };
  };
  return {
    hash: record.payload.hash,
    notModifiedHeaders: toHeaderList(headers),
    br: prepareReply("br"),
    gzip: prepareReply("gzip"),
    identity: prepareReply("identity"),
  };
}

/**
 * Returns `respond(request, response)` for Node's own request and response. It sends the dataset and
 * returns true, or returns false if the dataset has no data.
 */
export function createDatasetResponder(dataset) {
  let replies = null;
  dataset.on("record", () => {
    replies = dataset.record.payload && prepareReplies(dataset.record);
  });

  return function respond(request, response) {
    if (replies === null) return false;
    // Phones take the time from Date, which Node otherwise fills from this instance's clock.
    if (dataset.hasClockSkew) {
      response.setHeader("date", new Date(dataset.getNow()).toUTCString());
    }
    // Each header costs time, and a phone sends no Origin.
    if (request.headers.origin) response.setHeaders(CORS_HEADER_MAP);
    if (request.headers["if-none-match"]?.includes(replies.hash)) {
      response.writeHead(304, replies.notModifiedHeaders).end();
    } else {
      replies[selectEncoding(request)].then(({ headers, body }) =>
        response.writeHead(200, headers).end(body),
      );
    }
    return true;
  };
}
