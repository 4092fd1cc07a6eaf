import boundariesFile from "@vardkase/domain/data/boundaries.json" with { type: "json" };
import { writeMapShapes } from "./map/writeMapShapes.js";

await writeMapShapes(boundariesFile);
