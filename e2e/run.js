// Runs the whole-stack tests: stub authorities, the relay, PostgreSQL and the app in Chromium.
import { execaNode } from "execa";
import { serveApp } from "./support/serveApp.js";

const stopServer = await serveApp();
const { exitCode } = await execaNode("dev/testing/runNodeTests.js", ["e2e"], {
  stdio: "inherit",
  reject: false,
});
await stopServer();
process.exitCode = exitCode ?? 1;
