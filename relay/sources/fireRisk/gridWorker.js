import { parentPort, workerData } from "node:worker_threads";
import { sampleGrid } from "./sampleGrid.js";

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    // The parser's own message quotes the body, which must stay out of the logs.
    throw new Error(
      `Fire risk grid of ${bytes.length} bytes is not valid JSON`,
    );
  }
}

const { bytes, ...options } = workerData;
parentPort.postMessage(sampleGrid(parseJson(bytes), options));
