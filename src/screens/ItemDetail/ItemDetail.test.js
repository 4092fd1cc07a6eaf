import { screen, within } from "@testing-library/react-native";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import {
  createNewsItem,
  createVma,
  createWeatherWarning,
  getIsoTime,
} from "../../../dev/testing/fixtures";
import { pressControl, renderApp } from "../../../dev/testing/renderApp";
import { advanceTime } from "../../../dev/testing/startRuntime";

let services;

beforeEach(() => {
  services = createFakeServices();
});

const getDetail = () => within(screen.getByTestId("item-detail-screen"));

/** Starts the app from a deep link to `item`, which is the only item of the dataset `name`. */
async function openItem(name, item, settings) {
  services.relay.setItems(name, [item]);
  services.linking.initialUrl = `vardkase://item/${encodeURIComponent(item.incidentId ?? item.id)}`;
  await renderApp(services, settings);
}

test("shows the text, validity, area, source and times", async () => {
  await openItem("weather", createWeatherWarning({ updatedAt: getIsoTime() }));

  for (const text of [
    "Snöfall",
    /Upp till 30 cm snö\./,
    "I dag 13:32–20:32",
    "Medelpads kust",
    "Källa: SMHI",
    "Publicerat 13:32 · Uppdaterat 14:32",
  ]) {
    expect(getDetail().getByText(text)).toBeVisible();
  }
});

test("shows an item that has only the required fields", async () => {
  await openItem("vma", {
    id: "vma-1",
    source: "crisis",
    kind: "vma",
    title: "Test",
    level: "vma",
    areas: ["0180"],
    publishedAt: "2024-06-01T10:00:00Z",
  });

  expect(getDetail().getByText("Publicerat 1 juni 2024 12:00")).toBeVisible();
});

test("opens the source's page", async () => {
  await openItem("weather", createWeatherWarning());

  await pressControl("Öppna smhi.se", "link");

  expect(services.linking.openedUrls).toEqual([
    "https://www.smhi.se/varningar",
  ]);
});

test("offers no link that is not http(s)", async () => {
  const links = [
    { text: "Ring", url: "tel:112" },
    { text: "Skript", url: "javascript:alert(1)" },
  ];
  await openItem("news", createNewsItem({ links, sourceUrl: "intent://scan" }));

  expect(getDetail().queryAllByRole("link")).toEqual([]);
});

test("shares the text, source and full time", async () => {
  await openItem("vma", createVma({ body: "Gå inomhus.", sourceUrl: null }));

  await pressControl("Dela");

  expect(services.linking.sharedMessages).toEqual([
    "VMA · Sundsvall\n\nViktigt meddelande till allmänheten\n\nGå inomhus.\n\nKälla: Sveriges Radio · 2027-01-13 14:32",
  ]);
});

test("shows the authority's English text to an English user", async () => {
  const translations = {
    en: { title: "Public announcement", body: "Go indoors." },
  };
  await openItem("vma", createVma({ translations }), { language: "en" });

  expect(getDetail().getByText("Go indoors.")).toBeVisible();
});

test("tells an English user that a text exists only in Swedish", async () => {
  await openItem("news", createNewsItem(), { language: "en" });

  expect(getDetail().getByText(/in Swedish only/)).toBeVisible();
});

test("an open VMA that ends says so", async () => {
  await openItem("vma", createVma());

  services.relay.setItems("vma", [
    createVma({ id: "vma:cancel-1", level: "none", endedAt: getIsoTime() }),
  ]);
  await advanceTime(MINUTE_MS);

  expect(getDetail().getByText("Detta VMA gäller inte längre")).toBeVisible();
});

test("an open item that leaves the data keeps its text and says so", async () => {
  await openItem("news", createNewsItem());

  services.relay.setItems("news", []);
  await advanceTime(MINUTE_MS);

  expect(
    getDetail().getByText("Inte längre aktuellt hos källan"),
  ).toBeVisible();
  expect(getDetail().getByText("Koka dricksvattnet i Timrå")).toBeVisible();
});

test("a removed item keeps its latest wording", async () => {
  await openItem("news", createNewsItem());
  services.relay.setItems("news", [createNewsItem({ body: "Ny text." })]);
  await advanceTime(MINUTE_MS);

  services.relay.setItems("news", []);
  await advanceTime(MINUTE_MS);

  expect(getDetail().getByText("Ny text.")).toBeVisible();
});

test("a linked item is not reported as gone while a dataset loads", async () => {
  services.fetch = (url, options) =>
    url.endsWith("/traffic")
      ? new Promise(() => {})
      : services.relay.fetch(url, options);
  services.linking.initialUrl = "vardkase://item/traffic:1";

  await renderApp(services);

  expect(getDetail().getByRole("progressbar")).toBeVisible();
  expect(getDetail().queryByText("Meddelandet finns inte kvar")).toBeNull();
});

test("a link to an unknown item says that it is gone", async () => {
  services.linking.initialUrl = "vardkase://item/unknown";
  await renderApp(services);

  expect(getDetail().getByText("Meddelandet finns inte kvar")).toBeVisible();
});
