import { readFile, writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { readLocalities } from "./boundaries/localities.js";
import { createLandLevels } from "./map/createLandLevels.js";

const { values: options } = parseArgs({
  options: {
    boundaries: { type: "string", default: "domain/data/boundaries.json" },
    output: { type: "string", default: "src/assets/map/shapes.json" },
  },
});

/** Returns `[name, lon, lat]` for each locality: the seats first, then by descending population. */
async function createTowns() {
  return (await readLocalities())
    .toSorted(
      (first, second) =>
        second.isSeat - first.isSeat || second.population - first.population,
    )
    .map(({ name, position }) => [
      name,
      ...position.map((degrees) => Number(degrees.toFixed(3))),
    ]);
}

const { boundarySource, topology } = JSON.parse(
  await readFile(options.boundaries, "utf8"),
);
const text = JSON.stringify({
  boundarySource,
  levels: await createLandLevels(topology),
  towns: await createTowns(),
});
await writeFile(options.output, `${text}\n`);
console.log(
  `Wrote ${options.output} (${boundarySource}, ${Math.round(text.length / 1000)} kB)`,
);
