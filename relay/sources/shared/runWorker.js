import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { SourceError } from "../../SourceError.js";

/**
 * Runs the module at `workerUrl` on another thread, so that parsing a large response does not delay
 * VMAs. Resolves to the first message that it posts, and rejects with a SourceError if it throws.
 */
export async function runWorker(workerUrl, workerData, { signal } = {}) {
  const worker = new Worker(workerUrl, { workerData });
  try {
    const [message] = await once(worker, "message", { signal });
    return message;
  } catch (error) {
    throw new SourceError(error.message);
  } finally {
    await worker.terminate();
  }
}
