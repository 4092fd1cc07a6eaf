import { loadSourceConfig } from "../../relay/config.js";
import { createHttpClient } from "../../relay/httpClient.js";
import { bundledBoundaries } from "../stub/data/bundledBoundaries.js";

/**
 * Polls the source that `createSource` makes against `stub`, without a relay or a database.
 * `poll(now)` resolves to the source's result and passes it, through JSON, to the next poll.
 * `timeoutMs` overrides the source's own. `logs` collects what it logs, and `statuses` the
 * HTTP status of each successful request.
 */
export function createSourcePoller(
  createSource,
  { stub, boundaries = bundledBoundaries, timeoutMs },
) {
  const config = loadSourceConfig(stub.environment);
  const source = createSource({ config, boundaries });
  const client = createHttpClient(config);
  const statuses = [];
  const wrapRequest = (request) => async (url, options) => {
    const response = await request(url, {
      ...options,
      ...(timeoutMs && { timeoutMs }),
    });
    statuses.push(response.status);
    return response;
  };
  const httpClient = {
    requestJson: wrapRequest(client.requestJson),
    requestBytes: wrapRequest(client.requestBytes),
  };
  const logs = [];
  const log = (...parameters) => logs.push(parameters);
  const logger = { debug: log, info: log, warn: log, error: log };
  let stored = { payload: null, state: null };

  async function poll(now = Date.now(), previous = stored) {
    const result = await source.poll({ previous, now, httpClient, logger });
    const isUnchanged = result.payload === previous.payload;
    const { payload, state } = result;
    stored = JSON.parse(JSON.stringify({ payload, state }));
    return { ...result, isUnchanged };
  }

  return { source, poll, logs, statuses };
}
