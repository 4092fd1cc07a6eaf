import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { SCRIPT_INTERVAL_MS } from "../../dev/fakePush";
import { createFakeServices } from "../../dev/services/createFakeServices";
import {
  createVma,
  createWeatherWarning,
  getIsoTime,
} from "../../dev/testing/fixtures";
import {
  changeInSystemSettings,
  createVmaCancel,
  getDisplayedTitles,
  getNotifiedTitles,
  pushItems,
  setForeground,
} from "../../dev/testing/notificationHelpers";
import { advanceTime, startRuntime } from "../../dev/testing/startRuntime";

const VMA_TITLE = "VMA · Sundsvall";
const ORANGE_TITLE = "Orange varning · Sundsvall";

let services, runtime;

const pushVma = (item = createVma()) => pushItems(services, "vma", [item]);
const pushWarning = (fields) =>
  pushItems(services, "weather", [createWeatherWarning(fields)]);

async function updateSettings(changes) {
  runtime.stores.settings.getState().update(changes);
  await advanceTime();
}

beforeEach(async () => {
  services = createFakeServices();
  runtime = await startRuntime(services);
});

test("acceptance check 5: at orange, a yellow warning is silent and an orange one notifies exactly once", async () => {
  services.push.playScript();

  await advanceTime(SCRIPT_INTERVAL_MS);
  expect(getNotifiedTitles(services)).toEqual([]);

  await advanceTime(SCRIPT_INTERVAL_MS);
  expect(getNotifiedTitles(services)).toEqual([ORANGE_TITLE]);

  await advanceTime(10 * MINUTE_MS);
  expect(getNotifiedTitles(services)).toEqual([ORANGE_TITLE, VMA_TITLE]);
});

describe("revisions", () => {
  test("red replaces orange, on the red channel", async () => {
    await pushWarning({ level: "orange" });
    await pushWarning({ level: "red" });

    expect(services.notifications.history).toMatchObject([
      { channel: { id: "weather", urgency: "high" } },
      { channel: { id: "red", urgency: "urgent" } },
    ]);
    expect(getDisplayedTitles(services)).toEqual(["Röd varning · Sundsvall"]);
  });

  test.each([
    ["lowered", () => [createWeatherWarning({ level: "orange" })]],
    ["withdrawn", () => []],
  ])("a %s warning is dismissed silently", async (name, createItems) => {
    await pushWarning({ level: "red" });

    await pushItems(services, "weather", createItems());

    expect(getDisplayedTitles(services)).toEqual([]);
    expect(services.notifications.history).toHaveLength(1);
  });

  test("a phone that was offline gets its Cancels and what still applies", async () => {
    await pushVma();
    services.connectivity.setOnline(false);
    const unseenVma = createVma({ id: "vma:2", incidentId: "vma:2" });
    services.relay.setItems("vma", [
      createVmaCancel(),
      createVmaCancel(unseenVma),
    ]);
    services.relay.setItems("weather", [
      createWeatherWarning(),
      createWeatherWarning({ incidentId: "smhi:2:1", validTo: getIsoTime(1) }),
    ]);
    await advanceTime(2 * HOUR_MS);

    services.connectivity.setOnline(true);
    await advanceTime();

    expect(getNotifiedTitles(services).slice(1)).toEqual([
      "VMA gäller inte längre · Sundsvall",
      ORANGE_TITLE,
    ]);
  });
});

describe("a warning notifies when it comes to apply", () => {
  test("by a lower minimum level", async () => {
    await pushWarning({ level: "yellow" });

    await updateSettings({ subWeatherMinLevel: "yellow" });

    expect(getNotifiedTitles(services)).toEqual(["Gul varning · Sundsvall"]);
  });

  test("by a move to its municipality", async () => {
    await pushVma(createVma({ areas: ["1280"] }));

    services.location.moveTo({ lat: 55.6, lon: 13.0 });
    await advanceTime();

    expect(getNotifiedTitles(services)).toEqual(["VMA · Malmö"]);
  });

  test.each([
    [
      "permission",
      { permissionState: "denied" },
      { permissionState: "granted" },
    ],
    ["channel", { blockedChannelIds: ["vma"] }, { blockedChannelIds: [] }],
  ])("by the return of the %s", async (name, offFields, onFields) => {
    Object.assign(services.notifications, offFields);
    await pushVma();

    await changeInSystemSettings(services, services.notifications, onFields);

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("by the end of Onboarding", async () => {
    await updateSettings({ onboarded: false });
    await pushVma();
    expect(getNotifiedTitles(services)).toEqual([]);

    await updateSettings({ onboarded: true });

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });
});

describe("nothing notifies", () => {
  test("again after a restart", async () => {
    await pushVma();

    await startRuntime(services);

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("from the cache while the relay is unreachable", async () => {
    await pushWarning({ level: "yellow" });
    services.relay.fault = "unreachable";

    await startRuntime(services, { subWeatherMinLevel: "yellow" });

    expect(getNotifiedTitles(services)).toEqual([]);
  });

  test("from data received before the app was suspended", async () => {
    services.notifications.permissionState = "denied";
    await pushVma();
    await setForeground(services, false);
    await advanceTime(HOUR_MS);
    services.relay.fault = "stalled";

    services.notifications.permissionState = "granted";
    await setForeground(services, true);

    expect(getNotifiedTitles(services)).toEqual([]);
  });

  test("from VMAs read straight from Sveriges Radio", async () => {
    const directVmaFeed = { items: [createVma()], readAt: Date.now() + 1 };

    runtime.stores.datasets.setState({ directVmaFeed });
    await updateSettings({ subFireBan: true });

    expect(getNotifiedTitles(services)).toEqual([]);
  });
});

describe("faults", () => {
  test("a notification that fails is retried and blocks no other", async () => {
    await setForeground(services, false);
    jest
      .spyOn(services.notifications, "show")
      .mockRejectedValueOnce(new Error("Not presented"));

    await pushItems(services, "weather", [
      createWeatherWarning({ incidentId: "smhi:2:1", level: "red" }),
      createWeatherWarning(),
    ]);
    expect(getNotifiedTitles(services)).toEqual([ORANGE_TITLE]);

    await advanceTime(30 * SECOND_MS);
    expect(services.notifications.history).toHaveLength(2);
  });

  test("retries continue in the background after the pushed data has aged", async () => {
    await setForeground(services, false);
    const show = jest
      .spyOn(services.notifications, "show")
      .mockRejectedValue(new Error("Not presented"));
    await pushVma();
    await advanceTime(3 * MINUTE_MS);

    show.mockRestore();
    await advanceTime(5 * MINUTE_MS);

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("a full disk neither prevents nor repeats a notification", async () => {
    services.disk.isFull = true;

    await pushVma();
    await advanceTime(5 * MINUTE_MS);

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("a clock that is an hour ahead does not expire a warning", async () => {
    services = createFakeServices();
    services.relay.clockOffsetMs = -HOUR_MS;
    await startRuntime(services);

    await pushWarning({ validTo: getIsoTime(-0.5) });

    expect(getNotifiedTitles(services)).toEqual([ORANGE_TITLE]);
  });

  test("a malformed snapshot dismisses nothing", async () => {
    await pushVma();

    services.push.emit({ type: "snapshot", topic: "vma", items: "none" });
    await advanceTime();

    expect(getDisplayedTitles(services)).toEqual([VMA_TITLE]);
  });
});
