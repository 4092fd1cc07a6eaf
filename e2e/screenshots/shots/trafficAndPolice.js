import { createListShots } from "../createListShots.js";

// Visby: the stub has neither traffic nor police events on Gotland.
const GOTLAND = { position: "57.64,18.30" };
const FIXED_MUNICIPALITY = {
  municipalityMode: "fixed",
  fixedMunicipalityCode: "2280",
};

const openTrafficList = ({ page }) =>
  page.getByTestId("home-traffic-tile").click();
const openPoliceList = ({ page }) =>
  page.getByTestId("home-police-link").click();

/** Returns a `show` function that runs `steps` in order. */
function createSequence(...steps) {
  return async (controls) => {
    for (const step of steps) await step(controls);
  };
}

const scrollDown = ({ scrollToEnd }) => scrollToEnd();
const openFirstCard =
  (testId) =>
  ({ page }) =>
    page.getByTestId(testId).first().click();
const openDropdown =
  (name) =>
  ({ page }) =>
    page.getByTestId("screen-header").getByRole("button", { name }).click();

async function openAccident({ page, press }) {
  await page.getByTestId("traffic-list-screen").waitFor();
  await press("traffic.filter.accident");
  await page.getByTestId("traffic-card").first().click();
}

export const shots = [
  ...createListShots("traffic-list", openTrafficList),
  {
    name: "traffic-list-end",
    show: createSequence(openTrafficList, scrollDown),
  },
  {
    name: "traffic-list-radius",
    show: createSequence(openTrafficList, openDropdown("25 km")),
  },
  { name: "traffic-list-empty", options: GOTLAND, show: openTrafficList },
  {
    name: "traffic-list-from-center",
    settings: FIXED_MUNICIPALITY,
    show: openTrafficList,
  },
  {
    name: "traffic-list-no-municipality",
    options: { location: "denied" },
    show: openTrafficList,
  },
  {
    name: "detail-traffic",
    show: createSequence(openTrafficList, openAccident),
  },
  ...createListShots("police-list", openPoliceList),
  {
    name: "police-list-region",
    show: createSequence(openPoliceList, openDropdown("Västernorrland")),
  },
  { name: "police-list-empty", options: GOTLAND, show: openPoliceList },
  {
    name: "detail-police",
    show: createSequence(openPoliceList, openFirstCard("police-card")),
  },
  { name: "home-no-traffic-or-police", options: GOTLAND },
];
