import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs/promises";
import { createServer } from "node:http";
import os from "node:os";
import path from "node:path";
import { afterEach, beforeEach, test } from "node:test";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import { MUNICIPALITIES } from "@vardkase/domain/municipalities.js";
import { execaNode } from "execa";
import { downloadAreas } from "./boundaries/officialAreas.js";
import { validateAreas } from "./boundaries/validateAreas.js";

const SCRIPT_FILE = new URL("buildBoundaries.js", import.meta.url);

let directory, outputFile;

/** Gives each municipality a strip 0.04° high, made of two areas as in SCB's file. */
function createAreas() {
  const features = MUNICIPALITIES.flatMap(({ code }, index) => {
    const south = 56 + index * 0.04;
    const north = 56 + (index + 1) * 0.04;
    return [11, 11.1].map((west) => ({
      type: "Feature",
      properties: { kommunkod: code },
      geometry: {
        type: "Polygon",
        coordinates: [
          [
            [west, south],
            [west + 0.1, south],
            [west + 0.1, north],
            [west, north],
            [west, south],
          ],
        ],
      },
    }));
  });
  return { type: "FeatureCollection", features };
}

async function startServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/wfs`;
}

function runScript(...args) {
  return execaNode(SCRIPT_FILE, [...args, "--output", outputFile]);
}

async function readOutput() {
  return createBoundaries(JSON.parse(await fs.readFile(outputFile, "utf8")));
}

beforeEach(async () => {
  directory = await fs.mkdtemp(path.join(os.tmpdir(), "boundaries-"));
  outputFile = path.join(directory, "output.json");
});

afterEach(() => fs.rm(directory, { recursive: true }));

test("a download is dissolved into one official polygon for each municipality", async (context) => {
  const url = await startServer(context, (request, response) =>
    response.end(JSON.stringify(createAreas())),
  );
  await runScript("--url", url);
  const boundaries = await readOutput();
  assert.equal(boundaries.boundarySource, "official");
  for (const { code } of MUNICIPALITIES) {
    assert.equal(boundaries.getGeometry(code).type, "Polygon");
    const center = boundaries.getCenter(code);
    assert.equal(boundaries.findMunicipalityCode(center), code);
  }
});

test("--approximate marks its output and finds Umeå", async () => {
  await runScript("--approximate");
  const { boundarySource, findMunicipalityCode } = await readOutput();
  assert.equal(boundarySource, "approximate");
  assert.equal(findMunicipalityCode({ lat: 63.82, lon: 20.3 }), "2480");
});

test("an --input that lacks a municipality fails and keeps the previous output", async () => {
  const areas = createAreas();
  areas.features.splice(0, 2);
  const inputFile = path.join(directory, "input.geojson");
  await fs.writeFile(inputFile, JSON.stringify(areas));
  await fs.writeFile(outputFile, "previous");
  await assert.rejects(runScript("--input", inputFile), {
    stderr: /missing: 1 \["0114"\]/,
  });
  assert.equal(await fs.readFile(outputFile, "utf8"), "previous");
});

test("two inputs at once are refused", async () => {
  await assert.rejects(runScript("--approximate", "--input", "input.geojson"), {
    stderr: /cannot be combined/,
  });
});

test("a numeric code is refused, because it has lost its leading zero", () => {
  const areas = createAreas();
  areas.features[0].properties.kommunkod = 114;
  assert.throws(() => validateAreas(areas), /unknown: 1 \[114\]/);
});

test("coordinates in latitude, longitude order are refused", () => {
  const areas = createAreas();
  for (const { geometry } of areas.features) {
    for (const position of geometry.coordinates[0]) position.reverse();
  }
  assert.throws(() => validateAreas(areas), /longitude, latitude order/);
});

test("a failed download names the address and the status", async (context) => {
  const url = await startServer(context, (request, response) =>
    response.writeHead(503).end(),
  );
  await assert.rejects(downloadAreas(url), {
    message: `Cannot download GeoJSON from ${url}: HTTP 503`,
  });
});

test("a download that stalls in the body times out", async (context) => {
  const url = await startServer(context, (request, response) =>
    response.write("{"),
  );
  await assert.rejects(downloadAreas(url, 200), /timeout/);
});
