// The public contract, on one real relay process.
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { connectPushClient } from "../dev/testing/pushClient.js";
import { LARGE_DATASETS, startRelayStack } from "../dev/testing/relayStack.js";
import { startTcpProxy } from "../dev/testing/tcpProxy.js";
import { waitUntil } from "../dev/testing/waitUntil.js";

let stack;
let relay;

before(async () => {
  stack = await startRelayStack({
    scenario: "default",
    deferredDatasets: LARGE_DATASETS,
  });
  relay = await stack.startRelay();
  await relay.waitForAllDatasets({ except: LARGE_DATASETS });
  await stack.database.deferPolls(["news", "weather"]);
});
after(() => stack.stop());

const fetchNews = (headers) =>
  fetch(`${relay.url}/v1/datasets/news`, { headers });

describe("datasets", () => {
  for (const [acceptEncoding, expectedEncoding] of [
    ["zstd, gzip, br", "br"],
    ["gzip, br;q=0", "gzip"],
    ["identity", null],
  ]) {
    test(`"Accept-Encoding: ${acceptEncoding}" gets ${expectedEncoding ?? "no compression"}`, async () => {
      const response = await fetchNews({ "accept-encoding": acceptEncoding });

      const { byteLength } = await response.arrayBuffer();
      assert.equal(response.headers.get("content-encoding"), expectedEncoding);
      assert.equal(
        response.headers.get("x-uncompressed-length"),
        String(byteLength),
      );
    });
  }

  test("a query string is ignored", async () => {
    const response = await fetch(`${relay.url}/v1/datasets/news?time=1`);

    assert.deepEqual(await response.json(), await (await fetchNews()).json());
  });

  test("a 304 carries the headers of the 200", async () => {
    const { headers } = await fetchNews();

    const response = await fetchNews({ "if-none-match": headers.get("etag") });

    assert.equal(response.status, 304);
    for (const name of ["etag", "x-fetched-at", "x-changed-at"]) {
      assert.ok(headers.has(name), name);
      assert.equal(response.headers.get(name), headers.get(name));
    }
    assert.equal(response.headers.get("x-source-status"), "ok");
    assert.equal(response.headers.get("cache-control"), "no-store");
  });

  test("a change gives a new ETag and a later X-Changed-At", async () => {
    const url = `${relay.url}/v1/datasets/vma`;
    const { headers } = await fetch(url);

    stack.stub.issueVma();

    const response = await waitUntil(async () => {
      const reply = await fetch(url, {
        headers: { "if-none-match": headers.get("etag") },
      });
      return reply.status === 200 && reply;
    });
    assert.ok(
      response.headers.get("x-changed-at") > headers.get("x-changed-at"),
    );
  });

  test("a browser may send If-None-Match and read every header", async () => {
    const preflight = await fetch(`${relay.url}/v1/datasets/news`, {
      method: "OPTIONS",
    });
    const { headers } = await fetchNews({ origin: "http://localhost:8081" });

    assert.equal(preflight.status, 204);
    assert.equal(preflight.headers.get("access-control-allow-origin"), "*");
    assert.equal(preflight.headers.get("access-control-allow-headers"), "*");
    assert.equal(headers.get("access-control-expose-headers"), "*");
  });

  for (const path of [
    "/v1/datasets/__proto__",
    "/v1/datasets/vma/0180",
    "/v1/topics/news",
  ]) {
    test(`${path} is a JSON 404`, async () => {
      const response = await fetch(relay.url + path);

      assert.equal(response.status, 404);
      assert.deepEqual(await response.json(), { error: "No such route" });
    });
  }
});

describe("topics", () => {
  test("a subscription gets the snapshot that /v1/topics serves, without geometry", async (t) => {
    const client = await connectPushClient(relay.url, [
      "weather",
      "fromNewerApp",
    ]);
    t.after(client.close);

    const { sentAt, ...snapshot } = await client.waitForSnapshot("weather");

    assert.deepEqual(
      { ...(await relay.getJson("/v1/topics/weather")), sentAt },
      { ...snapshot, sentAt },
    );
    assert.ok(sentAt >= snapshot.fetchedAt && sentAt >= snapshot.changedAt);
    assert.equal(snapshot.sourceStatus, "ok");
    assert.deepEqual(
      new Set(snapshot.items.map((item) => item.geometry)),
      new Set([null]),
    );
  });

  test("a poll that changes nothing pushes nothing", async (t) => {
    const client = await connectPushClient(relay.url, ["vma"]);
    t.after(client.close);
    await client.waitForSnapshot("vma");

    const requestCount = stack.stub.getRequestCount("sr");
    await waitUntil(() => stack.stub.getRequestCount("sr") >= requestCount + 3);

    assert.equal(client.messages.length, 1);
  });

  test("unsubscribing stops that topic alone", async (t) => {
    const client = await connectPushClient(relay.url, ["weather"]);
    t.after(client.close);
    client.sendMessage({ type: "unsubscribe", topics: ["weather"] });
    client.sendMessage({ type: "subscribe", topics: ["vma"] });
    await client.waitForSnapshot("vma");

    stack.stub.setWeatherWarnings([]);
    await stack.database.forcePolls(["weather"]);
    await waitUntil(
      async () =>
        (await relay.getJson("/v1/topics/weather")).items.length === 0,
    );
    await client.waitForVma(stack.stub.issueVma());

    assert.equal(client.getSnapshots("weather").length, 1);
  });
});

describe("operation", () => {
  test("/v1/status has each dataset's status, time and item count", async () => {
    const response = await fetchNews();

    assert.deepEqual((await relay.getJson("/v1/status")).datasets.news, {
      status: "ok",
      fetchedAt: response.headers.get("x-fetched-at"),
      itemCount: (await response.json()).items.length,
    });
  });

  test("/health is ok", async () => {
    assert.deepEqual(await relay.getJson("/health"), { status: "ok" });
  });

  test("/metrics counts the polls", async () => {
    assert.equal(
      await relay.getMetric('relay_polls_total{dataset="news",status="ok"}'),
      1,
    );
  });

  test("an unreachable database ends the start with its address", async (t) => {
    const proxy = await startTcpProxy(stack.database.url);
    t.after(proxy.stop);
    proxy.setMode("stop");

    await assert.rejects(
      stack.startRelay({ databaseUrl: proxy.url }),
      /Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .*DATABASE_URL/,
    );
  });

  test("a missing BOUNDARIES_FILE ends the start with the remedy", async () => {
    await assert.rejects(
      stack.startRelay({ env: { BOUNDARIES_FILE: "missing.json" } }),
      /BOUNDARIES_FILE "missing.json".*npm run build:boundaries/,
    );
  });
});
