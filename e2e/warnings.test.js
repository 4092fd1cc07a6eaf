import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startRelayStack } from "../dev/testing/relayStack.js";
import { launchBrowser, openApp } from "./support/browser.js";

let browser;

before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/** Opens Home on a stack of its own and waits for "no warnings". */
async function openCalmHome(t) {
  const stack = await startRelayStack({ scenario: "no-warnings" });
  t.after(stack.stop);
  const relay = await stack.startRelay();
  await Promise.all(
    ["vma", "weather"].map((name) => relay.waitForStatus(name, "ok")),
  );
  const page = await openApp(browser, { relay, stub: stack.stub });
  t.after(() => page.context().close());
  await page.getByRole("heading", { name: "Inga varningar" }).waitFor();
  return { page, relay, stub: stack.stub };
}

// The timeout is below the app's 60 s poll, so only a push can meet it.
const PUSH_TIMEOUT = { timeout: 30_000 };

test("a VMA reaches Home by push and goes on its Cancel", async (t) => {
  const { page, stub } = await openCalmHome(t);
  const banner = page.getByTestId("home-vma-banner");

  stub.issueVma({ description: "Giftig rök över hamnen." });
  await banner.waitFor(PUSH_TIMEOUT);
  assert.match(await banner.innerText(), /Giftig rök över hamnen\./);

  stub.endVma();
  await page
    .getByRole("heading", { name: "Inga varningar" })
    .waitFor(PUSH_TIMEOUT);
  assert.equal(await banner.count(), 0);
});

test("with the relay down, Home shows a VMA read from Sveriges Radio", async (t) => {
  const { page, relay, stub } = await openCalmHome(t);

  await relay.kill();
  stub.issueVma({ description: "Koka vattnet." });
  await page.reload();

  assert.match(
    await page.getByTestId("home-vma-banner").innerText(),
    /Koka vattnet\./,
  );
  assert.ok(await page.getByText(/Servern svarar inte/).isVisible());
});
