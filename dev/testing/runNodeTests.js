// Runs node:test on every *.test.js below the directories given as arguments.
// Node 20 and later versions disagree on what a directory argument to --test means.
import { readdirSync } from "node:fs";
import path from "node:path";
import { execa } from "execa";

const testFiles = process.argv
  .slice(2)
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((file) =>
      path.join(directory, file),
    ),
  )
  .filter(
    (file) => file.endsWith(".test.js") && !file.includes("node_modules"),
  );

const { exitCode } = await execa(
  process.execPath,
  ["--test", "--test-reporter=spec", "--test-concurrency=2", ...testFiles],
  { stdio: "inherit", reject: false },
);
process.exitCode = exitCode ?? 1;
