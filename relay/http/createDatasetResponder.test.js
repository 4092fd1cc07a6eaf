import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { Dataset } from "../datasets/Dataset.js";
import { EMPTY_RECORD } from "../datasets/record.js";
import { createDatasetResponder } from "./createDatasetResponder.js";

const DATABASE_TIME = Date.parse("2020-01-01T12:00:00Z");
const ROW = {
  ...EMPTY_RECORD,
  databaseTime: DATABASE_TIME,
  changedAt: DATABASE_TIME,
  payloadHash: "hash",
  payloadJson: "{}",
  stateHash: null,
};

test("the Date header follows the database when the instance's clock is wrong", async (t) => {
  const dataset = new Dataset({
    source: { name: "vma" },
    store: { readRow: async () => ROW },
    signal: new AbortController().signal,
  });
  const server = createServer(createDatasetResponder(dataset));
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  await dataset.synchronize();

  const { headers } = await fetch(`http://127.0.0.1:${server.address().port}`);

  assert.ok(
    Math.abs(Date.parse(headers.get("date")) - DATABASE_TIME) < MINUTE_MS,
  );
  assert.equal(headers.get("x-changed-at"), "2020-01-01T12:00:00.000Z");
});
