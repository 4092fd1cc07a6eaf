import { startRelayStack } from "../../dev/testing/relayStack.js";
import { waitUntil } from "../../dev/testing/waitUntil.js";

/** Starts the stub in `scenario` and a relay, and waits for the first poll of every dataset. */
export async function startShotStack(scenario) {
  const stack = await startRelayStack({ scenario, vmaPollIntervalMs: 2000 });
  const relay = await stack.startRelay();
  await waitUntil(
    async () => {
      const { datasets } = await relay.getJson("/v1/status");
      return Object.values(datasets).every(
        ({ status }) => status !== "pending",
      );
    },
    { timeoutMs: 120_000 },
  );
  return { ...stack, relay };
}
