import { createBoundaries } from "@vardkase/domain/boundaries.js";
import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };

export const bundledBoundaries = createBoundaries(boundariesFile);
