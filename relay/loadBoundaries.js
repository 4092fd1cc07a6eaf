import { readFile } from "node:fs/promises";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import { ConfigError } from "./config.js";

const BUNDLED_FILE = new URL(
  import.meta.resolve("@vardkase/domain/data/boundaries.json"),
);

/** Reads the municipality boundaries from `boundariesFile`, or the bundled ones if it is null. */
export async function loadBoundaries(boundariesFile) {
  try {
    const file = JSON.parse(
      await readFile(boundariesFile ?? BUNDLED_FILE, "utf8"),
    );
    if (!file.topology?.objects?.municipalities) {
      throw new Error("topology.objects.municipalities is missing");
    }
    return createBoundaries(file);
  } catch (error) {
    throw new ConfigError(
      `Cannot read BOUNDARIES_FILE "${boundariesFile ?? BUNDLED_FILE}" (${error.message}). Build it with \`npm run build:boundaries\`.`,
    );
  }
}
