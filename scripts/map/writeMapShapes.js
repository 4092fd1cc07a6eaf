import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { compareLocalities, readLocalities } from "../boundaries/localities.js";
import { createLandLevels } from "./createLandLevels.js";

const OUTPUT_FILE = fileURLToPath(
  new URL("../../src/assets/map/shapes.json", import.meta.url),
);

/** Returns `[name, lon, lat]` for each locality: the seats first, then by descending population. */
async function createTowns() {
  return (await readLocalities())
    .toSorted(compareLocalities)
    .map(({ name, position }) => [
      name,
      ...position.map((degrees) => Number(degrees.toFixed(3))),
    ]);
}

/** Writes the land and the towns that the map draws, for the contents of a boundaries file. */
export async function writeMapShapes({ boundarySource, topology }) {
  const json = JSON.stringify({
    boundarySource,
    levels: await createLandLevels(topology),
    towns: await createTowns(),
  });
  await writeFile(OUTPUT_FILE, `${json}\n`);
  console.log(
    `Wrote ${boundarySource} map shapes to ${OUTPUT_FILE} (${Math.round(json.length / 1000)} kB)`,
  );
}
