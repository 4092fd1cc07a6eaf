import { act, screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { createVma, getIsoTime } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { advanceTime } from "../../../dev/testing/startRuntime";

const MALMO = "1280";

let services;

beforeEach(() => {
  jest.setSystemTime(Date.parse("2027-03-01T15:00:00+01:00"));
  services = createFakeServices();
});

const queryCard = () =>
  screen.queryByText("Planerat test av Hesa Fredrik i dag kl. 15:00");

test("Home announces the test while the VMA data is fresh and empty", async () => {
  await renderApp(services);

  expect(queryCard()).toBeVisible();
});

test("the card goes away after the test", async () => {
  jest.setSystemTime(Date.parse("2027-03-01T15:14:30+01:00"));
  await renderApp(services);
  expect(queryCard()).toBeVisible();

  await advanceTime(MINUTE_MS);

  expect(queryCard()).toBeNull();
});

test("a VMA anywhere in the country removes the card", async () => {
  await renderApp(services);

  services.relay.setItems("vma", [createVma({ areas: [MALMO] })]);
  await advanceTime(MINUTE_MS);

  expect(queryCard()).toBeNull();
});

test("a VMA that has ended does not hide the card", async () => {
  services.relay.setItems("vma", [
    createVma({ level: "none", endedAt: getIsoTime(-1) }),
  ]);

  await renderApp(services);

  expect(queryCard()).toBeVisible();
});

test("there is no card while the VMA data is old", async () => {
  services.relay.failSource("vma", Date.now() - 4 * MINUTE_MS);

  await renderApp(services);

  expect(queryCard()).toBeNull();
});

test("the card goes away as soon as the phone is offline", async () => {
  await renderApp(services);

  await act(() => services.connectivity.setOnline(false));

  expect(queryCard()).toBeNull();
});
