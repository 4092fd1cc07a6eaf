import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { shiftTimestamps } from "./timestamps.js";

function findRecording(directory, namePart) {
  const fileNames = readdirSync(directory).filter((fileName) =>
    fileName.includes(namePart),
  );
  if (fileNames.length !== 1) {
    throw new Error(
      `"${namePart}" must match one file in ${directory}, but matches ${fileNames.length}`,
    );
  }
  return path.join(directory, fileNames[0]);
}

/**
 * Returns an authority's state for the recording whose file name contains `namePart`,
 * with its timestamps moved from the time of capture to `now`.
 */
export function loadRecording(recordings, { samplesDirectory, namePart, now }) {
  const directory = path.join(samplesDirectory, recordings.directory);
  const filePath = findRecording(directory, namePart);
  if (recordings.loadState) return recordings.loadState(filePath, now);

  const json = JSON.parse(readFileSync(filePath, "utf8"));
  const capturedAt = recordings.getCaptureTime(json) ?? now;
  return recordings.createState(shiftTimestamps(json, now - capturedAt));
}
