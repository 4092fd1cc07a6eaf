export const RELAY_URL = "https://relay.test";
export const SR_VMA_URL = "https://sr.test/api/v3/alerts";

function createResponse(status, text, headers = {}) {
  const chunks = [new TextEncoder().encode(text)];
  const read = async () => ({ done: chunks.length === 0, value: chunks.pop() });
  return {
    status,
    headers: new Headers(headers),
    text: async () => text,
    json: async () => JSON.parse(text),
    body: { getReader: () => ({ read }) },
  };
}

/** What the network does instead of reaching the relay; see `relay.fault`. */
const FAULTS = {
  unreachable: () => Promise.reject(new TypeError("Network request failed")),
  stalled: () => new Promise(() => {}),
  captivePortal: async () =>
    createResponse(200, "<html><body>Logga in på nätet</body></html>"),
};

/**
 * A stand-in for the relay's HTTP API that serves FeedItem fixtures through its `fetch`.
 * The five lists start empty; `fire-risk` and `shelters` are pending until they are set.
 */
export function createFixtureRelay(connectivity) {
  const datasets = new Map();
  let revision = 0;

  const getRelayNow = () => Date.now() + relay.clockOffsetMs;

  function setPayload(name, payload) {
    revision += 1;
    const changedAt = Math.max(
      getRelayNow(),
      (datasets.get(name)?.changedAt ?? 0) + 1,
    );
    datasets.set(name, {
      payload,
      changedAt,
      etag: `"${revision}"`,
      failedAt: null,
    });
  }

  function getMetadata({ changedAt, failedAt }) {
    return {
      fetchedAt: new Date(failedAt ?? getRelayNow()).toISOString(),
      changedAt: new Date(changedAt).toISOString(),
      sentAt: new Date(getRelayNow()).toISOString(),
      sourceStatus: failedAt === null ? "ok" : "error",
    };
  }

  function serveDataset(name, requestHeaders) {
    const dataset = datasets.get(name) ?? { unavailableStatus: "pending" };
    if (dataset.unavailableStatus) {
      return createResponse(
        503,
        JSON.stringify({ status: dataset.unavailableStatus }),
      );
    }
    const { fetchedAt, changedAt, sentAt, sourceStatus } = getMetadata(dataset);
    const text = JSON.stringify(dataset.payload);
    const isCurrent = requestHeaders?.["If-None-Match"] === dataset.etag;
    return createResponse(isCurrent ? 304 : 200, isCurrent ? "" : text, {
      Date: new Date(sentAt).toUTCString(),
      ETag: dataset.etag,
      "X-Fetched-At": fetchedAt,
      "X-Changed-At": changedAt,
      "X-Source-Status": sourceStatus,
      "X-Uncompressed-Length": String(text.length),
    });
  }

  /** Returns the push message of `topic` for the current data, or null if there is none. */
  function getSnapshot(topic) {
    const dataset = datasets.get(topic === "burnBan" ? "fire-risk" : topic);
    if (!dataset?.payload) return null;
    const items = dataset.payload.items
      .filter(
        (item) =>
          topic !== "weather" ||
          (item.level !== "none" && item.areas.length > 0),
      )
      .map((item) => ({ ...item, geometry: null }));
    return { type: "snapshot", topic, ...getMetadata(dataset), items };
  }

  async function fetch(url, options = {}) {
    relay.requests.push({ url, ...options });
    if (!connectivity.isOnline) return FAULTS.unreachable();
    if (url in relay.jsonByUrl)
      return createResponse(200, JSON.stringify(relay.jsonByUrl[url]));
    if (relay.fault) return FAULTS[relay.fault]();
    const [, route, name] = /\/v1\/(datasets|topics)\/([^/]+)$/.exec(url) ?? [];
    if (route === "datasets") return serveDataset(name, options.headers);
    const snapshot = route === "topics" ? getSnapshot(name) : null;
    return createResponse(
      snapshot ? 200 : 503,
      JSON.stringify(snapshot ?? { status: "pending" }),
    );
  }

  const relay = {
    requests: [],
    /** Further replies by URL, such as that of SR_VMA_URL. A `fault` does not affect them. */
    jsonByUrl: {},
    /** Null, or a key of FAULTS. */
    fault: null,
    /** How far the relay's clock is ahead of the phone's. */
    clockOffsetMs: 0,
    fetch,
    getSnapshot,
    setPayload,
    setItems: (name, items) => setPayload(name, { items }),
    /** Keeps the data but marks its source as failing since `failedAt`. */
    failSource: (name, failedAt = getRelayNow()) =>
      Object.assign(datasets.get(name), { failedAt }),
    /** Replies 503 with `status`: "pending", "error" or "notConfigured". */
    setUnavailable: (name, status) =>
      datasets.set(name, { unavailableStatus: status }),
  };

  for (const name of ["vma", "weather", "news", "traffic", "police"])
    relay.setItems(name, []);
  return relay;
}
