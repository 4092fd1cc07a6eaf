import { fireEvent, screen } from "@testing-library/react-native";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { createWeatherWarning } from "../../../dev/testing/fixtures";
import {
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";
import { advanceTime } from "../../../dev/testing/startRuntime";

async function requestLocation(services) {
  await renderApp(services, { onboarded: false });
  await pressControl("Kom igång");
  await pressControl("Använd min plats");
}

async function finishOnboarding() {
  await pressControl("Fortsätt");
  await pressControl("Tillåt notiser");
}

async function pickMunicipality(query, name) {
  fireEvent.changeText(screen.getByPlaceholderText("Sök kommun"), query);
  await pressControl(name, "radio");
}

test("the first screen says that the app is independent", async () => {
  await renderApp(createFakeServices(), { onboarded: false });

  expect(screen.getByText(/Vi företräder ingen myndighet/)).toBeVisible();
});

describe("acceptance check 1: a fresh install with location allowed", () => {
  test("shows the municipality and live warnings on Home", async () => {
    const services = createFakeServices();
    services.relay.setItems("weather", [createWeatherWarning()]);
    const startedAt = Date.now();
    await requestLocation(services);
    await finishOnboarding();

    expect(screen.getByRole("button", { name: "Sundsvall" })).toBeVisible();
    expect(
      screen.getByRole("header", { name: "Orange varning" }),
    ).toBeVisible();
    expect(Date.now() - startedAt).toBeLessThan(10 * SECOND_MS);
  });

  test("has no demo data", async () => {
    await requestLocation(createFakeServices());
    await finishOnboarding();
    await openTab("Flöde");

    expect(
      screen.getByText("Inget att rapportera i Västernorrlands län"),
    ).toBeVisible();
  });
});

test("the municipality that was found can be changed", async () => {
  await requestLocation(createFakeServices());
  await pressControl(/^Sundsvall/);
  await pickMunicipality("goteborg", /^Göteborg/);
  await finishOnboarding();

  expect(screen.getByRole("button", { name: "Göteborg" })).toBeVisible();
});

test.each([
  ["denied", /Appen får inte använda din plats/],
  ["off", /Platstjänster är avstängda/],
  ["slow", /Det gick inte att hitta din plats/],
  ["abroad", /utanför Sverige/],
])(
  "a location that is %s opens the picker and says why",
  async (condition, message) => {
    await requestLocation(createFakeServices({ location: { condition } }));
    await advanceTime(15 * SECOND_MS);

    expect(screen.getByTestId("municipality-picker")).toHaveTextContent(
      message,
    );
  },
);

test("a search without a match says what to try", async () => {
  await requestLocation(
    createFakeServices({ location: { condition: "denied" } }),
  );

  fireEvent.changeText(screen.getByPlaceholderText("Sök kommun"), "Birsta ");

  expect(screen.getByText("Ingen kommun heter ”Birsta”")).toBeVisible();
});

test("a phone in a language other than Swedish gets English", async () => {
  await renderApp(createFakeServices({ languageCodes: ["fi"] }), {
    onboarded: false,
  });

  expect(screen.getByRole("button", { name: "Get started" })).toBeVisible();
});
