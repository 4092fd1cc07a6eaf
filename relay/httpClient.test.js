import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { pino } from "pino";
import { FAULTS } from "../dev/stub/faults.js";
import { createHttpClient } from "./httpClient.js";

const { requestJson } = createHttpClient({ userAgent: "Test/1.0" });

async function startServer(t, handleRequest) {
  const server = createServer((request, response) =>
    handleRequest(response, request),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/data`;
}

test("sends the User-Agent", async (t) => {
  const url = await startServer(t, (response, { headers }) =>
    response.end(JSON.stringify(headers["user-agent"])),
  );

  assert.equal((await requestJson(url)).json, "Test/1.0");
});

test("decodes UTF-8 that starts with a byte order mark", async (t) => {
  const url = await startServer(t, (response) => response.end('\uFEFF"Åre"'));

  assert.equal((await requestJson(url)).json, "Åre");
});

test("repeats validators as a conditional request", async (t) => {
  const url = await startServer(t, (response, { headers }) =>
    headers["if-none-match"] === '"1"'
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag: '"1"' }).end("[]"),
  );
  const { validators } = await requestJson(url);

  assert.deepEqual(await requestJson(url, { validators }), {
    status: 304,
    isNotModified: true,
    validators,
    json: null,
  });
});

test("rejects a 304 to an unconditional request", async (t) => {
  const url = await startServer(t, (response) => response.writeHead(304).end());

  await assert.rejects(requestJson(url), { name: "SourceError", status: 304 });
});

for (const faultName of ["hang", "trickle"]) {
  test(`timeoutMs ends a ${faultName}`, async (t) => {
    const url = await startServer(t, FAULTS[faultName]);

    await assert.rejects(
      requestJson(url, { timeoutMs: 300 }),
      /timeoutMs \(300\)/,
    );
  });
}

test("maxBytes applies to the decompressed body", async (t) => {
  const url = await startServer(t, (response) =>
    response
      .writeHead(200, { "content-encoding": "gzip" })
      .end(gzipSync(" ".repeat(100_000))),
  );

  await assert.rejects(
    requestJson(url, { maxBytes: 1000 }),
    /maxBytes \(1000\)/,
  );
});

test("the signal aborts a request", async (t) => {
  const controller = new AbortController();
  const url = await startServer(t, () => controller.abort());

  await assert.rejects(
    requestJson(url, { signal: controller.signal }),
    /aborted/,
  );
});

test("reads Retry-After in seconds", async (t) => {
  const url = await startServer(t, (response) =>
    response.writeHead(429, { "retry-after": "120" }).end(),
  );

  await assert.rejects(requestJson(url), {
    status: 429,
    retryAfterMs: 120_000,
  });
});

test("reads Retry-After as a date", async (t) => {
  const retryDate = new Date(Date.now() + 600_000).toUTCString();
  const url = await startServer(t, (response) =>
    response.writeHead(503, { "retry-after": retryDate }).end(),
  );

  await assert.rejects(
    requestJson(url),
    ({ retryAfterMs }) => retryAfterMs > 500_000 && retryAfterMs <= 600_000,
  );
});

for (const status of [200, 401]) {
  test(`a logged error for HTTP ${status} holds neither the query nor the reply`, async (t) => {
    const url = await startServer(t, (response) =>
      response.writeHead(status).end("secret"),
    );

    const error = await requestJson(`${url}?key=secret`).catch(
      (reason) => reason,
    );

    assert.equal(error.status, status);
    assert.doesNotMatch(
      JSON.stringify(pino.stdSerializers.err(error)),
      /secret/,
    );
  });
}
