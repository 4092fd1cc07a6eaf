import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { pino } from "pino";
import { ConfigError, loadConfig } from "./config.js";
import { loadBoundaries } from "./loadBoundaries.js";
import { createSources } from "./sources/index.js";
import { startRelay } from "./startRelay.js";

/** Shorter than the 10 s that Docker allows between SIGTERM and SIGKILL. */
const DRAIN_TIMEOUT_MS = 8 * SECOND_MS;

async function runRelay() {
  const config = loadConfig(process.env);
  const logger = pino({ level: config.logLevel });

  const boundaries = await loadBoundaries(config.boundariesFile);
  if (boundaries.boundarySource !== "official") {
    logger.warn(
      "The boundaries are approximate, so each weather warning applies to its whole counties. Run `npm run build:boundaries`.",
    );
  }

  const sources = createSources({ config, boundaries });
  const relay = await startRelay({ config, sources, logger });
  const stopSignal = new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
  logger.info({ url: relay.url }, "Listening");

  logger.info({ signal: await stopSignal }, "Draining");
  const isDrained = await Promise.race([
    relay.stop().then(() => true),
    sleep(DRAIN_TIMEOUT_MS, false),
  ]);
  logger.info({ isDrained }, "Stopped");
}

try {
  await runRelay();
  process.exit(0);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
