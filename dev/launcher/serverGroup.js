import { once } from "node:events";
import { execa } from "execa";
import { waitUntil } from "../testing/waitUntil.js";

const START_TIMEOUT_MS = 120_000;
const PROBE_TIMEOUT_MS = 2000;

async function isResponding(url) {
  try {
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    return (await fetch(url, { signal })).ok;
  } catch {
    return false;
  }
}

/** Runs server processes that stop together: on `stop()`, or when any of them exits. */
export function createServerGroup() {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const stopRequest = once(signal, "abort");
  const exits = [];

  /** Resolves once `readyUrl` answers. Rejects if the group stops first. */
  async function start({ name, command, args, readyUrl, ...options }) {
    signal.throwIfAborted();
    const subprocess = execa(command, args, {
      ...options,
      preferLocal: true,
      stdio: ["ignore", "inherit", "inherit"],
      cancelSignal: signal,
      reject: false,
    });
    exits.push(
      subprocess.then((result) => {
        const cause = result.exitCode ?? result.signal ?? result.code;
        shutdown.abort(new Error(`${name} exited unexpectedly (${cause})`));
      }),
    );
    await waitUntil(
      () => {
        signal.throwIfAborted();
        return isResponding(readyUrl);
      },
      { timeoutMs: START_TIMEOUT_MS, intervalMs: 200 },
    );
  }

  /** Never resolves: rejects with the reason when the group stops. */
  async function waitForStop() {
    await stopRequest;
    signal.throwIfAborted();
  }

  /** Resolves when every process has exited. Pending calls reject with an AbortError. */
  async function stop() {
    shutdown.abort();
    await Promise.all(exits);
  }

  return { start, waitForStop, stop };
}
