import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { startStubServer } from "../dev/stub/server.js";
import { createSourcePoller } from "../dev/testing/sourcePoller.js";

function listRecordings(directory, filePattern) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => filePattern.test(fileName))
    .sort();
}

async function runSampleCheck(samplesDirectory, check, stub) {
  const directory = path.join(samplesDirectory, check.directory);
  const pollerByKey = new Map();

  /**
   * Serves `state` from the stub's `authority` and polls the source at `now`. Calls with the same
   * `sequence` continue from each other's result. Throws the error that the poll reports.
   */
  async function pollSource(createSource, { authority, state, now, sequence }) {
    const poller =
      pollerByKey.get(sequence) ?? createSourcePoller(createSource, { stub });
    if (sequence) pollerByKey.set(sequence, poller);
    stub.updateState(authority, state);
    const { payload, skippedCount = 0, error } = await poller.poll(now);
    if (error) throw error;
    const readCount =
      poller.source.countItems?.(payload) ?? payload.items.length;
    return { payload, readCount, skippedCount };
  }

  const results = [];
  for (const fileName of listRecordings(directory, check.filePattern)) {
    const name = `${check.directory}/${fileName}`;
    const filePath = path.join(directory, fileName);
    const readJson = () => JSON.parse(readFileSync(filePath, "utf8"));
    try {
      const context = { fileName, filePath, readJson, pollSource, stub };
      const { readCount, skippedCount } = await check.checkFile(context);
      results.push({ name, readCount, skippedCount });
    } catch (error) {
      results.push({ name, failure: error.message });
    }
  }
  return results;
}

/**
 * Runs each of `checks` (`{ directory, filePattern, checkFile }`) on its files in `samplesDirectory`.
 * Resolves to one `{ name, readCount, skippedCount }` or `{ name, failure }` for each file.
 */
export async function runSampleChecks(samplesDirectory, checks) {
  const stub = await startStubServer();
  const results = [];
  try {
    for (const check of checks) {
      results.push(...(await runSampleCheck(samplesDirectory, check, stub)));
    }
  } finally {
    await stub.close();
  }
  if (results.length === 0) {
    const names = checks.map((check) => check.directory).join(", ");
    throw new Error(
      `No recordings in ${samplesDirectory}: expected the subdirectories ${names}`,
    );
  }
  return results;
}
