import { screen, within } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import {
  createNewsItem,
  createVma,
  createWeatherWarning,
} from "../../../dev/testing/fixtures";
import { getAllInListOrder } from "../../../dev/testing/getAllInListOrder";
import {
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";
import { advanceTime } from "../../../dev/testing/startRuntime";

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setItems("news", [createNewsItem()]);
});

async function openFeed() {
  await renderApp(services);
  await openTab("Flöde");
}

async function restartOfflineAfter(durationMs) {
  await renderApp(services);
  services.connectivity.isOnline = false;
  jest.setSystemTime(Date.now() + durationMs);
  await openFeed();
}

test("acceptance check 2: a new public warning tops the open Feed within 60 s, without push", async () => {
  await openFeed();

  services.relay.setItems("vma", [createVma()]);
  await advanceTime(MINUTE_MS);

  const firstCard = within(getAllInListOrder("item-card")[0]);
  expect(
    firstCard.getByText("Viktigt meddelande till allmänheten"),
  ).toBeVisible();
  expect(firstCard.getByText("VMA")).toBeVisible();
});

test("acceptance check 7: in airplane mode the Feed shows cached items with the offline bar and time", async () => {
  await restartOfflineAfter(2 * HOUR_MS);

  expect(screen.getByText("Koka dricksvattnet i Timrå")).toBeVisible();
  expect(screen.getByText("Offline – visar data från 14:32")).toBeVisible();
  expect(screen.queryByText("Kan vara inaktuellt")).toBeNull();
});

test("items fetched over 24 h ago are marked stale", async () => {
  await restartOfflineAfter(DAY_MS + MINUTE_MS);

  expect(screen.getByText("Kan vara inaktuellt")).toBeVisible();
});

test("a failing source is named and the others still show", async () => {
  services.relay.setUnavailable("weather", "error");
  await openFeed();

  expect(
    screen.getByText("SMHI: Källan svarar inte, försöker igen"),
  ).toBeVisible();
  expect(screen.getByText("Koka dricksvattnet i Timrå")).toBeVisible();
});

test("the warnings filter says that there are none when the data is fresh", async () => {
  await openFeed();
  await pressControl("Varningar");

  expect(
    screen.getByText("Inga aktiva varningar i Västernorrlands län"),
  ).toBeVisible();
});

test("the warnings filter does not claim that there are none from an old cache", async () => {
  await restartOfflineAfter(HOUR_MS);
  await pressControl("Varningar");

  expect(screen.queryByText(/Inga aktiva varningar/)).toBeNull();
  expect(
    screen.getByText(/Appen vet inte om det finns varningar/),
  ).toBeVisible();
});

test("the scope control adds weather from other counties", async () => {
  services.relay.setItems("weather", [
    createWeatherWarning({ areas: ["1280"] }),
  ]);
  await openFeed();
  expect(screen.queryByText("Snöfall")).toBeNull();

  await pressControl("Västernorrland");
  await pressControl("Hela Sverige", "radio");

  expect(screen.getByText("Snöfall")).toBeVisible();
});
