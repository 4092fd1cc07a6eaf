import { parentPort, workerData } from "node:worker_threads";
import { createBoundaries } from "@vardkase/domain/boundaries.js";
import { parseRecords } from "../shared/records.js";
import { parseEnvelope } from "./envelope.js";
import { parseSituation } from "./parseSituation.js";

function parsePage({ bytes, boundariesFile, now }) {
  const envelope = parseEnvelope(new TextDecoder().decode(bytes));
  if (!envelope) {
    throw new Error(
      `Trafikverket returned ${bytes.length} bytes that are not a Situation response`,
    );
  }
  const { situations, lastChangeId, errorMessage } = envelope;
  const boundaries = createBoundaries(boundariesFile);
  const warnings = [];
  const { items: entries, skippedCount } = parseRecords(
    situations,
    (situation) => parseSituation(situation, { boundaries, now }),
    {
      label: "traffic",
      logger: { warn: (...parameters) => warnings.push(parameters) },
    },
  );
  return { entries, skippedCount, warnings, lastChangeId, errorMessage };
}

// The main thread parses JSON several times faster than it reads a structured clone.
parentPort.postMessage(JSON.stringify(parsePage(workerData)));
