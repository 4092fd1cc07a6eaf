import { getActiveMunicipalityCode } from "~/stores/location";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { SUNDSVALL } from "../../dev/testing/fixtures";
import { runAction, startRuntime } from "../../dev/testing/startRuntime";

const UMEA_POSITION = { lat: 63.8258, lon: 20.263 };

const getActiveCode = ({ stores }) =>
  getActiveMunicipalityCode(
    stores.settings.getState(),
    stores.location.getState(),
  );

test("the municipality follows the position while the app is open", async () => {
  const services = createFakeServices();
  const runtime = await startRuntime(services);

  await runAction(() => services.location.moveTo(UMEA_POSITION));

  expect(getActiveCode(runtime)).toBe("2480");
});

test("the position is not read in the background", async () => {
  const services = createFakeServices();
  const runtime = await startRuntime(services);
  await runAction(() => services.appState.setForeground(false));

  await runAction(() => services.location.moveTo(UMEA_POSITION));

  expect(getActiveCode(runtime)).toBe(SUNDSVALL);
});

test("a fixed municipality ignores the position", async () => {
  const settings = { municipalityMode: "fixed", fixedMunicipalityCode: "0180" };

  expect(
    getActiveCode(await startRuntime(createFakeServices(), settings)),
  ).toBe("0180");
});

test.each(["denied", "off", "slow", "abroad"])(
  "the last municipality still applies when the location becomes %s",
  async (condition) => {
    const services = createFakeServices();
    await startRuntime(services);
    services.location.condition = condition;

    expect(getActiveCode(await startRuntime(services))).toBe(SUNDSVALL);
  },
);

test("a revoked permission erases the stored position", async () => {
  const services = createFakeServices();
  await startRuntime(services);
  services.location.condition = "denied";
  await startRuntime(services);

  expect(
    JSON.parse(services.disk.values.get("location")).state.position,
  ).toBeNull();
});

test("a lost position falls back to the last municipality, not to an earlier one", async () => {
  const services = createFakeServices();
  await startRuntime(services, { fixedMunicipalityCode: "0180" });
  services.location.condition = "denied";

  expect(getActiveCode(await startRuntime(services))).toBe(SUNDSVALL);
});

test("no coarse position is requested while the position is followed precisely", async () => {
  const services = createFakeServices();
  const runtime = await startRuntime(services);
  const getPosition = jest.spyOn(services.location, "getPosition");
  runtime.location.followPrecisely();

  await runAction(() => services.appState.setForeground(false));
  await runAction(() => services.appState.setForeground(true));

  expect(getPosition).not.toHaveBeenCalled();
});
