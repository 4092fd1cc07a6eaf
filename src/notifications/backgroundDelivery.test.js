import { createFakeServices } from "../../dev/services/createFakeServices";
import { createVma } from "../../dev/testing/fixtures";
import {
  changeInSystemSettings,
  getDisplayedTitles,
  getNotifiedTitles,
  pushItems,
  setForeground,
} from "../../dev/testing/notificationHelpers";
import {
  advanceTime,
  startRuntime,
  stopRuntime,
} from "../../dev/testing/startRuntime";
import { createRuntime } from "../app/createRuntime";

const VMA_TITLE = "VMA · Sundsvall";
const REMINDER_TITLE = "Öppna Vårdkase för att starta bevakningen";
const NO_SUBSCRIPTIONS = { subVma: false, subWeatherMinLevel: "off" };

let services, background;

/** Ends the process and starts another without a screen, as the system does for the task. */
async function launchInBackground() {
  stopRuntime();
  background.serviceNotification = null;
  services.appState.setForeground(false);
  const runtime = createRuntime(services);
  runtime.start();
  const isSuccessful = await background.runTask();
  return { runtime, isSuccessful };
}

async function runInBackgroundProcess() {
  const { runtime, isSuccessful } = await launchInBackground();
  runtime.stop();
  return isSuccessful;
}

function failReads(shouldFail) {
  const { storage, values } = services.disk;
  return jest.spyOn(storage, "getItem").mockImplementation(async (key) => {
    if (shouldFail(key)) throw new Error("The file is protected");
    return values.get(key) ?? null;
  });
}

beforeEach(() => {
  services = createFakeServices();
  ({ background } = services);
});

describe("the service and the task", () => {
  const getActivity = () => [
    background.isServiceRunning(),
    background.isTaskRegistered,
  ];

  test("start when the app is opened", async () => {
    await startRuntime(services);

    expect(getActivity()).toEqual([true, true]);
  });

  test("do not start before Onboarding is complete", async () => {
    await startRuntime(services, { onboarded: false });

    expect(getActivity()).toEqual([false, false]);
  });

  test("stop when nothing is subscribed", async () => {
    const { stores } = await startRuntime(services);

    stores.settings.getState().update(NO_SUBSCRIPTIONS);
    await advanceTime();

    expect(getActivity()).toEqual([false, false]);
  });

  test("stop when the permission is revoked", async () => {
    await startRuntime(services);

    await changeInSystemSettings(services, services.notifications, {
      permissionState: "denied",
    });

    expect(getActivity()).toEqual([false, false]);
  });

  test("are independent: a refused service leaves the task", async () => {
    background.isServiceRefused = true;

    await startRuntime(services);

    expect(getActivity()).toEqual([false, true]);
  });

  test("follow the app's language", async () => {
    const { stores } = await startRuntime(services);

    stores.settings.getState().update({ language: "en" });
    await advanceTime();

    expect(background.serviceNotification.title).toBe("Monitoring is on");
    expect(services.notifications.channels[0].name).toBe(
      "Public warnings (VMA)",
    );
  });
});

describe("the socket", () => {
  test("carries VMAs and weather in the open app, whatever is subscribed", async () => {
    await startRuntime(services, NO_SUBSCRIPTIONS);

    expect([...services.push.topics]).toEqual(["vma", "weather"]);
  });

  test("carries only the subscribed topics under the service", async () => {
    await startRuntime(services, { subVma: false, subFireBan: true });

    await setForeground(services, false);

    expect([...services.push.topics]).toEqual(["weather", "burnBan"]);
  });

  test("closes in the background without a service", async () => {
    background.hasService = false;
    await startRuntime(services);

    await setForeground(services, false);

    expect([...services.push.topics]).toEqual([]);
  });
});

describe("the task", () => {
  test("notifies once for an item that also arrives by socket", async () => {
    await startRuntime(services);
    await setForeground(services, false);
    services.relay.setItems("vma", [createVma()]);

    const task = background.runTask();
    services.push.publish("vma");
    await task;
    await advanceTime();

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("asks once to open the app when it finds the service stopped", async () => {
    await startRuntime(services);

    await runInBackgroundProcess();
    await runInBackgroundProcess();

    expect(services.notifications.history).toMatchObject([
      { title: REMINDER_TITLE, channel: { urgency: "silent" } },
    ]);
    expect(background.isServiceRunning()).toBe(false);
  });

  test("withdraws that request when the app is opened", async () => {
    await startRuntime(services);
    await runInBackgroundProcess();

    services.appState.setForeground(true);
    await startRuntime(services);

    expect(getDisplayedTitles(services)).toEqual([]);
  });
});

describe("the task in a new process without a service", () => {
  beforeEach(async () => {
    background.hasService = false;
    await startRuntime(services);
  });

  test("notifies and has written the log when it ends", async () => {
    services.relay.setItems("vma", [createVma()]);

    const isSuccessful = await runInBackgroundProcess();

    expect(isSuccessful).toBe(true);
    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
    expect(services.disk.values.get("notifiedLog")).toContain("vma:alert-1");
  });

  test("reports failure when the relay is unreachable", async () => {
    services.relay.fault = "unreachable";

    expect(await runInBackgroundProcess()).toBe(false);
  });

  test("stays registered, and notifies later, if storage is locked", async () => {
    services.relay.setItems("vma", [createVma()]);
    const reads = failReads(() => true);
    const { runtime } = await launchInBackground();
    expect(background.isTaskRegistered).toBe(true);

    reads.mockRestore();
    await background.runTask();
    runtime.stop();

    expect(getNotifiedTitles(services)).toEqual([VMA_TITLE]);
  });

  test("keeps what it logged while the stored log was unreadable", async () => {
    await pushItems(services, "vma", [createVma()]);
    services.relay.setItems("vma", [createVma({ id: "vma:update-1" })]);
    const reads = failReads((key) => key === "notifiedLog");
    const { runtime } = await launchInBackground();

    reads.mockRestore();
    await background.runTask();
    runtime.stop();

    expect(services.notifications.history).toHaveLength(2);
    expect(getDisplayedTitles(services)).toEqual([VMA_TITLE]);
  });
});
