import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import bundledFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { createBoundariesFile } from "../boundaries/createBoundariesFile.js";
import { readLocalities } from "../boundaries/localities.js";

const REFERENCE_FILE_NAME = "municipalities-reference.geojson.gz";
const MIN_ACCURACY_PERCENT = { approximate: 94, official: 99.5 };
const MAX_SIZE_KB = 500;

function readKnownPoints(filePath) {
  const [, ...lines] = readFileSync(filePath, "utf8").trim().split("\n");
  return lines.map((line) => {
    const [lat, lon, code] = line.split(",");
    return { lat: Number(lat), lon: Number(lon), code };
  });
}

async function buildFromReference(directory) {
  const compressed = readFileSync(path.join(directory, REFERENCE_FILE_NAME));
  return createBoundariesFile({
    boundarySource: "official",
    areas: JSON.parse(gunzipSync(compressed)),
    localities: await readLocalities(),
  });
}

function checkBoundariesFile(label, file, points) {
  const { findMunicipalityCode } = createBoundaries(file);
  const correctCount = points.filter(
    (point) => findMunicipalityCode(point) === point.code,
  ).length;
  const accuracyPercent = (100 * correctCount) / points.length;
  const sizeKb = JSON.stringify(file).length / 1000;
  const summary = `${label} boundaries (${file.boundarySource}): ${accuracyPercent.toFixed(1)}% correct, ${Math.round(sizeKb)} kB`;
  const minPercent = MIN_ACCURACY_PERCENT[file.boundarySource];
  assert.ok(
    accuracyPercent >= minPercent && sizeKb <= MAX_SIZE_KB,
    `${summary}; expected at least ${minPercent}% in at most ${MAX_SIZE_KB} kB`,
  );
  console.log(summary);
}

export const sampleCheck = {
  directory: "geo",
  filePattern: /^known-points\.csv$/,
  async checkFile({ filePath }) {
    const points = readKnownPoints(filePath);
    const referenceFile = await buildFromReference(path.dirname(filePath));
    checkBoundariesFile("Bundled", bundledFile, points);
    checkBoundariesFile("Reference", referenceFile, points);
    return { readCount: points.length, skippedCount: 0 };
  },
};
