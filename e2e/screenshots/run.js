// Renders every shot in shots/ in every variant into build/screenshots/.
// Arguments are filters: `npm run screenshots -- home dark` takes the files whose names match both.
import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { importDirectory } from "../../dev/stub/importDirectory.js";
import { launchBrowser } from "../support/browser.js";
import { serveApp } from "../support/serveApp.js";
import { captureShot } from "./captureShot.js";
import { startShotStack } from "./startShotStack.js";

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../../build/screenshots", import.meta.url),
);
const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const VARIANTS = {
  "sv-light-390": { language: "sv", colorScheme: "light", viewport: LARGE },
  "en-dark-390": { language: "en", colorScheme: "dark", viewport: LARGE },
  "sv-dark-320": { language: "sv", colorScheme: "dark", viewport: SMALL },
  "en-light-320": { language: "en", colorScheme: "light", viewport: SMALL },
  "sv-light-text200": {
    language: "sv",
    colorScheme: "light",
    viewport: LARGE,
    fontScale: 2,
  },
  "en-dark-text200": {
    language: "en",
    colorScheme: "dark",
    viewport: LARGE,
    fontScale: 2,
  },
};

const filters = process.argv.slice(2);
const shotLists = await importDirectory(
  new URL("./shots/", import.meta.url),
  "shots",
);
const captures = shotLists
  .flat()
  .flatMap((shot) =>
    Object.entries(VARIANTS).map(([variantName, variant]) => ({
      shot,
      variant,
      scenario: shot.scenario ?? "default",
      fileName: `${shot.name}.${variantName}.png`,
    })),
  )
  .filter(({ fileName }) =>
    filters.every((filter) => new RegExp(filter).test(fileName)),
  );

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const stopServer = await serveApp();
const browser = await launchBrowser();

for (const scenario of new Set(captures.map((capture) => capture.scenario))) {
  const stack = await startShotStack(scenario);
  for (const capture of captures.filter(
    (candidate) => candidate.scenario === scenario,
  )) {
    try {
      await captureShot(
        browser,
        stack,
        capture,
        `${OUTPUT_DIRECTORY}/${capture.fileName}`,
      );
      console.log(capture.fileName);
    } catch (error) {
      console.error(`${capture.fileName} failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await stack.stop();
}

await browser.close();
await stopServer();
