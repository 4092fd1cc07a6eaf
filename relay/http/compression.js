import { promisify } from "node:util";
import zlib from "node:zlib";
import Negotiator from "negotiator";

const brotliCompress = promisify(zlib.brotliCompress);
export const gzip = promisify(zlib.gzip);

// Brotli's best quality takes about 2 s for each megabyte, and requests wait for the result.
const MAX_BEST_QUALITY_BYTES = 100_000;
const FAST_BROTLI_QUALITY = 9;
const MAX_CACHED_HEADER_COUNT = 100;

function compressWithBrotli(body) {
  const { constants } = zlib;
  return brotliCompress(body, {
    params: {
      [constants.BROTLI_PARAM_SIZE_HINT]: body.length,
      [constants.BROTLI_PARAM_QUALITY]:
        body.length <= MAX_BEST_QUALITY_BYTES
          ? constants.BROTLI_MAX_QUALITY
          : FAST_BROTLI_QUALITY,
    },
  });
}

/**
 * Returns a promise of `body` in each content encoding. The work runs on the thread pool, on one
 * thread at a time, so that a large dataset leaves threads for DNS lookups and other datasets.
 */
export function compressBody(body) {
  const gzipBody = gzip(body, { level: zlib.constants.Z_BEST_COMPRESSION });
  return {
    br: gzipBody.then(() => compressWithBrotli(body)),
    gzip: gzipBody,
    identity: Promise.resolve(body),
  };
}

/** Returns a function that gives the first of `encodings` that a request accepts, or else "identity". */
export function createEncodingSelector(encodings) {
  // Phones send only a few different headers.
  const encodingByHeader = new Map();

  return function selectEncoding(request) {
    const header = request.headers["accept-encoding"];
    if (!encodingByHeader.has(header)) {
      if (encodingByHeader.size === MAX_CACHED_HEADER_COUNT)
        encodingByHeader.clear();
      const encoding = new Negotiator(request).encoding(encodings, {
        preferred: encodings,
      });
      encodingByHeader.set(header, encoding ?? "identity");
    }
    return encodingByHeader.get(header);
  };
}
