import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { startRelayStack } from "../dev/testing/relayStack.js";
import { launchBrowser, openApp } from "./support/browser.js";
import { createControls } from "./support/controls.js";

// In the forest west of Sundsvall, so that the nearest shelter shares no decimals with it.
const POSITION = { lat: 62.543217, lon: 16.678923 };

const requests = [];
const socketMessages = [];
let stack, relay, browser, linking;

/** Matches `value` with one decimal or more, truncated or rounded, or without its separator. */
function createCoordinatePattern(value) {
  const tenths = [Math.floor(value * 10), Math.round(value * 10)].map(String);
  const decimals = tenths.map(
    (digits) => `${digits.slice(0, 2)}([.,]|%2C)${digits[2]}`,
  );
  return new RegExp([...decimals, Math.floor(value * 1e4)].join("|"));
}

function assertLacksPosition(texts) {
  for (const text of texts) {
    assert.doesNotMatch(text, createCoordinatePattern(POSITION.lat));
    assert.doesNotMatch(text, createCoordinatePattern(POSITION.lon));
  }
}

function recordTraffic(page) {
  page.on("request", (request) => {
    // The dev entry's own address carries the fake position.
    if (request.url().startsWith(process.env.APP_URL)) return;
    const { referer, "user-agent": userAgent, ...headers } = request.headers();
    requests.push({ url: request.url(), headers, body: request.postData() });
  });
  page.on("websocket", (socket) => {
    if (!socket.url().includes("/v1/push")) return;
    requests.push({ url: socket.url(), body: null });
    socket.on("framesent", ({ payload }) =>
      socketMessages.push(String(payload)),
    );
  });
}

async function visitEveryScreen({ page, press, openTab, waitForDataset }) {
  const click = (testId) => page.getByTestId(testId).first().click();
  const goBack = () => press("common.back");

  for (const key of ["welcome.start", "location.use", "continue"])
    await press(`onboarding.${key}`);
  await page.getByRole("button", { name: "Tillåt notiser" }).click();
  await waitForDataset("shelters");

  for (const testId of [
    "home-weather-tile",
    "home-traffic-tile",
    "home-police-link",
  ]) {
    await click(testId);
    await goBack();
  }
  await press("home.settings");
  await press("settings.about.title");
  await goBack();
  await goBack();

  await openTab("Feed");
  await click("item-card");
  await page.getByRole("link", { name: /^Öppna/ }).click();
  await press("common.share");
  await press("map.showOnMap");
  await press("map.locate.label");
  await press("map.layer.fireRisk");
  await page.getByTestId("map-svg").click({ position: { x: 60, y: 300 } });
  await press("common.close");

  await openTab("Shelters");
  await page
    .getByRole("button", { name: /Vägbeskrivning/ })
    .first()
    .click();

  await openTab("Prepare");
  await click("prepare-checklist-water");
  await goBack();
  for (const key of [
    "signals.title",
    "guides.guide.airRaid.title",
    "prepare.numbers.title",
  ]) {
    await press(key);
    await goBack();
  }
}

describe("acceptance check 12: after a walk through every screen", () => {
  before(async () => {
    stack = await startRelayStack({ scenario: "default" });
    relay = await stack.startRelay();
    await relay.waitForAllDatasets();
    browser = await launchBrowser();
    const page = await openApp(browser, {
      relay,
      stub: stack.stub,
      settings: null,
      options: { position: `${POSITION.lat},${POSITION.lon}` },
      preparePage: recordTraffic,
    });
    await visitEveryScreen(createControls(page));
    linking = await page.evaluate(() => {
      const { openedUrls, sharedMessages } = window.vardkase.services.linking;
      return { openedUrls, sharedMessages };
    });
  });

  after(async () => {
    await browser?.close();
    await stack?.stop();
  });

  test("every request is one that all phones make alike", () => {
    const targets = requests.map(({ url }) =>
      url.replace(/^ws/, "http").replace(relay.url, ""),
    );
    assert.deepEqual([...new Set(targets)].sort(), [
      ...[
        "fire-risk",
        "news",
        "police",
        "shelters",
        "traffic",
        "vma",
        "weather",
      ].map((name) => `/v1/datasets/${name}`),
      "/v1/push",
    ]);
  });

  test("no header or body carries the position", () => {
    assertLacksPosition(
      requests.map(({ headers, body }) => JSON.stringify({ headers, body })),
    );
  });

  test("the socket carries only topic names", () => {
    assert.deepEqual(
      [...new Set(socketMessages)],
      ['{"type":"subscribe","topics":["vma","weather"]}'],
    );
  });

  test("no opened link or shared text carries the position", () => {
    assert.deepEqual(
      [linking.openedUrls.length, linking.sharedMessages.length],
      [2, 1],
    );
    assertLacksPosition([...linking.openedUrls, ...linking.sharedMessages]);
  });
});
