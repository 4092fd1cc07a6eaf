// Renders every shot in shots/ in every variant into build/screenshots/.
// Arguments are filters: `npm run screenshots -- home dark` takes the files whose names match both.
import { mkdir } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import pLimit from "p-limit";
import { importDirectory } from "../../dev/stub/importDirectory.js";
import { launchBrowser } from "../support/browser.js";
import { serveApp } from "../support/serveApp.js";
import { captureShot } from "./captureShot.js";
import { startShotStack } from "./startShotStack.js";

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../../build/screenshots", import.meta.url),
);
const CONCURRENCY = Math.min(availableParallelism(), 4);

const SIZES = {
  390: { viewport: { width: 390, height: 844 } },
  320: { viewport: { width: 320, height: 568 } },
  text200: { viewport: { width: 390, height: 844 }, fontScale: 2 },
};
const APPEARANCES = ["sv", "en"].flatMap((language) =>
  ["light", "dark"].map((colorScheme) => ({ language, colorScheme })),
);
const filters = process.argv.slice(2).map((filter) => new RegExp(filter));

/** A capture is one page load: a shot at one size, in each appearance that the filters admit. */
function createCapture(shot, sizeName) {
  const images = APPEARANCES.map((appearance) => ({
    ...appearance,
    fileName: `${shot.name}.${appearance.language}-${appearance.colorScheme}-${sizeName}.png`,
  })).filter(({ fileName }) =>
    filters.every((filter) => filter.test(fileName)),
  );
  return {
    shot,
    size: SIZES[sizeName],
    images,
    scenario: shot.scenario ?? "default",
  };
}

const shotLists = await importDirectory(
  new URL("./shots/", import.meta.url),
  "shots",
);
const captures = shotLists
  .flat()
  .flatMap((shot) =>
    Object.keys(SIZES).map((sizeName) => createCapture(shot, sizeName)),
  )
  .filter(({ images }) => images.length > 0);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const stopServer = await serveApp();
const browser = await launchBrowser();

async function runCapture(stack, capture) {
  const [{ fileName }] = capture.images;
  try {
    await captureShot(browser, stack, capture, OUTPUT_DIRECTORY);
    console.log(fileName);
  } catch (error) {
    console.error(`${fileName} failed: ${error.message}`);
    process.exitCode = 1;
  }
}

for (const scenario of new Set(captures.map((capture) => capture.scenario))) {
  const stack = await startShotStack(scenario);
  const limit = pLimit(CONCURRENCY);
  await Promise.all(
    captures
      .filter((capture) => capture.scenario === scenario)
      .map((capture) => limit(runCapture, stack, capture)),
  );
  await stack.stop();
}

await browser.close();
await stopServer();
