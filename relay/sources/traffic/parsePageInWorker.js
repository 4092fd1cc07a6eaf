import { runWorker } from "../shared/runWorker.js";

const WORKER_URL = new URL("pageWorker.js", import.meta.url);

/**
 * Parses the response `bytes` on another thread, because a national one would block VMAs for
 * seconds. Resolves to `{ entries, skippedCount, lastChangeId, errorMessage }`, with one result of
 * parseSituation in `entries` for each readable situation.
 */
export async function parsePageInWorker(
  bytes,
  { boundaries, now, logger, signal },
) {
  const { boundarySource, topology } = boundaries;
  const json = await runWorker(
    WORKER_URL,
    { bytes, boundariesFile: { boundarySource, topology }, now },
    { signal },
  );
  const { warnings, ...page } = JSON.parse(json);
  warnings.forEach((parameters) => logger.warn(...parameters));
  return page;
}
