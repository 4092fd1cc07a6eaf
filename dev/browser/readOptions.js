/** Reads the dev entry's options from the query string; docs/development.md lists them. */
export function readOptions() {
  return {
    relay: process.env.EXPO_PUBLIC_RELAY_URL,
    sr: process.env.EXPO_PUBLIC_SR_VMA_URL,
    stub: process.env.EXPO_PUBLIC_STUB_URL,
    ...Object.fromEntries(new URLSearchParams(window.location.search)),
  };
}
