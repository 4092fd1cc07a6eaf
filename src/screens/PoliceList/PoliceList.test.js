import { screen, within } from "@testing-library/react-native";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { getAllInListOrder } from "../../../dev/testing/getAllInListOrder";
import { pressControl, renderApp } from "../../../dev/testing/renderApp";
import {
  createPoliceItem,
  createTrafficItem,
} from "../../../dev/testing/trafficFixtures";

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setItems("police", [
    createPoliceItem({ eventType: "Stöld", hoursAgo: 24 }),
    createPoliceItem({ eventType: "Sammanfattning natt", hoursAgo: 0.5 }),
    createPoliceItem({
      eventType: "Brand",
      hoursAgo: 2,
      body: "Det brinner i ett förråd.",
    }),
    createPoliceItem({ eventType: "Rån", areas: ["1280"], areaLabel: "Malmö" }),
  ]);
});

async function openList() {
  await renderApp(services);
  await pressControl(/Polisen i/);
}

async function selectRegion(name) {
  await pressControl("Västernorrland");
  await pressControl(name, "radio");
}

const getFirstText = (row) => within(row).getAllByText(/./)[0].props.children;
const getListedTypes = () => getAllInListOrder("police-card").map(getFirstText);

test("acceptance check 9: after selecting another region, only its events are shown", async () => {
  await openList();
  await selectRegion("Skåne");

  expect(getListedTypes()).toEqual(["Rån"]);
});

test("the list starts on the active municipality's county, newest first and by day", async () => {
  await openList();

  expect(getListedTypes()).toEqual(["Sammanfattning natt", "Brand", "Stöld"]);
  expect(screen.getByRole("header", { name: "I dag" })).toBeVisible();
  expect(screen.getByRole("header", { name: "I går" })).toBeVisible();
});

test("a row shows type, time, location and summary, and the location is labelled approximate", async () => {
  await openList();

  expect(getAllInListOrder("police-card")[1]).toHaveTextContent(
    "Brand12:32TimråDet brinner i ett förråd.",
  );
  expect(screen.getByText(/Platsen är ungefärlig/)).toBeVisible();
});

test("the picker has 21 counties and the whole country", async () => {
  await openList();
  await pressControl("Västernorrland");

  expect(screen.getAllByRole("radio")).toHaveLength(22);
});

test("a county without events has an empty state that leads to the whole country", async () => {
  await openList();
  await selectRegion("Gotland");
  expect(screen.getByText("Inga polishändelser i Gotlands län")).toBeVisible();

  await pressControl("Visa hela Sverige");

  expect(getListedTypes()).toHaveLength(4);
});

test("Home prefers the county's events to a newer night summary", async () => {
  await renderApp(services);

  expect(screen.getAllByTestId("home-police-event").map(getFirstText)).toEqual([
    "Brand",
    "Stöld",
  ]);
});

test("when Polisen fails, its card says so and keeps its events, and traffic still shows", async () => {
  services.relay.failSource("police");
  services.relay.setItems("traffic", [createTrafficItem()]);
  await renderApp(services);

  expect(screen.getByTestId("home-police-card")).toHaveTextContent(
    /Källan svarar inte, försöker igen.*Brand/,
  );
  expect(screen.getByText("Störning inom 25 km")).toBeVisible();
});

test.each([
  [
    "loading",
    () => (services.relay.fault = "stalled"),
    "progressbar",
    "Hämtar …",
  ],
  [
    "offline",
    () => (services.connectivity.isOnline = false),
    "header",
    "Du är offline",
  ],
])(
  "without data, the list shows its %s state and not the empty one",
  async (state, arrange, role, name) => {
    arrange();
    await openList();

    expect(screen.getByRole(role, { name })).toBeVisible();
    expect(screen.queryByText(/Inga polishändelser/)).toBeNull();
  },
);
