// Sends one command to a running stub server: node dev/stub/cli.js setScenario vma
import { DEFAULT_STUB_PORT } from "./server.js";

const stubUrl = process.env.STUB_URL ?? `http://127.0.0.1:${DEFAULT_STUB_PORT}`;

/** An argument is a string, unless it is a JSON object or array. */
function parseArgument(text) {
  return /^[[{]/.test(text) ? JSON.parse(text) : text;
}

async function requestJson(path, options) {
  const response = await fetch(`${stubUrl}${path}`, options).catch(() => {
    throw new Error(`No stub server at ${stubUrl}. Start it with npm run dev.`);
  });
  const json = await response.json();
  if (!response.ok) throw new Error(json.message);
  return json;
}

async function runCommand([command, ...parameters]) {
  const { commands } = await requestJson("/control");
  if (!commands.includes(command)) {
    throw new Error(
      `Usage: npm run stub -- <command> [arguments]\nCommands: ${commands.join(", ")}`,
    );
  }
  const { result } = await requestJson(`/control/${command}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(parameters.map(parseArgument)),
  });
  console.log(result === null ? "OK" : JSON.stringify(result, null, 2));
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
