import { screen, within } from "@testing-library/react-native";
import { DAY_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import {
  createBurnBan,
  createFireRiskPayload,
  OUT_OF_SEASON_INDEXES,
} from "../../../dev/testing/fireRiskFixtures";
import { tapMap } from "../../../dev/testing/mapControls";
import { INLAND_POINT, SEA_POINT } from "../../../dev/testing/mapFixtures";
import { openMap, openViewList } from "../../../dev/testing/openMap";
import { pressControl } from "../../../dev/testing/renderApp";

const FORECAST_DATES = [
  "13 jan",
  "14 jan",
  "15 jan",
  "16 jan",
  "17 jan",
  "18 jan",
];

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setPayload("fire-risk", createFireRiskPayload());
});

async function tapFireRiskLayer(point) {
  await openMap(services);
  await pressControl("Brandrisk");
  await tapMap(point);
  return within(screen.getByTestId("fire-risk-sheet"));
}

function expectForecastRows(sheet, expectedTexts) {
  const rows = sheet.getAllByTestId("fire-risk-day");
  expect(rows).toHaveLength(6);
  rows.forEach((row, index) =>
    expect(row).toHaveAccessibleName(
      new RegExp(`${FORECAST_DATES[index]}.*${expectedTexts[index]}`),
    ),
  );
}

test("acceptance check 8: in season, a tap shows six dated rows and the burning ban", async () => {
  services.relay.setPayload(
    "fire-risk",
    createFireRiskPayload(createBurnBan()),
  );

  const sheet = await tapFireRiskLayer(INLAND_POINT);

  expect(sheet.getByRole("header", { name: "Sundsvall" })).toBeVisible();
  expectForecastRows(
    sheet,
    ["5", "5E", "4", "3", "2", "1"].map((level) => `nivå ${level},`),
  );
  expect(sheet.getByText("Eldningsförbud")).toBeVisible();
});

test("acceptance check 8: out of season, a tap shows six dated rows without a forecast and the ban status", async () => {
  services.relay.setPayload(
    "fire-risk",
    createFireRiskPayload({ indexes: OUT_OF_SEASON_INDEXES }),
  );

  const sheet = await tapFireRiskLayer(INLAND_POINT);

  expectForecastRows(sheet, Array(6).fill("Ingen prognos"));
  expect(sheet.getByText("Inget eldningsförbud registrerat")).toBeVisible();
});

test("a tap at sea says so", async () => {
  const sheet = await tapFireRiskLayer(SEA_POINT);

  expect(sheet.getByText("Till havs eller utomlands")).toBeVisible();
});

test("the list leads to a municipality's forecast without a tap on the map", async () => {
  await openMap(services);
  await pressControl("Brandrisk");
  await openViewList();

  await pressControl(/^Timrå/);

  expect(screen.getAllByTestId("fire-risk-day")).toHaveLength(6);
});

test("without fire risk data the map does not say that there is no forecast", async () => {
  services.relay.setUnavailable("fire-risk", "error");
  await openMap(services);

  await pressControl("Brandrisk");

  expect(screen.queryByText(/Ingen brandriskprognos/)).toBeNull();
  expect(screen.getByText(/Källan svarar inte/)).toBeVisible();
});

test("with a forecast that ends before today the map does not say that there is none", async () => {
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await openMap(services);

  await pressControl("Brandrisk");

  expect(screen.queryByText(/Ingen brandriskprognos/)).toBeNull();
});
