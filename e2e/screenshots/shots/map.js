const IN_STOCKHOLM = { position: "59.33,18.06" };

async function openMap({ openTab, waitForDataset }) {
  await openTab("Map");
  await waitForDataset("shelters");
}

/** Returns a `show` that opens the map and presses the buttons with the catalogue `keys` in turn. */
function pressInTurn(...keys) {
  return async (controls) => {
    await openMap(controls);
    for (const key of keys) await controls.press(key);
  };
}

async function clickMapCenter({ page }) {
  await page.getByTestId("map-svg").click();
  await page.getByTestId("map-pin-sheet").waitFor();
}

/** Returns a `show` that opens Item detail from the map's list, for the first item from `sourceName`. */
function openListedItem(sourceName) {
  return async (controls) => {
    const { page } = controls;
    await pressInTurn("map.list.open")(controls);
    await page
      .getByTestId("map-list-row")
      .filter({ hasText: sourceName })
      .first()
      .click();
    await page.getByTestId("item-map").scrollIntoViewIfNeeded();
  };
}

const TO_COUNTRY = Array(4).fill("map.zoomOut");
const TO_STREET = ["map.locate.label", "map.zoomIn", "map.zoomIn"];

/** As pressInTurn, with every layer off except those in `mapLayers`. */
function pressWithLayers(mapLayers, ...keys) {
  return async (controls) => {
    await controls.page.evaluate(
      (state) => window.vardkase.stores.preferences.setState(state),
      { mapLayers },
    );
    await pressInTurn(...keys)(controls);
  };
}

export const shots = [
  { name: "map-municipality", show: openMap },
  { name: "map-city", options: IN_STOCKHOLM, show: openMap },
  { name: "map-county", show: pressInTurn("map.zoomOut", "map.zoomOut") },
  { name: "map-country", show: pressInTurn(...TO_COUNTRY) },
  {
    name: "map-street",
    options: IN_STOCKHOLM,
    show: pressInTurn(...TO_STREET),
  },
  { name: "map-vma", scenario: "vma", show: pressInTurn("map.zoomOut") },
  {
    name: "map-fire-risk",
    show: pressWithLayers({ fireRisk: true }, ...TO_COUNTRY),
  },
  {
    name: "map-fire-risk-out-of-season",
    scenario: "no-warnings",
    show: pressWithLayers({ fireRisk: true }, "map.zoomOut"),
  },
  { name: "map-list", show: pressInTurn("map.list.open") },
  {
    name: "map-list-no-layers",
    show: pressWithLayers({}, "map.list.open"),
  },
  { name: "map-legend", show: pressInTurn("map.legend.title") },
  {
    name: "map-overlapping-warnings",
    show: pressInTurn("common.level.orange"),
  },
  {
    name: "map-traffic-sheet",
    async show(controls) {
      await openListedItem("Trafikverket")(controls);
      await controls.press("map.showOnMap");
      await clickMapCenter(controls);
    },
  },
  {
    name: "map-shelter-sheet",
    async show(controls) {
      await controls.openTab("Shelters");
      await controls.press("shelters.map");
      await clickMapCenter(controls);
    },
  },
  {
    name: "map-loading",
    network: "stalled",
    show: ({ openTab }) => openTab("Map"),
  },
  {
    name: "map-source-error",
    scenario: "outage",
    show: ({ openTab }) => openTab("Map"),
  },
  {
    name: "map-offline",
    async show(controls) {
      await openMap(controls);
      await controls.goOffline();
    },
  },
  {
    name: "map-no-municipality",
    options: { location: "denied" },
    show: openMap,
  },
  {
    name: "map-location-denied",
    options: { location: "denied" },
    show: pressInTurn("map.locate.label"),
  },
  { name: "detail-area-traffic", show: openListedItem("Trafikverket") },
  { name: "detail-area-police", show: openListedItem(/Polis/) },
];
