import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json";

/** The bundled municipality boundaries. They are decoded on first use. */
export const boundaries = createBoundaries(boundariesFile);
