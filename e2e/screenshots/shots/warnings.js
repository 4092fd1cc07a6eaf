import { createListShots } from "../createListShots.js";

const openFeed = ({ openTab }) => openTab("Feed");
const openWeatherList = ({ page }) =>
  page.getByTestId("home-weather-tile").click();
const startOnboarding = ({ press }) => press("onboarding.welcome.start");
const openPicker = ({ page }) =>
  page.getByRole("button", { name: "Sundsvall" }).first().click();

async function locateInOnboarding(controls) {
  await startOnboarding(controls);
  await controls.press("onboarding.location.use");
}

async function openFeedItem({ page, openTab, press }, filter, text) {
  await openTab("Feed");
  await page.getByTestId("feed-screen").waitFor();
  await press(`feed.filter.${filter}`);
  await page.getByTestId("item-card").filter({ hasText: text }).first().click();
}

export const shots = [
  { name: "onboarding-welcome", settings: null },
  { name: "onboarding-location", settings: null, show: startOnboarding },
  {
    name: "onboarding-location-found",
    settings: null,
    show: locateInOnboarding,
  },
  {
    name: "onboarding-location-denied",
    settings: null,
    options: { location: "denied" },
    show: locateInOnboarding,
  },
  { name: "home-weather" },
  { name: "home-end", show: ({ scrollToEnd }) => scrollToEnd() },
  { name: "home-vma", scenario: "vma" },
  { name: "home-no-warnings", scenario: "no-warnings" },
  { name: "home-loading", network: "stalled" },
  { name: "home-relay-unreachable", network: "unreachable" },
  { name: "home-source-error", scenario: "outage" },
  { name: "home-offline", show: ({ goOffline }) => goOffline() },
  { name: "home-no-municipality", options: { location: "denied" } },
  {
    name: "home-location-off",
    settings: { fixedMunicipalityCode: "2281" },
    options: { location: "off" },
  },
  { name: "picker", show: openPicker },
  {
    name: "picker-no-match",
    async show(controls) {
      await openPicker(controls);
      await controls.page
        .getByPlaceholder(await controls.translate("common.picker.search"))
        .fill("Birsta");
    },
  },
  ...createListShots("feed", openFeed),
  {
    name: "feed-empty",
    scenario: "no-warnings",
    async show({ openTab, press }) {
      await openTab("Feed");
      await press("feed.filter.weather");
    },
  },
  {
    name: "feed-scope",
    async show({ page, openTab }) {
      await openTab("Feed");
      await page
        .getByRole("button", { name: "Västernorrland", exact: true })
        .click();
    },
  },
  ...createListShots("weather-list", openWeatherList),
  {
    name: "weather-list-empty",
    scenario: "no-warnings",
    show: openWeatherList,
  },
  {
    name: "detail-weather",
    show: ({ page }) => page.getByTestId("home-status").click(),
  },
  {
    name: "detail-vma",
    scenario: "vma",
    show: ({ press }) => press("home.vma.details"),
  },
  {
    name: "detail-vma-ended",
    show: (controls) => openFeedItem(controls, "warnings", "Timrå"),
  },
  {
    name: "detail-news",
    show: (controls) => openFeedItem(controls, "news", "Krisinformation"),
  },
  {
    name: "detail-missing",
    show: ({ page }) =>
      page.evaluate(() =>
        window.vardkase.services.linking.receiveUrl("vardkase://item/none"),
      ),
  },
];
