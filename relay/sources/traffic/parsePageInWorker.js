import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { SourceError } from "../../SourceError.js";

const WORKER_URL = new URL("pageWorker.js", import.meta.url);

/**
 * Parses the response `bytes` on another thread, because a national one would block VMAs for up to
 * seconds. Resolves to `{ entries, skippedCount, lastChangeId, errorMessage }`, with one result of
 * parseSituation in `entries` for each readable situation.
 */
export async function parsePageInWorker(
  bytes,
  { boundaries, now, logger, signal },
) {
  const { boundarySource, topology } = boundaries;
  const worker = new Worker(WORKER_URL, {
    workerData: { bytes, boundariesFile: { boundarySource, topology }, now },
  });
  try {
    const [json] = await once(worker, "message", { signal });
    const { warnings, ...page } = JSON.parse(json);
    warnings.forEach((parameters) => logger.warn(...parameters));
    return page;
  } catch (error) {
    throw new SourceError(error.message);
  } finally {
    await worker.terminate();
  }
}
