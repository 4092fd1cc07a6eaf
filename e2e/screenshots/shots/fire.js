const IN_UPPSALA = { municipalityMode: "fixed", fixedMunicipalityCode: "0380" };
const ON_GOTLAND = { ...IN_UPPSALA, fixedMunicipalityCode: "0980" };

/** Taps the fire risk layer at `widthRatio` of the map's width. The middle is the active municipality. */
async function tapFireRiskLayer({ page, openTab }, widthRatio = 0.5) {
  await page.evaluate(() =>
    window.vardkase.stores.preferences.getState().update({
      mapLayers: {
        fireRisk: true,
        warnings: false,
        traffic: false,
        police: false,
        shelters: false,
      },
    }),
  );
  await openTab("Map");
  const map = page.getByTestId("map-svg");
  const { width, height } = await map.boundingBox();
  // After a touch, the browser sends a click that would hit the backdrop of a short sheet.
  await map.click({ position: { x: width * widthRatio, y: height / 2 } });
  await page.getByTestId("fire-risk-sheet").waitFor();
}

async function openLoadedSheet(controls) {
  await controls.waitForDataset("fire-risk");
  await tapFireRiskLayer(controls);
}

export const shots = [
  { name: "fire-sheet-no-ban", show: openLoadedSheet },
  { name: "fire-sheet-ban", settings: IN_UPPSALA, show: openLoadedSheet },
  {
    name: "fire-sheet-ban-end",
    settings: IN_UPPSALA,
    async show(controls) {
      await openLoadedSheet(controls);
      await controls.scrollToEnd();
    },
  },
  {
    name: "fire-sheet-out-of-season",
    scenario: "no-warnings",
    show: openLoadedSheet,
  },
  {
    name: "fire-sheet-at-sea",
    settings: ON_GOTLAND,
    show: (controls) => tapFireRiskLayer(controls, 0.1),
  },
  {
    name: "fire-sheet-offline",
    async show(controls) {
      await openLoadedSheet(controls);
      await controls.goOffline();
    },
  },
  {
    name: "fire-sheet-loading",
    network: "stalled",
    networkDatasets: ["fire-risk"],
    show: tapFireRiskLayer,
  },
  {
    name: "fire-sheet-relay-unreachable",
    network: "unreachable",
    networkDatasets: ["fire-risk"],
    show: openLoadedSheet,
  },
  {
    name: "fire-sheet-source-error",
    scenario: "outage",
    show: openLoadedSheet,
  },
];
