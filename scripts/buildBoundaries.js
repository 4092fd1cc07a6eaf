import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { createApproximateAreas } from "./boundaries/approximateAreas.js";
import { createBoundariesFile } from "./boundaries/createBoundariesFile.js";
import { readLocalities } from "./boundaries/localities.js";
import {
  downloadAreas,
  readAreas,
  SCB_REGSO_URL,
} from "./boundaries/officialAreas.js";
import { writeMapShapes } from "./map/writeMapShapes.js";

const BUNDLED_FILE = fileURLToPath(
  new URL("../domain/data/boundaries.json", import.meta.url),
);
const USAGE = `Usage: npm run build:boundaries -- [--input FILE | --url URL | --approximate] [--output FILE]

With no input option, downloads the official borders from SCB.
  --input FILE   GeoJSON with "kommunkod" on each feature, instead of the download
  --url URL      Another address for the download
  --approximate  Development boundaries from installed packages; a release refuses them
  --output FILE  Default: domain/data/boundaries.json, which also rebuilds the map's shapes`;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      input: { type: "string" },
      url: { type: "string" },
      approximate: { type: "boolean" },
      output: { type: "string", default: BUNDLED_FILE },
      help: { type: "boolean" },
    },
  });
  const inputNames = ["input", "url", "approximate"].filter(
    (name) => name in values,
  );
  if (inputNames.length > 1) {
    throw new Error(`--${inputNames.join(" and --")} cannot be combined`);
  }
  return values;
}

function loadAreas({ approximate, input, url = SCB_REGSO_URL }, localities) {
  if (approximate) return createApproximateAreas(localities);
  if (input !== undefined) return readAreas(input);
  console.log(`Downloading ${url}`);
  return downloadAreas(url);
}

async function buildBoundaries(options) {
  const localities = await readLocalities();
  const file = await createBoundariesFile({
    boundarySource: options.approximate ? "approximate" : "official",
    areas: await loadAreas(options, localities),
    localities,
  });
  const json = `${JSON.stringify(file)}\n`;
  await mkdir(path.dirname(options.output), { recursive: true });
  await writeFile(options.output, json);
  console.log(
    `Wrote ${file.boundarySource} boundaries to ${options.output} (${Math.round(json.length / 1000)} kB)`,
  );
  if (path.resolve(options.output) === BUNDLED_FILE) await writeMapShapes(file);
}

try {
  const options = parseOptions();
  if (options.help) console.log(USAGE);
  else await buildBoundaries(options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
