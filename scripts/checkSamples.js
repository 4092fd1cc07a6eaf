// Passes recorded responses through the relay's source modules: npm run check:samples -- <directory>
import path from "node:path";
import { importDirectory } from "../dev/stub/importDirectory.js";
import { runSampleChecks } from "./runSampleChecks.js";

function formatResult({ name, readCount, skippedCount, failure }) {
  return failure
    ? `FAIL ${name}: ${failure}`
    : `ok   ${name}: ${readCount} read, ${skippedCount} skipped`;
}

function sumField(results, field) {
  return results.reduce((sum, result) => sum + (result[field] ?? 0), 0);
}

async function checkSamples(samplesDirectory) {
  if (!samplesDirectory) {
    throw new Error("Usage: npm run check:samples -- <directory>");
  }
  const checks = await importDirectory(
    new URL("samples/", import.meta.url),
    "sampleCheck",
  );
  const results = await runSampleChecks(path.resolve(samplesDirectory), checks);
  for (const result of results) console.log(formatResult(result));

  const failedCount = results.filter((result) => result.failure).length;
  console.log(
    `\n${results.length} files: ${sumField(results, "readCount")} items read, ` +
      `${sumField(results, "skippedCount")} skipped, ${failedCount} files failed`,
  );
  return failedCount === 0;
}

try {
  process.exitCode = (await checkSamples(process.argv[2])) ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
