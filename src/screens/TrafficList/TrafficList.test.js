import { screen, within } from "@testing-library/react-native";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { getIsoTime } from "../../../dev/testing/fixtures";
import { getAllInListOrder } from "../../../dev/testing/getAllInListOrder";
import { pressControl, renderApp } from "../../../dev/testing/renderApp";
import {
  createPoliceItem,
  createTrafficItem,
} from "../../../dev/testing/trafficFixtures";

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setItems("traffic", [
    createTrafficItem({ distanceKm: 40, publishedAt: getIsoTime(-0.5) }),
    createTrafficItem({ distanceKm: 1, validFrom: getIsoTime(1) }),
    createTrafficItem({
      distanceKm: 12,
      kind: "accident",
      title: "Olycka",
      roadNumber: "E4",
      isRoadClosed: true,
      severityText: "Stor påverkan",
    }),
    createTrafficItem({ distanceKm: 3 }),
    createTrafficItem({ distanceKm: 2, validTo: getIsoTime(-0.5) }),
  ]);
});

const getTile = () => within(screen.getByTestId("home-traffic-tile"));

async function openList(settings) {
  await renderApp(services, settings);
  await pressControl(/Trafik/);
}

/** Returns the `distanceKm` of each listed fixture, from top to bottom. */
function getListedDistances() {
  return getAllInListOrder("traffic-card").map((card) =>
    Number(
      within(card)
        .getByText(/^Kilometer/)
        .props.children.split(" ")[1],
    ),
  );
}

test("Home counts current disruptions within the radius, without planned or expired work", async () => {
  await renderApp(services);

  expect(getTile().getByText("2")).toBeVisible();
  expect(getTile().getByText("1 olycka inom 25 km")).toBeVisible();
});

test("the list is nearest first, with planned work labelled at the end", async () => {
  await openList();

  expect(getListedDistances()).toEqual([3, 12, 1]);
  expect(
    within(getAllInListOrder("traffic-card")[2]).getByText("Planerat"),
  ).toBeVisible();
});

test("a row shows kind, road number, location, validity and distance", async () => {
  await openList();

  const card = within(getAllInListOrder("traffic-card")[1]);
  for (const text of [
    "Olycka",
    "E4",
    "Kilometer 12",
    "I dag 13:32–16:32",
    "12 km",
  ]) {
    expect(card.getByText(text)).toBeVisible();
  }
});

test("the radius is remembered after a restart", async () => {
  await openList();
  await pressControl("Inom 25 km");
  await pressControl("Inom 50 km", "radio");
  await openList();

  expect(getListedDistances()).toEqual([3, 12, 40, 1]);
});

test("the closure filter leaves out roadworks and keeps an accident that closes the road", async () => {
  await openList();
  await pressControl("Avstängt (1)");

  expect(getListedDistances()).toEqual([12]);
});

test("distance is from the centre of a fixed municipality elsewhere", async () => {
  await openList({ municipalityMode: "fixed", fixedMunicipalityCode: "2262" });

  expect(screen.getByText(/från centrum i Timrå/)).toBeVisible();
  expect(getListedDistances()).toEqual([12, 3, 1]);
});

test("without a municipality the whole country is listed, newest first and without distances", async () => {
  services.location.condition = "denied";
  await openList();

  expect(getListedDistances()).toEqual([40, 12, 3, 1]);
  expect(screen.queryByText(/^\d+ km$/)).toBeNull();
});

test("the empty state offers the next radius", async () => {
  services.relay.setItems("traffic", [createTrafficItem({ distanceKm: 40 })]);
  await openList();
  expect(
    screen.getByText("Inga rapporterade störningar inom 25 km"),
  ).toBeVisible();

  await pressControl("Visa inom 50 km");

  expect(getListedDistances()).toEqual([40]);
});

test("Item detail shows the severity and the distance", async () => {
  await openList();
  await pressControl(/Kilometer 12/);

  expect(screen.getByText("Stor påverkan")).toBeVisible();
  expect(screen.getByText("12 km från din plats")).toBeVisible();
});

test("offline, the cached rows show under the offline bar", async () => {
  await renderApp(services);
  services.connectivity.isOnline = false;
  jest.setSystemTime(Date.now() + HOUR_MS / 2);
  await openList();

  expect(screen.getByText("Offline – visar data från 14:32")).toBeVisible();
  expect(getListedDistances()).toEqual([3, 12, 1]);
});

test.each([
  ["error", "Källan svarar inte, försöker igen"],
  ["notConfigured", "Uppgifterna är inte tillgängliga"],
])(
  "with traffic in the state %s, Home and the list say so and police still shows",
  async (status, message) => {
    services.relay.setUnavailable("traffic", status);
    services.relay.setItems("police", [createPoliceItem()]);
    await renderApp(services);
    expect(getTile().getByText(message)).toBeVisible();
    expect(getTile().queryByText("0")).toBeNull();
    expect(screen.getByText("Brand")).toBeVisible();

    await pressControl(/Trafik/);

    expect(screen.getByRole("header", { name: message })).toBeVisible();
  },
);
