import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startRelayStack } from "../dev/testing/relayStack.js";
import { launchBrowser, openApp } from "./support/browser.js";

let stack, relay, browser;

before(async () => {
  stack = await startRelayStack();
  relay = await stack.startRelay();
  browser = await launchBrowser();
  await relay.waitForStatus("vma");
});

after(async () => {
  await browser?.close();
  await stack?.stop();
});

const getNotifications = (page) =>
  page.evaluate(() => window.vardkase.services.notifications.history);

const waitForNotification = (page) =>
  page.waitForFunction(
    () => window.vardkase.services.notifications.history.length > 0,
  );

/** Leaves the app, which ends its polling, once the Android service holds the socket. */
async function moveToBackground(page) {
  await page.waitForFunction(() => {
    const state = window.vardkase?.stores.delivery.getState();
    return state?.serviceState === "running" && state.lastMessageAt !== null;
  });
  await page.evaluate(() =>
    window.vardkase.services.appState.setForeground(false),
  );
}

const runBackgroundTask = (page) =>
  page.evaluate(() => window.vardkase.services.background.runTask());

test("a VMA from the authority notifies exactly once, across the socket, the background task and a restart", async () => {
  const description = "Gasutsläpp i hamnen. Gå inomhus.";
  const page = await openApp(browser, {
    relay,
    stub: stack.stub,
    settings: { municipalityMode: "fixed", fixedMunicipalityCode: "2281" },
  });
  await moveToBackground(page);

  stack.stub.issueVma({ geocodes: ["2281"], description });
  await waitForNotification(page);
  assert.equal(await runBackgroundTask(page), true);

  const notifications = await getNotifications(page);
  assert.deepEqual(
    notifications.map(({ title }) => title),
    ["VMA · Sundsvall"],
  );
  assert.ok(notifications[0].body.endsWith(description));

  await page.reload();
  await moveToBackground(page);
  assert.equal(await runBackgroundTask(page), true);
  assert.deepEqual(await getNotifications(page), []);
});
