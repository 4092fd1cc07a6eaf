import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS } from "@vardkase/domain/time.js";
import { I18nextProvider } from "react-i18next";
import { RuntimeContext } from "~/hooks/useRuntime";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { RELAY_URL } from "../../../dev/services/fixtureRelay";
import {
  createBurnBan,
  createBurnBanChange,
  createFireRisk,
  createFireRiskPayload,
  OUT_OF_SEASON_INDEXES,
} from "../../../dev/testing/fireRiskFixtures";
import { getIsoTime, SUNDSVALL } from "../../../dev/testing/fixtures";
import { advanceTime, startRuntime } from "../../../dev/testing/startRuntime";
import FireRiskSheet from ".";

const ENTRY_URL = `${RELAY_URL}/v1/datasets/fire-risk/${SUNDSVALL}`;
const NO_BAN = "Inget eldningsförbud registrerat";
const UNKNOWN_BAN = "Okänt om det råder eldningsförbud";

let services;

beforeEach(() => {
  jest.setSystemTime(Date.parse("2027-07-10T12:32:00Z"));
  services = createFakeServices();
});

function servePayload(fields) {
  services.relay.setPayload("fire-risk", createFireRiskPayload(fields));
}

async function openSheet({ municipalityCode = SUNDSVALL, settings } = {}) {
  const runtime = await startRuntime(services, settings);
  await runtime.datasets.restoreAll();
  render(
    <RuntimeContext.Provider value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <NavigationContainer>
          <FireRiskSheet municipalityCode={municipalityCode} />
        </NavigationContainer>
      </I18nextProvider>
    </RuntimeContext.Provider>,
  );
  await advanceTime();
}

async function openSheetOfflineAfter(durationMs) {
  await startRuntime(services);
  services.connectivity.isOnline = false;
  jest.setSystemTime(Date.now() + durationMs);
  await openSheet();
}

function getRowLabels() {
  return screen
    .getAllByTestId("fire-risk-day")
    .map((row) => row.props["aria-label"]);
}

function getEntryRequests() {
  return services.relay.requests.filter(({ url }) => url === ENTRY_URL);
}

test("shows six dated rows with level and label, and 6 as 5E", async () => {
  servePayload();
  await openSheet();

  expect(getRowLabels()).toEqual([
    "I dag 10 juli, nivå 5, Mycket stor risk",
    "Sön 11 juli, nivå 5E, Extremt stor risk",
    "Mån 12 juli, nivå 4, Stor risk",
    "Tis 13 juli, nivå 3, Måttlig risk",
    "Ons 14 juli, nivå 2, Liten risk",
    "Tors 15 juli, nivå 1, Mycket liten risk",
  ]);
  expect(screen.getByText("5E")).toBeVisible();
});

test("does not send the code when the dataset has the municipality", async () => {
  servePayload({ burnBan: "unknown" });
  await openSheet();

  expect(getEntryRequests()).toEqual([]);
});

test("shows a ban in the authority's words and opens its link", async () => {
  servePayload(createBurnBan({ statusText: "Skärpt eldningsförbud" }));
  await openSheet();
  fireEvent.press(screen.getByRole("link", { name: "lansstyrelsen.se" }));

  expect(screen.getByText("Skärpt eldningsförbud")).toBeVisible();
  expect(screen.getByText(/Västernorrlands län, från 7 juli/)).toBeVisible();
  expect(screen.getByText(/förbjudet att elda i skog/)).toBeVisible();
  expect(services.linking.openedUrls).toEqual([
    "https://www.lansstyrelsen.se/vasternorrland",
  ]);
});

test("in English, names the ban and keeps the authority's Swedish status", async () => {
  servePayload(createBurnBan({ statusText: "Skärpt eldningsförbud" }));
  await openSheet({ settings: { language: "en" } });

  expect(screen.getByText("Burning ban")).toBeVisible();
  expect(screen.getByText("Skärpt eldningsförbud")).toBeVisible();
});

test("out of season, six dates read no forecast and the ban still shows", async () => {
  servePayload({ indexes: OUT_OF_SEASON_INDEXES, ...createBurnBan() });
  await openSheet();

  expect(screen.getAllByText("Ingen prognos")).toHaveLength(6);
  expect(screen.getByText(/bara under brandsäsongen/)).toBeVisible();
  expect(screen.getByText("Eldningsförbud")).toBeVisible();
});

test("an unknown ban does not read as no ban", async () => {
  servePayload({ burnBan: "unknown" });
  await openSheet();

  expect(screen.getByText(UNKNOWN_BAN)).toBeVisible();
  expect(screen.queryByText(NO_BAN)).toBeNull();
});

