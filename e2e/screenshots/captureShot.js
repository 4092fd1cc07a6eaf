import { openApp } from "../support/browser.js";
import { createControls } from "../support/controls.js";

const SETTLE_MS = 500;

/** What a request to the relay meets under each value of a shot's `network`. */
const NETWORK_CONDITIONS = {
  stalled: () => {},
  unreachable: (route) => route.abort(),
};

/**
 * Captures one shot: `{ name, scenario, settings, options, network, networkDatasets, show }`.
 * `settings` and `options` go to openApp. `network` ("stalled" or "unreachable") applies to the
 * datasets `networkDatasets`, or to the whole relay. `show(controls)` brings the state on screen.
 */
export async function captureShot(
  browser,
  stack,
  { shot, size, images },
  outputDirectory,
) {
  const { viewport, fontScale } = size;

  async function preparePage(page) {
    if (!shot.network) return;
    const pattern = shot.networkDatasets
      ? `/v1/datasets/(${shot.networkDatasets.join("|")})`
      : "/v1/";
    await page.route(new RegExp(pattern), NETWORK_CONDITIONS[shot.network]);
    await page.routeWebSocket(/\/v1\/push/, () => {});
  }

  const page = await openApp(browser, {
    ...stack,
    viewport,
    preparePage,
    settings: shot.settings,
    options: {
      marker: "hidden",
      ...(fontScale && { fontScale }),
      ...shot.options,
    },
  });
  try {
    const controls = createControls(page);
    if (!shot.network) await controls.waitForDataset("police");
    await shot.show?.(controls);
    // The pointer would otherwise leave a hover effect that a phone does not have.
    await page.mouse.move(-1, -1);
    for (const { language, colorScheme, fileName } of images) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        (code) =>
          window.vardkase.stores.device.setState({ languageCodes: [code] }),
        language,
      );
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${outputDirectory}/${fileName}` });
    }
  } finally {
    await page.context().close();
  }
}
