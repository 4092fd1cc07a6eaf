import { fireEvent, screen, within } from "@testing-library/react-native";
import { HOUR_MS } from "@vardkase/domain/time.js";
import { Platform } from "react-native";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { getAllInListOrder } from "../../../dev/testing/getAllInListOrder";
import {
  getTab,
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";
import { replaceSecondHalf } from "../../../dev/testing/replaceSecondHalf";
import { createShelterPayload } from "../../../dev/testing/shelterFixtures";
import { advanceTime, runAction } from "../../../dev/testing/startRuntime";

const SHELTERS = [
  { address: "Storgatan 24" },
  { address: "Kyrkogatan 9", lat: 62.3927, lon: 17.3069, capacity: 85 },
  { address: "Esplanaden 4", lat: 62.3873, lon: 17.3069, isRestricted: true },
  {
    address: "Sveavägen 10",
    municipalityCode: "0180",
    lat: 59.335,
    lon: 18.063,
  },
  {
    address: "",
    id: "123456-7",
    municipalityCode: "0180",
    lat: 59.336,
    lon: 18.06,
  },
  {
    address: "Skolgatan 3",
    municipalityCode: "2421",
    lat: 65.096,
    lon: 17.115,
  },
];
const DIRECTIONS_URLS = {
  ios: "https://maps.apple.com/?daddr=62.3917,17.3088",
  android: "geo:62.3917,17.3088?q=62.3917,17.3088",
};

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setPayload("shelters", createShelterPayload(SHELTERS));
});

const getNearestCard = () => screen.getByTestId("shelter-nearest-card");
const moveTo = (position) =>
  runAction(() => services.location.moveTo(position));
const getFixedCode = ({ stores }) =>
  stores.settings.getState().fixedMunicipalityCode;

async function openShelters(settings) {
  const runtime = await renderApp(services, settings);
  await openTab("Skyddsrum");
  return runtime;
}

function openWithoutLocation(fixedMunicipalityCode = null) {
  services.location.condition = "denied";
  return openShelters({ fixedMunicipalityCode });
}

async function pickStockholm(buttonName) {
  await pressControl(buttonName);
  fireEvent.changeText(screen.getByPlaceholderText("Sök kommun"), "stockholm");
  await pressControl(/^Stockholm/, "radio");
}

async function searchFor(query) {
  await pressControl("Sök skyddsrum");
  fireEvent.changeText(screen.getByPlaceholderText("Gata eller adress"), query);
  await advanceTime();
}

function expectRows(patterns) {
  const rows = getAllInListOrder("shelter-row");
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
}

describe("with a position", () => {
  test("acceptance check 4: the first entry is the nearest, and Directions opens the maps app", async () => {
    await openShelters();

    await pressControl("Vägbeskrivning");

    expect(getNearestCard()).toHaveTextContent(
      /140 m.*åt nordost.*Storgatan 24.*120 platser/,
    );
    expectRows([
      /^210 mKyrkogatan 9/,
      /^390 mEsplanaden 4/,
      /^301 km/,
      /^342 km/,
      /^342 km/,
    ]);
    expect(services.linking.openedUrls).toEqual([DIRECTIONS_URLS[Platform.OS]]);
  });

  test("a row's button gives directions to that shelter", async () => {
    await openShelters();

    await pressControl("Vägbeskrivning till Kyrkogatan 9");

    expect(services.linking.openedUrls).toEqual([
      expect.stringContaining("62.3927,17.3069"),
    ]);
  });

  test("the list follows the position, and labels a restricted nearest shelter", async () => {
    await openShelters();

    await moveTo({ lat: 62.387, lon: 17.3069 });

    expect(getNearestCard()).toHaveTextContent(
      /Esplanaden 4.*Tillfällig begränsning/,
    );
  });

  test("an old position is named with its time", async () => {
    await renderApp(services);
    jest.setSystemTime(Date.now() + HOUR_MS);
    services.location.condition = "slow";

    await openShelters();

    expect(screen.getByText("Din plats är från 14:32")).toBeVisible();
  });

  test("an approximate position is named, and gives no compass direction", async () => {
    await openShelters();

    await moveTo({ ...services.location.position, accuracy: 2000 });

    expect(screen.getByText(/kan slå fel på 2,0 km/)).toBeVisible();
    expect(getNearestCard()).not.toHaveTextContent(/åt nordost/);
  });

  test("a nearest shelter far away comes with advice on other protection", async () => {
    await openShelters();

    await moveTo({ lat: 65.82, lon: 15.09 });

    expect(getNearestCard()).toHaveTextContent(/123 km.*Skolgatan 3/);
    expect(screen.getByText(/i en källare eller en tunnel/)).toBeVisible();
  });

  test("a row's sheet leads to the map", async () => {
    await openShelters();
    await pressControl(/^Kyrkogatan 9/);

    fireEvent.press(
      within(screen.getByTestId("shelter-sheet")).getByRole("button", {
        name: "Karta",
      }),
    );
    await advanceTime(1000);

    expect(getTab("Karta")).toBeSelected();
  });

  test("the search gives distances", async () => {
    await openShelters();

    await searchFor("KYRKOG");

    expect(screen.getByText("I Sundsvall")).toBeVisible();
    expectRows([/^210 mKyrkogatan 9/]);
  });
});

