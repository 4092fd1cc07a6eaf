import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { it } from "node:test";
import { fileURLToPath } from "node:url";
import { execa } from "execa";
import { createSmhiWarning } from "../dev/stub/data/smhiWarning.js";
import { createVmaAlert } from "../dev/stub/data/vmaMessages.js";

const SCRIPT_PATH = fileURLToPath(new URL("checkSamples.js", import.meta.url));
const CAPTURE_TIME = "2020-01-01T10:00:00Z";

async function checkFiles(t, jsonByPath) {
  const directory = await mkdtemp(path.join(tmpdir(), "samples-"));
  t.after(() => rm(directory, { recursive: true }));
  for (const [relativePath, json] of Object.entries(jsonByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, JSON.stringify(json));
  }
  return execa(process.execPath, [SCRIPT_PATH, directory], { reject: false });
}

it("reads recordings at the time of their capture", async (t) => {
  const now = Date.parse(CAPTURE_TIME);
  const { exitCode, stdout } = await checkFiles(t, {
    "vma/fire-1-alert.json": {
      timestamp: CAPTURE_TIME,
      alerts: [createVmaAlert({ sentAt: now })],
    },
    "weather/warning-snow.json": [createSmhiWarning({ now })],
  });
  assert.match(stdout, /2 files: 2 items read, 0 skipped, 0 files failed/);
  assert.equal(exitCode, 0);
});

it("fails on a recording that the source cannot read", async (t) => {
  const { exitCode, stdout } = await checkFiles(t, {
    "vma/changed.json": { timestamp: CAPTURE_TIME, messages: [] },
  });
  assert.match(stdout, /FAIL vma\/changed.json: .*no alerts array/);
  assert.equal(exitCode, 1);
});

it("fails on a directory without recordings", async (t) => {
  const { exitCode, stderr } = await checkFiles(t, {});
  assert.match(stderr, /No recordings in/);
  assert.equal(exitCode, 1);
});
