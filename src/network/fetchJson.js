import { SECOND_MS } from "@vardkase/domain/time.js";
import { runWithTimeout } from "~/lib/runWithTimeout";

const TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves to the JSON at `url`. Rejects on a timeout, a status other than 200 or a body that is not JSON. */
export function fetchJson(fetch, url) {
  return runWithTimeout(async (signal) => {
    const response = await fetch(url, { signal });
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return response.json();
  }, TIMEOUT_MS);
}