test("says so for a point at sea or abroad", async () => {
  await openSheet({ municipalityCode: null });

  expect(screen.getByText("Till havs eller utomlands")).toBeVisible();
  expect(screen.queryByTestId("fire-risk-ban")).toBeNull();
});

test("an unchanged status is as recent as the relay's last poll", async () => {
  servePayload({ fetchedAt: getIsoTime(-30) });
  await openSheet();

  expect(screen.getByText(NO_BAN)).toBeVisible();
  expect(screen.getByText(/MCF, i dag 14:32/)).toBeVisible();
});

test("keeps the forecast and says so while a source fails", async () => {
  servePayload();
  services.relay.failSource("fire-risk");
  await openSheet();

  expect(screen.getByText("Källan svarar inte, försöker igen")).toBeVisible();
  expect(getRowLabels()).toHaveLength(6);
});

test("offline, marks a status from hours ago with its time", async () => {
  servePayload();
  await openSheetOfflineAfter(4 * HOUR_MS);

  expect(screen.getByText("Offline – visar data från 14:32")).toBeVisible();
  expect(
    screen.getByText("Uppgiften är från i dag 14:32 och kan ha ändrats."),
  ).toBeVisible();
});

test("a cache from two days ago starts at today and no longer claims no ban", async () => {
  servePayload();
  await openSheetOfflineAfter(2 * DAY_MS);

  expect(getRowLabels()[0]).toBe("I dag 12 juli, nivå 4, Stor risk");
  expect(screen.getAllByText("Ingen prognos")).toHaveLength(2);
  expect(screen.getByText(UNKNOWN_BAN)).toBeVisible();
});

test("a forecast that has run out is not called out of season", async () => {
  servePayload();
  await openSheetOfflineAfter(7 * DAY_MS);

  expect(
    screen.getByText(/inte att hämta någon aktuell prognos/),
  ).toBeVisible();
});

/** Delivers a snapshot of `createItems()` two days after the last download, and then goes offline. */
async function receiveSnapshotLater(createItems) {
  const runtime = await startRuntime(services);
  services.connectivity.isOnline = false;
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  servePayload({ items: createItems() });
  await runtime.datasets.applySnapshot(services.relay.getSnapshot("burnBan"));
}

test("a push snapshot does not make an old status look current", async () => {
  servePayload();
  await receiveSnapshotLater(() => []);
  await openSheet();

  expect(screen.getByText(UNKNOWN_BAN)).toBeVisible();
});

test("shows a pushed ban when the dataset has never been downloaded", async () => {
  await receiveSnapshotLater(() => [createBurnBanChange()]);
  await openSheet();

  expect(screen.getByText("Eldningsförbud")).toBeVisible();
  expect(screen.getByText("Du är offline")).toBeVisible();
});

test("asks by code when the dataset lacks the municipality", async () => {
  services.relay.setPayload("fire-risk", { municipalities: {}, items: [] });
  services.relay.jsonByUrl[ENTRY_URL] = createFireRisk();
  await openSheet();

  expect(getRowLabels()).toHaveLength(6);
  expect(getEntryRequests()).toHaveLength(1);
});

test("asks by code when the dataset has the ban but lacks the forecast", async () => {
  servePayload({
    indexes: OUT_OF_SEASON_INDEXES,
    forecastIssuedAt: null,
    isPartial: true,
  });
  services.relay.jsonByUrl[ENTRY_URL] = createFireRisk();
  await openSheet();

  expect(screen.getByText("Mycket stor risk")).toBeVisible();
});

test("is loading, and sends no code, while the dataset is on its way", async () => {
  services.relay.fault = "stalled";
  await openSheet();

  expect(screen.getByRole("progressbar")).toBeVisible();
  expect(getEntryRequests()).toEqual([]);
});

test("after a failure, the ban is unknown and a retry loads the forecast", async () => {
  await openSheet();
  expect(screen.getByText(UNKNOWN_BAN)).toBeVisible();

  services.relay.jsonByUrl[ENTRY_URL] = createFireRisk();
  fireEvent.press(screen.getByRole("button", { name: "Försök igen" }));
  await advanceTime();

  expect(getRowLabels()).toHaveLength(6);
});

test("credits the county boards, not SMHI, for the ban status", async () => {
  servePayload();
  await openSheet();

  expect(
    screen.getByText("Länsstyrelserna via MCF, i dag 14:32"),
  ).toBeVisible();
});
