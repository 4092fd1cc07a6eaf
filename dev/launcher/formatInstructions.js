import { SCENARIOS } from "../stub/controls.js";
import { DEFAULT_STUB_PORT } from "../stub/server.js";

function formatStubInstructions(stubUrl) {
  const isDefaultPort = Number(new URL(stubUrl).port) === DEFAULT_STUB_PORT;
  const prefix = isDefaultPort ? "" : `STUB_URL=${stubUrl} `;
  return `The data is test data from ${stubUrl}. Change it from another terminal:
  ${prefix}npm run stub -- setScenario vma   (${SCENARIOS.join(", ")})
  ${prefix}npm run stub -- issueVma
  ${prefix}npm run stub -- endVma`;
}

/** Returns the text that `npm run dev` prints when it is ready. `stub` is null in a live run. */
export function formatInstructions({ appUrl, relayUrl, stub }) {
  return `
Open Vårdkase at ${appUrl}
The relay is at  ${relayUrl}/v1/status

${stub ? formatStubInstructions(stub.url) : "The data is live, from the real authorities."}

Simulate the phone's settings (location can also be off, slow or abroad):
  ${appUrl}/?location=denied&notifications=denied&language=en

Press Ctrl-C to stop.
`;
}
