/**
 * Makes a conditional request and returns `{ validators, json }`, which is also the `cache`
 * argument of the next call. On 304 it returns `cache`. For responses small enough to store.
 */
export async function requestCachedJson(httpClient, url, cache, options) {
  const { isNotModified, validators, json } = await httpClient.requestJson(
    url,
    { ...options, validators: cache?.validators ?? null },
  );
  return isNotModified ? cache : { validators, json };
}
