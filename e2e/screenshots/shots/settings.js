const ADDITIONAL = { additionalMunicipalityCodes: ["2262", "0182", "2280"] };
const DENIED = { notifications: "denied" };

const openSettings = ({ press }) => press("home.settings");

/** Changes the fake phone, then returns to the app, which reads the system's state again. */
function changePhone(page, changesByService) {
  return page.evaluate((changes) => {
    const { services } = window.vardkase;
    services.appState.setForeground(false);
    for (const [name, fields] of Object.entries(changes)) {
      Object.assign(services[name], fields);
    }
    services.appState.setForeground(true);
  }, changesByService);
}

function openSettingsWith(changesByService) {
  return async (controls) => {
    await changePhone(controls.page, changesByService);
    await openSettings(controls);
  };
}

async function openAbout(controls) {
  await openSettings(controls);
  await controls.press("settings.about.title");
}

function scrollTo(open, key) {
  return async (controls) => {
    await open(controls);
    await controls.page
      .getByRole("heading", { name: await controls.translate(key) })
      .evaluate((heading) => heading.scrollIntoView());
  };
}

function openNotificationStep(hasService) {
  return async ({ page, press }) => {
    await changePhone(page, { background: { hasService } });
    await press("onboarding.welcome.start");
    await press("onboarding.location.use");
    await press("onboarding.continue");
  };
}

const getRows = ({ page }) => page.getByTestId("home-municipality-row");
const showRows = (controls) =>
  getRows(controls)
    .last()
    .evaluate((row) => row.scrollIntoView({ block: "center" }));
const openFirstRow = (controls) => getRows(controls).first().click();

export const shots = [
  {
    name: "onboarding-notifications-android",
    settings: null,
    show: openNotificationStep(true),
  },
  {
    name: "onboarding-notifications-ios",
    settings: null,
    show: openNotificationStep(false),
  },
  { name: "home-notifications-off", options: DENIED },
  { name: "home-municipalities", settings: ADDITIONAL, show: showRows },
  {
    name: "home-municipalities-unknown",
    settings: ADDITIONAL,
    network: "unreachable",
    show: showRows,
  },
  { name: "municipality-sheet", settings: ADDITIONAL, show: openFirstRow },
  {
    name: "municipality-sheet-empty",
    scenario: "no-warnings",
    settings: ADDITIONAL,
    show: openFirstRow,
  },
  { name: "settings", show: openSettings },
  {
    name: "settings-municipalities",
    settings: ADDITIONAL,
    show: scrollTo(openSettings, "settings.municipality.title"),
  },
  { name: "settings-end", show: scrollTo(openSettings, "settings.appearance") },
  { name: "settings-denied", options: DENIED, show: openSettings },
  { name: "settings-loading", network: "stalled", show: openSettings },
  { name: "settings-unreachable", network: "unreachable", show: openSettings },
  {
    name: "settings-android-limits",
    show: openSettingsWith({
      background: { hasBatteryOptimization: true },
      notifications: { hasDndAccess: false, blockedChannelIds: ["red"] },
    }),
  },
  {
    name: "settings-ios",
    show: openSettingsWith({ background: { hasService: false } }),
  },
  { name: "about", show: openAbout },
  {
    name: "about-privacy",
    show: scrollTo(openAbout, "settings.about.privacy.title"),
  },
];
