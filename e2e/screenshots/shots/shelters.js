const openShelters = ({ openTab }) => openTab("Shelters");

async function openRegister(controls) {
  await controls.waitForDataset("shelters");
  await openShelters(controls);
}

/** Returns a `show` that opens the tab with its register and then calls `show`. */
const afterRegister = (show) => async (controls) => {
  await openRegister(controls);
  await show(controls);
};

const searchFor = (query) =>
  afterRegister(async ({ page, press, translate }) => {
    await press("shelters.search.open");
    await page
      .getByPlaceholder(await translate("shelters.search.field"))
      .fill(query);
  });

const updateDataset = (page, changes) =>
  page.evaluate(
    (fields) =>
      window.vardkase.stores.datasets
        .getState()
        .updateDataset("shelters", fields),
    changes,
  );

const updatePosition = (changes) =>
  afterRegister(({ page }) =>
    page.evaluate((fields) => {
      const { location } = window.vardkase.services;
      location.moveTo({ ...location.position, ...fields });
    }, changes),
  );

const inMunicipality = (code) => ({
  options: { location: "denied" },
  settings: { municipalityMode: "fixed", fixedMunicipalityCode: code },
});

export const shots = [
  { name: "shelters", show: openRegister },
  {
    name: "shelters-end",
    show: afterRegister(({ scrollToEnd }) => scrollToEnd()),
  },
  {
    name: "shelters-sheet",
    show: afterRegister(({ page }) =>
      page
        .getByTestId("shelter-row")
        .first()
        .getByRole("button")
        .first()
        .click(),
    ),
  },
  {
    name: "shelters-advice",
    show: afterRegister(({ press }) => press("shelters.advice.more")),
  },
  {
    name: "shelters-restricted",
    show: afterRegister(({ page }) =>
      page.evaluate(() => {
        const { stores, services } = window.vardkase;
        const { tree, restrictedRowIndices } =
          stores.datasets.getState().shelters.payload;
        const [rowIndex] = restrictedRowIndices;
        const [lon, lat] = tree.coords.subarray(2 * rowIndex);
        services.location.moveTo({ lat: lat + 0.0002, lon });
      }),
    ),
  },
  {
    name: "shelters-far",
    options: { position: "65.82,15.09" },
    show: openRegister,
  },
  {
    name: "shelters-position-old",
    show: updatePosition({ at: Date.now() - 3_600_000 }),
  },
  {
    name: "shelters-position-approximate",
    show: updatePosition({ accuracy: 2000 }),
  },
  {
    name: "shelters-no-municipality",
    options: { location: "denied" },
    show: openRegister,
  },
  {
    name: "shelters-municipality",
    ...inMunicipality("0180"),
    show: openRegister,
  },
  {
    name: "shelters-municipality-empty",
    ...inMunicipality("2462"),
    show: openRegister,
  },
  { name: "shelters-search-start", show: searchFor("") },
  { name: "shelters-search", show: searchFor("kyrkogatan") },
  {
    name: "shelters-search-street",
    ...inMunicipality("2281"),
    show: searchFor("kyrkogatan 999"),
  },
  { name: "shelters-search-no-match", show: searchFor("Okända vägen") },
  {
    name: "shelters-downloading",
    network: "stalled",
    networkDatasets: ["shelters"],
    async show(controls) {
      await openShelters(controls);
      await updateDataset(controls.page, { progress: 0.42 });
    },
  },
  {
    name: "shelters-updating",
    show: afterRegister(({ page }) => updateDataset(page, { progress: 0.7 })),
  },
  {
    name: "shelters-not-saved",
    show: afterRegister(({ page }) => updateDataset(page, { isSaved: false })),
  },
  {
    name: "shelters-offline",
    show: afterRegister(({ goOffline }) => goOffline()),
  },
  {
    name: "shelters-relay-unreachable",
    network: "unreachable",
    show: openShelters,
  },
  { name: "shelters-source-error", scenario: "outage", show: openShelters },
];
