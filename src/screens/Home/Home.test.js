import { screen, within } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import {
  createVma,
  createWeatherWarning,
  getIsoTime,
} from "../../../dev/testing/fixtures";
import {
  getTab,
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";
import { advanceTime, runAction } from "../../../dev/testing/startRuntime";

let services;

beforeEach(() => {
  services = createFakeServices();
});

const getStatus = () => within(screen.getByTestId("home-status"));
const getStatusTitle = () => getStatus().getByRole("header");

describe("status", () => {
  test("says no warnings, with the time, when the data is fresh", async () => {
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Inga varningar");
    expect(getStatus().getByText("Uppdaterat 14:32")).toBeVisible();
  });

  test("names the highest weather warning", async () => {
    services.relay.setItems("weather", [
      createWeatherWarning({ level: "yellow", incidentId: "smhi:2:2" }),
      createWeatherWarning({ level: "red" }),
    ]);
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Röd varning");
    expect(screen.getByTestId("home-weather-tile")).toHaveTextContent(
      /2Vädervarningar.*Röd varning.*Gul varning/,
    );
  });

  test("counts an upcoming warning, with its start time", async () => {
    services.relay.setItems("weather", [
      createWeatherWarning({ validFrom: getIsoTime(20), validTo: null }),
    ]);
    await renderApp(services);

    expect(getStatus().getByText("Snöfall från i morgon 10:32")).toBeVisible();
  });

  test("drops a warning when it expires, without new data", async () => {
    services.relay.setItems("weather", [
      createWeatherWarning({ validTo: getIsoTime(1 / 60) }),
    ]);
    await renderApp(services);

    await advanceTime(MINUTE_MS + 5 * SECOND_MS);

    expect(getStatusTitle()).toHaveTextContent("Inga varningar");
  });

  test("is unknown without a municipality", async () => {
    services.location.condition = "denied";
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
  });

  test("is unknown when the relay has not read the VMA source for 3 minutes", async () => {
    services.relay.failSource("vma", Date.now() - 3 * MINUTE_MS);
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
    expect(
      screen.getByText("Sveriges Radio: Källan svarar inte, försöker igen"),
    ).toBeVisible();
  });

  test("is loading, not no warnings, on return after hours in the background", async () => {
    await renderApp(services);
    await runAction(() => services.appState.setForeground(false));
    jest.setSystemTime(Date.now() + 5 * HOUR_MS);
    services.relay.fault = "stalled";

    await runAction(() => services.appState.setForeground(true));

    expect(getStatusTitle()).toHaveTextContent("Hämtar läget …");
  });
});

describe("VMA banner", () => {
  test("appears on a push, without waiting for a poll", async () => {
    await renderApp(services);
    services.relay.setItems("vma", [createVma()]);

    await runAction(() =>
      services.push.emit(services.relay.getSnapshot("vma")),
    );

    expect(screen.getByTestId("home-vma-banner")).toHaveTextContent(
      /Gå inomhus och stäng dörrar/,
    );
  });

  test("shows a nationwide VMA without a municipality", async () => {
    services.location.condition = "denied";
    services.relay.setItems("vma", [
      createVma({ areas: [], isNationwide: true }),
    ]);
    await renderApp(services);

    expect(screen.getByTestId("home-vma-banner")).toHaveTextContent(
      /Hela Sverige/,
    );
  });

  test("does not show a VMA for another municipality", async () => {
    services.relay.setItems("vma", [createVma({ areas: ["0180"] })]);
    await renderApp(services);

    expect(screen.queryByTestId("home-vma-banner")).toBeNull();
  });

  test("marks the Home tab while another tab is open", async () => {
    await renderApp(services);
    await openTab("Beredskap");
    expect(getTab("Hem")).not.toHaveAccessibilityValue({ text: "VMA" });

    services.relay.setItems("vma", [createVma()]);
    await advanceTime(MINUTE_MS);

    expect(getTab("Hem")).toHaveAccessibilityValue({ text: "VMA" });
  });

  test("is announced to a screen reader once", async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    services.relay.setItems("vma", [
      createVma({ title: "VMA", body: "Gå in." }),
    ]);
    await renderApp(services);
    await advanceTime(MINUTE_MS);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["VMA. Gå in."],
    ]);
  });

  test("still renders when another card fails to render", async () => {
    const consoleError = jest
      .spyOn(console, "error")
      .mockImplementation(() => {});
    services.relay.setItems("vma", [createVma()]);
    services.relay.setItems("weather", [
      createWeatherWarning({ level: "unknown-level" }),
    ]);
    await renderApp(services);
    consoleError.mockRestore();

    expect(screen.getByText("Det här gick inte att visa")).toBeVisible();
    expect(screen.getByTestId("home-vma-banner")).toBeVisible();
  });
});

