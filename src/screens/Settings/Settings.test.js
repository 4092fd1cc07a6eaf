import { fireEvent, screen, within } from "@testing-library/react-native";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { createVma } from "../../../dev/testing/fixtures";
import {
  changeInSystemSettings,
  getNotifiedTitles,
  NACKA,
  pushItems,
} from "../../../dev/testing/notificationHelpers";
import { pressControl, renderApp } from "../../../dev/testing/renderApp";
import { advanceTime, startRuntime } from "../../../dev/testing/startRuntime";
import { DARK_COLORS } from "../../theme/colors";

const DARK_BACKGROUND = { backgroundColor: DARK_COLORS.background };
const WATCHING_NACKA = { additionalMunicipalityCodes: [NACKA] };

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openSettings(settings) {
  const { stores } = await renderApp(services, settings);
  await pressControl("Inställningar");
  return stores.settings;
}

async function pickMunicipality(name) {
  fireEvent.changeText(screen.getByPlaceholderText("Sök kommun"), name);
  await pressControl(new RegExp(`^${name}`), "radio");
}

describe("permission", () => {
  test("acceptance check 6: with the permission revoked, Home's reminder opens Settings", async () => {
    await renderApp(services);
    expect(screen.queryByText("Notiser är avstängda")).toBeNull();

    await changeInSystemSettings(services, services.notifications, {
      permissionState: "denied",
    });
    expect(screen.getByText("Notiser är avstängda")).toBeVisible();

    await pressControl("Öppna inställningar");
    expect(screen.getByTestId("settings-screen")).toBeOnTheScreen();
  });

  test("Home's reminder shows when every subscription is off", async () => {
    await renderApp(services, { subVma: false, subWeatherMinLevel: "off" });

    expect(screen.getByText("Notiser är avstängda")).toBeVisible();
  });

  test("Home's reminder shows when the VMA channel is blocked", async () => {
    services.notifications.blockedChannelIds = ["vma"];

    await renderApp(services);

    expect(screen.getByText("Notiser om VMA är blockerade")).toBeVisible();
  });

  test("a denial disables the toggles and offers the system settings", async () => {
    services.notifications.permissionState = "denied";
    await openSettings();

    await pressControl(/Öppna telefonens inställningar/);

    expect(screen.getByRole("switch", { name: /VMA/ })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Gul" })).toBeDisabled();
    expect(services.linking.openSettingsCount).toBe(1);
  });

  test("a user who was never asked can allow notifications", async () => {
    services.notifications.permissionState = "undetermined";
    await openSettings();

    await pressControl(/Tillåt notiser/);

    expect(
      screen.getByText("Varningar når den här telefonen"),
    ).toBeOnTheScreen();
  });

  test("Onboarding states the iPhone's limit before it asks", async () => {
    services.notifications.permissionState = "undetermined";
    services.background.hasService = false;
    await renderApp(services, { onboarded: false });
    await pressControl("Kom igång");
    await pressControl("Använd min plats");
    await pressControl("Fortsätt");
    expect(screen.getByText("På iPhone kan notiser dröja")).toBeVisible();

    await pressControl("Tillåt notiser");

    expect(services.notifications.permissionState).toBe("granted");
    expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("acceptance check 11: dark applies at once, and after a restart with no light frame", async () => {
    await openSettings();

    await pressControl("Mörkt", "radio");
    expect(screen.getByTestId("settings-screen")).toHaveStyle(DARK_BACKGROUND);

    services.appearance.backgroundColors.length = 0;
    await renderApp(services);
    expect(screen.getByTestId("home-screen")).toHaveStyle(DARK_BACKGROUND);
    expect(services.appearance.backgroundColors).toEqual([
      DARK_COLORS.background,
    ]);
  });

  test("each subscription control changes its setting", async () => {
    const settings = await openSettings();

    await pressControl(/VMA/, "switch");
    await pressControl("Röd", "radio");
    await pressControl(/Eldningsförbud/, "switch");

    expect(settings.getState()).toMatchObject({
      subVma: false,
      subWeatherMinLevel: "red",
      subFireBan: true,
    });
  });

  test("the language changes at once", async () => {
    await openSettings();

    await pressControl("English", "radio");

    expect(screen.getByRole("header", { name: "Settings" })).toBeOnTheScreen();
  });

  test("the test notification says that it is a test", async () => {
    await openSettings();

    await pressControl("Skicka en testnotis");

    expect(getNotifiedTitles(services)).toEqual(["Testnotis från Vårdkase"]);
  });

  test("a blocked VMA channel and battery optimisation lead to their system settings", async () => {
    services.notifications.blockedChannelIds = ["vma"];
    services.background.hasBatteryOptimization = true;
    await openSettings();

    await pressControl(/VMA är blockerade/);
    await pressControl(/Batterioptimering är på/);

    expect(services.background.openedSettings).toEqual(["vma", "battery"]);
  });

  test("a fifth additional municipality is the last", async () => {
    const codes = ["0114", "0115", "0117", "0120"];
    const settings = await openSettings({ additionalMunicipalityCodes: codes });

    await pressControl(/Bevaka en kommun till/);
    await pickMunicipality("Nacka");

    expect(settings.getState().additionalMunicipalityCodes).toEqual([
      ...codes,
      NACKA,
    ]);
    expect(screen.queryByText("Bevaka en kommun till")).toBeNull();
  });

  test("an additional municipality can be removed", async () => {
    const settings = await openSettings(WATCHING_NACKA);

    await pressControl("Sluta bevaka Nacka");

    expect(settings.getState().additionalMunicipalityCodes).toEqual([]);
  });

  test("About links the five sources and gives the version", async () => {
    await openSettings();

    await pressControl(/Om Vårdkase/);

    const about = within(screen.getByTestId("about-screen"));
    const sources = /^(Krisinformation|SMHI|Myndigheten|Trafikverket|Polisen)/;
    expect(about.getAllByRole("link", { name: sources })).toHaveLength(5);
    expect(about.getByText("Version 0.0.0-dev")).toBeOnTheScreen();
  });
});

describe("Home's row for an additional municipality", () => {
  const getRow = () => screen.getByTestId("home-municipality-row");

  test("is hidden while that municipality is the active one", async () => {
    await renderApp(services, {
      ...WATCHING_NACKA,
      municipalityMode: "fixed",
      fixedMunicipalityCode: NACKA,
    });

    expect(screen.queryByTestId("home-municipality-row")).toBeNull();
  });

  test("leads to its warning", async () => {
    const vma = createVma({ areas: [NACKA] });
    services.relay.setItems("vma", [vma]);
    await renderApp(services, WATCHING_NACKA);
    expect(getRow()).toHaveTextContent(/Nacka.*VMA/);

    await pressControl(/Nacka/);
    await pressControl(/Viktigt meddelande/);

    expect(screen.getByText(vma.body)).toBeOnTheScreen();
  });

  test("stops saying that there are no warnings when the data is old", async () => {
    await renderApp(services, WATCHING_NACKA);
    expect(getRow()).toHaveTextContent(/Inga varningar/);

    services.relay.fault = "unreachable";
    await advanceTime(4 * MINUTE_MS);

    expect(getRow()).toHaveTextContent(/Läget är okänt/);
  });
});

test("a tap opens the item from an offline cold start, over a Home that shows it too", async () => {
  await startRuntime(services);
  await pushItems(services, "vma", [createVma()]);
  services.connectivity.isOnline = false;

  services.notifications.tapToLaunch();
  await renderApp(services);

  const detail = within(screen.getByTestId("item-detail-screen"));
  expect(detail.getByText(createVma().body)).toBeOnTheScreen();
  await pressControl("Tillbaka");
  expect(screen.getByTestId("home-vma-banner")).toBeOnTheScreen();
});
