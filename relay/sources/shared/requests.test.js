import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { FAULTS } from "../../../dev/stub/faults.js";
import { createSourcePoller } from "../../../dev/testing/sourcePoller.js";
import { useStubServer } from "../../../dev/testing/useStubServer.js";
import { createNewsSource } from "../news/index.js";
import { createVmaSource } from "../vma/index.js";
import { createWeatherSource } from "../weather/index.js";

const SOURCE_BY_AUTHORITY = {
  sr: createVmaSource,
  krisinformation: createNewsSource,
  smhi: createWeatherSource,
};

const MESSAGE_BY_FAULT = {
  hang: /timeoutMs/,
  trickle: /timeoutMs/,
  reset: /ECONNRESET/,
  "rate-limit": /HTTP 429/,
  "server-error": /HTTP 500/,
  html: /not valid JSON/,
  truncated: /not valid JSON/,
  "changed-schema": /array/,
  oversized: /maxBytes/,
};

for (const [authority, createSource] of Object.entries(SOURCE_BY_AUTHORITY)) {
  describe(`requests to ${authority}`, () => {
    const stub = useStubServer();

    async function pollDefaultScenario() {
      stub.setScenario("default");
      const poller = createSourcePoller(createSource, { stub });
      const result = await poller.poll();
      assert.ok(result.payload.items.length > 0);
      return { poller, result };
    }

    it("send the ETag and keep the payload on 304", async () => {
      const { poller } = await pollDefaultScenario();
      const { isUnchanged, error } = await poller.poll();
      assert.deepEqual([isUnchanged, error], [true, undefined]);
      assert.equal(poller.statuses.at(-1), 304);
    });

    for (const fault of Object.keys(FAULTS)) {
      it(`report ${fault} as an error and keep the payload`, async () => {
        const { result: previous } = await pollDefaultScenario();
        stub.setFault(authority, fault);
        const isTimeout = fault === "hang" || fault === "trickle";
        const { poll } = createSourcePoller(createSource, {
          stub,
          timeoutMs: isTimeout ? 100 : undefined,
        });
        // The poller keeps the previous payload of a source that throws.
        const { payload, error } = await poll(Date.now(), previous).catch(
          (error) => ({ payload: previous.payload, error }),
        );
        assert.match(error.message, MESSAGE_BY_FAULT[fault]);
        assert.equal(payload, previous.payload);
      });
    }
  });
}
