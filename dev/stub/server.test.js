import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, it } from "node:test";
import { fileURLToPath } from "node:url";
import {
  appliesToMunicipality,
  isActiveWarning,
} from "@vardkase/domain/feedItem.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { execa } from "execa";
import { SOURCE_URL_SETTINGS } from "../../relay/config.js";
import { createVmaSource } from "../../relay/sources/vma/index.js";
import { createWeatherSource } from "../../relay/sources/weather/index.js";
import { createSourcePoller } from "../testing/sourcePoller.js";
import { useStubServer } from "../testing/useStubServer.js";
import { createVmaAlert } from "./data/vmaMessages.js";

const NOW = Date.parse("2027-07-01T12:00:00Z");
const CLI_PATH = fileURLToPath(new URL("cli.js", import.meta.url));

describe("the stub server", () => {
  const commands = [];
  const stub = useStubServer({
    getNow: () => NOW,
    onControl: (name) => commands.push(name),
  });

  async function pollLevelsInSundsvall(poller) {
    const { payload } = await poller.poll(NOW);
    return payload.items
      .filter((item) => isActiveWarning(item, NOW))
      .filter((item) => appliesToMunicipality(item, "2281"))
      .map((item) => item.level);
  }

  function runCli(...parameters) {
    return execa(process.execPath, [CLI_PATH, ...parameters], {
      env: { STUB_URL: stub.url },
      reject: false,
    });
  }

  it("points every source address at itself", () => {
    assert.match(stub.url, /^http:\/\/127\.0\.0\.1:/);
    for (const { variable } of SOURCE_URL_SETTINGS) {
      assert.ok(
        stub.environment[variable].startsWith(`${stub.url}/`),
        variable,
      );
    }
  });

  const levelsByScenario = {
    default: ["orange", "yellow"],
    "no-warnings": [],
    vma: ["vma", "orange", "yellow"],
  };
  for (const [scenario, expected] of Object.entries(levelsByScenario)) {
    it(`gives Sundsvall [${expected}] in the scenario ${scenario}`, async () => {
      stub.setScenario(scenario);
      const levels = await Promise.all(
        [createVmaSource, createWeatherSource].map((createSource) =>
          pollLevelsInSundsvall(createSourcePoller(createSource, { stub })),
        ),
      );
      assert.deepEqual(levels.flat(), expected);
    });
  }

  it("ends the previous scenario's VMA at the next poll", async () => {
    const poller = createSourcePoller(createVmaSource, { stub });
    stub.setScenario("vma");
    await poller.poll(NOW);
    stub.setScenario("no-warnings");
    assert.deepEqual(await pollLevelsInSundsvall(poller), []);
  });

  it("answers 500 in an outage, with SR's CORS header", async () => {
    stub.setScenario("outage");
    const response = await fetch(stub.environment.SR_VMA_URL);
    assert.equal(response.status, 500);
    assert.equal(response.headers.get("access-control-allow-origin"), "*");
  });

  it("limits a fault to one route", async () => {
    stub.setFault("krisinformation", "server-error", { path: "/v3/vmas" });
    const baseUrl = stub.environment.KRISINFORMATION_URL;
    assert.equal((await fetch(`${baseUrl}/vmas`)).status, 500);
    assert.equal((await fetch(`${baseUrl}/news`)).status, 200);
  });

  it("replays a recording with its times moved to the clock", async (t) => {
    const directory = await mkdtemp(path.join(tmpdir(), "samples-"));
    t.after(() => rm(directory, { recursive: true }));
    const timestamp = "2020-01-01T10:05:00+01:00";
    const alert = createVmaAlert({
      sentAt: Date.parse(timestamp) - 5 * MINUTE_MS,
    });
    await mkdir(path.join(directory, "vma"));
    await writeFile(
      path.join(directory, "vma", "2020-fire-1-alert.json"),
      JSON.stringify({ timestamp, alerts: [alert] }),
    );

    stub.replay(directory, "sr", "fire-1");

    const { alerts } = await (await fetch(stub.environment.SR_VMA_URL)).json();
    assert.equal(alerts[0].sent, "2027-07-01T13:55:00+02:00");
    assert.equal(alerts[0].info[0].expires, "2027-07-08T13:55:00+02:00");
  });

  it("runs a command from the CLI and reports it", async () => {
    await runCli("issueVma", '{"geocodes":["0180"]}');
    const [{ area }] = stub.getState("sr").alerts[0].info;
    assert.equal(area[0].areaDesc, "Stockholms kommun (Stockholms län)");
    assert.deepEqual(commands, ["issueVma"]);
  });

  it("names the valid values of a bad CLI argument", async () => {
    const { exitCode, stderr } = await runCli("setScenario", "storm");
    assert.equal(exitCode, 1);
    assert.match(stderr, /scenario must be one of default, no-warnings/);
  });
});
