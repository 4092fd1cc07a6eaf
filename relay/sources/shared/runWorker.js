import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { SourceError } from "../../SourceError.js";

/**
 * Runs the module at `workerUrl` on another thread, so that parsing a large response does not delay
 * VMAs. Resolves to the first message that it posts, and rejects with a SourceError if it throws.
 * A large Buffer in `workerData.bytes` is transferred instead of copied, and is empty afterwards.
 */
export async function runWorker(workerUrl, workerData, { signal } = {}) {
  const { bytes } = workerData;
  // A small Buffer is a slice of Node's shared pool, which cannot be transferred.
  const isTransferable = bytes?.length > Buffer.poolSize;
  const worker = new Worker(workerUrl, {
    workerData,
    transferList: isTransferable ? [bytes.buffer] : [],
  });
  try {
    const [message] = await once(worker, "message", { signal });
    return message;
  } catch (error) {
    throw new SourceError(error.message);
  } finally {
    await worker.terminate();
  }
}
