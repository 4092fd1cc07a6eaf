import { createFakeServices } from "../../dev/services/createFakeServices";
import {
  createBurnBanChange,
  createFireRiskPayload,
} from "../../dev/testing/fireRiskFixtures";
import {
  createVma,
  createWeatherWarning,
  getIsoTime,
  SUNDSVALL,
} from "../../dev/testing/fixtures";
import {
  getNotifiedTitles,
  NACKA,
  pushItems,
} from "../../dev/testing/notificationHelpers";
import { advanceTime, startRuntime } from "../../dev/testing/startRuntime";

let services;

beforeEach(() => {
  services = createFakeServices();
});

test("a notification has the source's name and unchanged text, and an upcoming start", async () => {
  await startRuntime(services);

  await pushItems(services, "weather", [
    createWeatherWarning({
      body: "30 cm <snö> & {{vind}}",
      validFrom: getIsoTime(3),
    }),
  ]);

  expect(services.notifications.history[0]).toMatchObject({
    subtitle: "SMHI · Från 13 jan 17:32",
    body: "Snöfall\n30 cm <snö> & {{vind}}",
  });
});

test("a notification has the authority's English text for an English user", async () => {
  await startRuntime(services, { language: "en" });

  await pushItems(services, "weather", [
    createWeatherWarning({
      translations: { en: { title: "Snow", body: "30 cm" } },
    }),
  ]);

  expect(services.notifications.history[0]).toMatchObject({
    title: "Orange warning · Sundsvall",
    body: "Snow\n30 cm",
  });
});

test("a notification names each watched municipality that is affected, once", async () => {
  await startRuntime(services, {
    additionalMunicipalityCodes: [NACKA, SUNDSVALL],
  });

  await pushItems(services, "vma", [
    createVma({ areas: [NACKA, "0180", SUNDSVALL] }),
  ]);

  expect(getNotifiedTitles(services)).toEqual(["VMA · Sundsvall, Nacka"]);
});

test.each([
  ["ban", "Eldningsförbud · Sundsvall"],
  ["none", "Eldningsförbud hävt · Sundsvall"],
])(
  "a notification names a burning ban that changes to %s",
  async (burnBan, title) => {
    await startRuntime(services, { subFireBan: true });
    const items = [createBurnBanChange({ burnBan })];
    services.relay.setPayload("fire-risk", {
      ...createFireRiskPayload(),
      items,
    });

    services.push.publish("burnBan");
    await advanceTime();

    expect(services.notifications.history).toMatchObject([
      { title, channel: { id: "burnBan" } },
    ]);
  },
);