describe("without a position", () => {
  test("acceptance check 3: a picked municipality's shelters are listed without distances", async () => {
    await openWithoutLocation();

    await pickStockholm("Välj kommun");

    expect(screen.getByText("2 skyddsrum i Stockholm")).toBeVisible();
    expectRows([/^Sveavägen 10120 platser/, /^Adress saknas \(nr 123456-7\)/]);
    expect(screen.queryByText(/\d\sk?m$/)).toBeNull();
  });

  test("looking at another municipality leaves the warnings on the user's own", async () => {
    const runtime = await openWithoutLocation("2281");

    await pickStockholm("Sundsvall");

    expect(getFixedCode(runtime)).toBe("2281");
  });

  test("a municipality without shelters leads to the nearest one that has some", async () => {
    await openWithoutLocation("2462");
    expect(
      screen.getByText("Det finns inga skyddsrum i Vilhelmina"),
    ).toBeVisible();

    await pressControl("Visa skyddsrum i Storuman");

    expectRows([/^Skolgatan 3/]);
  });

  test("allowing location changes the list to the nearest shelters", async () => {
    await openWithoutLocation("0180");
    services.location.condition = "granted";

    await pressControl("Min plats");

    expect(getNearestCard()).toHaveTextContent(/Storgatan 24/);
  });

  test("a refused location request leads to the phone's settings", async () => {
    await openWithoutLocation("0180");
    await pressControl("Min plats");

    await pressControl("Öppna telefonens inställningar");

    expect(services.linking.openSettingsCount).toBe(1);
  });

  test("the search works on the device", async () => {
    await openWithoutLocation("2281");
    const requestCount = services.relay.requests.length;

    await searchFor("sveavagen");

    expectRows([/^Sveavägen 10120 platser · Stockholm/]);
    expect(services.relay.requests).toHaveLength(requestCount);
  });
});

describe("the register", () => {
  test("the tab works in airplane mode from a cold start", async () => {
    await renderApp(services);
    services.connectivity.isOnline = false;

    await openShelters();

    expect(getNearestCard()).toHaveTextContent(/Storgatan 24/);
  });

  test("offline before the first download, the tab says so and how to recognise a shelter", async () => {
    services.connectivity.isOnline = false;

    await openShelters();

    expect(screen.getByText("Du är offline")).toBeVisible();
    expect(screen.getByText("Leta efter skylten")).toBeVisible();
  });

  test("the first download shows its progress", async () => {
    replaceSecondHalf(services, "shelters", () => new Promise(() => {}));

    await openShelters();

    expect(screen.getByTestId("shelter-download-card")).toHaveTextContent(
      /50 %/,
    );
  });

  test("a register that could not be saved is shown with a notice", async () => {
    services.disk.isFull = true;

    await openShelters();

    expect(getNearestCard()).toBeVisible();
    expect(screen.getByText("Listan kunde inte sparas")).toBeVisible();
  });
});