describe("on a bad network or phone", () => {
  test("a stalled request is loading, and unknown after its timeout", async () => {
    services.relay.fault = "stalled";
    await renderApp(services);
    expect(getStatusTitle()).toHaveTextContent("Hämtar läget …");

    await advanceTime(10 * SECOND_MS);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
  });

  test("a captive portal's page is an unreachable server", async () => {
    await renderApp(services);
    services.relay.fault = "captivePortal";
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
    expect(
      screen.getByText("Servern svarar inte – visar data från 14:32"),
    ).toBeVisible();
  });

  test("a clock an hour fast does not expire a warning that still applies", async () => {
    services.relay.clockOffsetMs = -HOUR_MS;
    services.relay.setItems("weather", [
      createWeatherWarning({ validTo: getIsoTime(-0.5) }),
    ]);
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Orange varning");
  });

  test("a clock an hour slow does not make old data look fresh", async () => {
    services.relay.clockOffsetMs = HOUR_MS;
    services.relay.failSource("vma", Date.now());
    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
  });

  test("a VMA that a full disk could not store does not become no warnings after a restart", async () => {
    await renderApp(services);
    services.disk.isFull = true;
    services.relay.setItems("vma", [createVma()]);
    await advanceTime(MINUTE_MS);
    services.connectivity.isOnline = false;

    await renderApp(services);

    expect(getStatusTitle()).toHaveTextContent("Läget är okänt");
  });

  test("a setting that cannot be saved is reported", async () => {
    await renderApp(services);
    services.disk.isFull = true;

    await pressControl("Sundsvall");
    await pressControl(/^Ale/, "radio");

    expect(screen.getByText(/Ändringen kunde inte sparas/)).toBeOnTheScreen();
  });
});

test("the weather tile opens the list, which has its empty state", async () => {
  services.relay.setItems("weather", [
    createWeatherWarning({ areas: [], title: "Kuling" }),
  ]);
  await renderApp(services);

  await pressControl(/Vädervarningar/);

  expect(
    screen.getByText("Inga aktiva vädervarningar i ditt område"),
  ).toBeVisible();
});

test("a location that is switched off later is named and leads to the picker", async () => {
  await renderApp(services);
  services.location.condition = "off";
  await renderApp(services);

  await pressControl(/Varningarna gäller Sundsvall/);

  expect(screen.getByTestId("municipality-picker")).toBeOnTheScreen();
});

test("a link to an item closes the open picker", async () => {
  await renderApp(services);
  await pressControl("Sundsvall");

  await runAction(() => services.linking.receiveUrl("vardkase://item/vma:1"));

  expect(
    screen.queryByTestId("municipality-picker", {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

test("a covered screen keeps its layout, which a virtualised list needs", async () => {
  await renderApp(services);

  await pressControl("Inställningar");

  const home = screen.getByTestId("home-screen", {
    includeHiddenElements: true,
  });
  for (let element = home; element; element = element.parent) {
    expect(StyleSheet.flatten(element.props.style)?.display).not.toBe("none");
  }
});
