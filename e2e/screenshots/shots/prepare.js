const TICKED_ITEM_IDS = [
  ...["drinkingWater", "waterCans", "frozenBottles", "boilingPot"],
  ...["storedFood", "energyFood", "tinOpener"],
  ...["warmClothes", "candles", "radio", "torch", "firstAidKit"],
];

// A few minutes before a siren test. The app follows the relay's clock, so that is the one to move.
const SIREN_TEST_NOW = Date.parse("2027-03-01T14:55:00+01:00");

async function openPrepare({ page, openTab }) {
  await page.evaluate((itemIds) => {
    const store = window.vardkase.stores.preparedness.getState();
    store.adjustHousehold("adultCount", 1);
    store.adjustHousehold("childCount", 1);
    itemIds.forEach((itemId) => store.toggleItem(itemId));
  }, TICKED_ITEM_IDS);
  await openTab("Prepare");
}

/** Returns a `show` function that opens Prepare and presses the buttons named by the catalogue `keys`. */
function createShow(...keys) {
  return async (controls) => {
    await openPrepare(controls);
    for (const key of keys) await controls.press(key);
  };
}

function createChecklistShow(checklistId, ...keys) {
  return async (controls) => {
    await openPrepare(controls);
    await controls.page.getByTestId(`prepare-checklist-${checklistId}`).click();
    for (const key of keys) await controls.press(key);
  };
}

/** Returns a shot of a long screen and one of its end. */
function createScrollShots(name, show) {
  async function showEnd(controls) {
    await show(controls);
    await controls.scrollToEnd();
  }
  return [
    { name, show },
    { name: `${name}-end`, show: showEnd },
  ];
}

export const shots = [
  {
    name: "prepare-first-start-offline",
    async show({ goOffline, openTab }) {
      await goOffline();
      await openTab("Prepare");
    },
  },
  ...createScrollShots("prepare-overview", openPrepare),
  {
    name: "prepare-household",
    async show(controls) {
      await openPrepare(controls);
      await controls.page.getByTestId("household-button").click();
    },
  },
  ...createScrollShots("prepare-checklist", createChecklistShow("food")),
  { name: "prepare-checklist-complete", show: createChecklistShow("water") },
  { name: "prepare-checklist-no-pets", show: createChecklistShow("pets") },
  {
    name: "prepare-checklist-reset",
    show: createChecklistShow("heat", "prepare.reset.action"),
  },
  ...createScrollShots("prepare-signals", createShow("signals.title")),
  ...createScrollShots(
    "prepare-guide",
    createShow("guides.guide.airRaid.title"),
  ),
  ...createScrollShots("prepare-numbers", createShow("prepare.numbers.title")),
  {
    name: "prepare-home-siren-test",
    scenario: "no-warnings",
    show: ({ page }) =>
      page.evaluate((now) => {
        const { updateDataset } = window.vardkase.stores.datasets.getState();
        updateDataset("vma", { fetchedAt: now, sentAt: now });
      }, SIREN_TEST_NOW),
  },
];
