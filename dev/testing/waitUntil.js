import { setTimeout as sleep } from "node:timers/promises";

/** Calls `getValue` until it returns something truthy, and resolves to that value. */
export async function waitUntil(
  getValue,
  { timeoutMs = 30_000, intervalMs = 25 } = {},
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Still false after timeoutMs (${timeoutMs}): ${getValue}`);
}
