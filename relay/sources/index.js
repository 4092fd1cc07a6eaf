import { createFireRiskSource } from "./fireRisk/index.js";
import { createNewsSource } from "./news/index.js";
import { createPoliceSource } from "./police/index.js";
import { createSheltersSource } from "./shelters/index.js";
import { createTrafficSource } from "./traffic/index.js";
import { createVmaSource } from "./vma/index.js";
import { createWeatherSource } from "./weather/index.js";

/** One row for each dataset. Every instance polls a critical source while the database is unavailable. */
const SOURCE_TABLE = [
  { createSource: createVmaSource, isCritical: true },
  { createSource: createNewsSource, isCritical: false },
  { createSource: createWeatherSource, isCritical: true },
  { createSource: createTrafficSource, isCritical: false },
  { createSource: createPoliceSource, isCritical: false },
  { createSource: createFireRiskSource, isCritical: false },
  { createSource: createSheltersSource, isCritical: false },
];

/** Returns every source. docs/relay.md describes what a source consists of. */
export function createSources({ config, boundaries }) {
  return SOURCE_TABLE.map(({ createSource, isCritical }) => ({
    ...createSource({ config, boundaries }),
    isCritical,
  }));
}
