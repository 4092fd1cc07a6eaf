import { after, before, beforeEach } from "node:test";
import { startStubServer } from "../stub/server.js";

/**
 * Registers node:test hooks that run one stub server for the file and reset it to the
 * no-warnings scenario before each test. The returned object is usable from the first test on.
 */
export function useStubServer(options) {
  const stub = {};
  before(async () => Object.assign(stub, await startStubServer(options)));
  beforeEach(() => {
    stub.updateState("sr", { alerts: [] });
    stub.setScenario("no-warnings");
  });
  after(() => stub.close());
  return stub;
}
