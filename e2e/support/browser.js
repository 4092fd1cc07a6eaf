import { chromium } from "playwright-core";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      // Chromium's own background requests must not leave the machine.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  });
}

/**
 * Opens the dev entry at APP_URL as a new installation on a phone-sized page.
 * `settings` is stored first, and null leaves Onboarding to do. `options` become the query string.
 */
export async function openApp(
  browser,
  {
    relay,
    stub,
    settings = {},
    options = {},
    viewport = { width: 390, height: 844 },
    colorScheme = "light",
    preparePage,
  },
) {
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    reducedMotion: "reduce",
  });
  if (settings !== null) {
    const document = JSON.stringify({
      version: 1,
      state: { onboarded: true, ...settings },
    });
    await context.addInitScript((text) => {
      if (!localStorage.getItem("settings"))
        localStorage.setItem("settings", text);
    }, document);
  }
  const page = await context.newPage();
  page.setDefaultTimeout(60_000);
  page.on("pageerror", (error) => console.error("Page error:", error));
  // A development server must not reload the page when a file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await preparePage?.(page);

  const query = new URLSearchParams({
    relay: relay.url,
    sr: stub.environment.SR_VMA_URL,
    stub: stub.url,
    ...options,
  });
  await page.goto(`${process.env.APP_URL}/?${query}`, { timeout: 180_000 });
  await page.getByRole("heading").first().waitFor();
  return page;
}
