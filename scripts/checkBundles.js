// Exports the production entry for Android and iOS, and fails if a bundle holds development code.
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { execa } from "execa";
import { findForbiddenSources } from "./bundles/findForbiddenSources.js";

const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "build", "bundles");
const PLATFORMS = ["android", "ios"];
// The Hermes compiler has no binary for Linux on Arm.
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";

async function exportBundles() {
  if (!hasHermesCompiler) {
    console.warn(`No Hermes compiler for ${process.arch}: skipping bytecode`);
  }
  const { failed } = await execa(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
      "--source-maps",
      "--output-dir",
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        APP_PROFILE: "development",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      preferLocal: true,
      stdio: "inherit",
      reject: false,
    },
  );
  // Expo has already printed the cause.
  if (failed) process.exit(1);
}

async function readOutputJson(relativePath) {
  const file = path.join(OUTPUT_DIRECTORY, relativePath);
  return JSON.parse(await readFile(file, "utf8"));
}

await exportBundles();
const { fileMetadata } = await readOutputJson("metadata.json");
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const sourceMap = await readOutputJson(`${bundle}.map`);
  const forbiddenSources = findForbiddenSources(sourceMap);
  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(
    `${platform}: ${Math.round(size / 1000)} kB, ${sourceMap.sources.length} modules, ${forbiddenSources.length} forbidden`,
  );
  for (const source of forbiddenSources) {
    console.error(`The ${platform} bundle must not contain ${source}`);
    process.exitCode = 1;
  }
}
