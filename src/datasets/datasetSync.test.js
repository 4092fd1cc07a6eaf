import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { createVma, createWeatherWarning } from "../../dev/testing/fixtures";
import {
  advanceTime,
  runAction,
  startRuntime,
} from "../../dev/testing/startRuntime";

const POLYGON = {
  type: "Polygon",
  coordinates: [
    [
      [17, 62],
      [18, 62],
      [18, 63],
      [17, 62],
    ],
  ],
};

let services;
let runtime;

beforeEach(() => {
  services = createFakeServices();
});

async function start(settings) {
  runtime = await startRuntime(services, settings);
}

const getDataset = (name) => runtime.stores.datasets.getState()[name];
const getItemIds = (name) =>
  getDataset(name).payload.items.map((item) => item.id);
const getRequests = (name) =>
  services.relay.requests.filter(({ url }) =>
    url.endsWith(`/datasets/${name}`),
  );
const pushTopic = (topic) =>
  runtime.datasets.applySnapshot(services.relay.getSnapshot(topic));

describe("polling", () => {
  test("requests VMAs first", async () => {
    await start();

    expect(services.relay.requests[0].url).toMatch(/\/vma$/);
  });

  test.each([
    ["vma", 11],
    ["news", 11],
    ["weather", 3],
    ["traffic", 3],
    ["police", 3],
  ])(
    "requests %s %i times in the first 10 minutes",
    async (name, expectedCount) => {
      await start();
      await advanceTime(10 * MINUTE_MS);

      expect(getRequests(name)).toHaveLength(expectedCount);
    },
  );

  test("an unchanged dataset keeps its payload and gets a new time", async () => {
    await start();
    const { payload, etag } = getDataset("news");
    await advanceTime(MINUTE_MS);

    expect(getRequests("news")[1].headers).toEqual({ "If-None-Match": etag });
    expect(getDataset("news").payload).toBe(payload);
    expect(getDataset("news").fetchedAt).toBe(Date.now());
  });

  test("stops in the background", async () => {
    await start();
    await runAction(() => services.appState.setForeground(false));
    await advanceTime(10 * MINUTE_MS);

    expect(getRequests("news")).toHaveLength(1);
  });

  test("backs off from 30 s while the relay is unreachable", async () => {
    services.relay.fault = "unreachable";
    await start();

    await advanceTime(29 * SECOND_MS);
    expect(getRequests("weather")).toHaveLength(1);
    await advanceTime(7 * SECOND_MS);
    expect(getRequests("weather")).toHaveLength(2);
    await advanceTime(53 * SECOND_MS);
    expect(getRequests("weather")).toHaveLength(2);
  });

  test("a reply that waited out a suspension is requested again", async () => {
    await start();

    const refreshPromise = runtime.datasets.refresh(["vma"]);
    services.fetch = async (...parameters) => {
      services.fetch = services.relay.fetch;
      const response = await services.fetch(...parameters);
      jest.setSystemTime(Date.now() + 180 * MINUTE_MS);
      services.relay.setItems("vma", [createVma()]);
      return response;
    };
    await refreshPromise;

    expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
  });

  test("retries at once when the network returns", async () => {
    services.connectivity.isOnline = false;
    await start();

    await runAction(() => services.connectivity.setOnline(true));

    expect(getDataset("vma")).toMatchObject({
      failure: null,
      isConfirmed: true,
    });
  });
});

describe("push snapshots", () => {
  test("an older snapshot does not replace newer data", async () => {
    const emptySnapshot = services.relay.getSnapshot("vma");
    services.relay.setItems("vma", [createVma()]);
    await start();

    await runtime.datasets.applySnapshot(emptySnapshot);

    expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
  });

  test("a reply from a lagging relay instance does not replace a pushed VMA", async () => {
    await start();
    const changedAt = new Date(Date.now() + SECOND_MS).toISOString();
    await runtime.datasets.applySnapshot({
      ...services.relay.getSnapshot("vma"),
      changedAt,
      items: [createVma()],
    });

    await runtime.datasets.refresh(["vma"]);

    expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
  });

  test("a weather snapshot keeps the cached geometry and the items that cannot notify", async () => {
    const gale = createWeatherWarning({
      incidentId: "smhi:9:9",
      level: "yellow",
      areas: [],
    });
    services.relay.setItems("weather", [
      createWeatherWarning({ geometry: POLYGON }),
      gale,
    ]);
    await start();
    services.relay.setItems("weather", [
      createWeatherWarning({ level: "red" }),
      gale,
    ]);
    services.relay.fault = "unreachable";

    await pushTopic("weather");

    expect(getDataset("weather").payload.items).toMatchObject([
      { level: "red", geometry: POLYGON },
      gale,
    ]);
  });

  test("a new warning's geometry is fetched after its snapshot", async () => {
    await start();
    services.relay.setItems("weather", [
      createWeatherWarning({ geometry: POLYGON }),
    ]);

    await runAction(() => pushTopic("weather"));

    expect(getDataset("weather").payload.items[0].geometry).toEqual(POLYGON);
  });

  test("a malformed snapshot changes nothing", async () => {
    services.relay.setItems("vma", [createVma()]);
    await start();

    await expect(
      runtime.datasets.applySnapshot({ topic: "vma", items: null }),
    ).rejects.toThrow("FeedItems");
    expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
  });
});

describe("cache", () => {
  beforeEach(async () => {
    services.relay.setItems("vma", [createVma()]);
    await start({ theme: "dark" });
  });

  const getVmaFileNames = () =>
    [...services.disk.fileContents.keys()].filter((name) =>
      name.startsWith("vma."),
    );

  test("keeps one file for a dataset", async () => {
    services.relay.setItems("vma", []);
    await advanceTime(MINUTE_MS);

    expect(getVmaFileNames()).toHaveLength(1);
  });

  test.each([
    [
      "a corrupt file",
      () => services.disk.fileContents.set(getVmaFileNames()[0], '{"items":['),
    ],
    [
      "a missing file",
      () => services.disk.fileContents.delete(getVmaFileNames()[0]),
    ],
    ["a corrupt entry", () => services.disk.values.set("cache:vma", "\0")],
  ])(
    "%s is downloaded again and leaves the settings",
    async (description, damageCache) => {
      damageCache();
      await start();

      expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
      expect(runtime.stores.settings.getState().theme).toBe("dark");
    },
  );

  test("a full disk keeps the previous cache and the settings", async () => {
    services.disk.isFull = true;
    services.relay.setItems("vma", []);
    await advanceTime(MINUTE_MS);
    services.connectivity.isOnline = false;
    await start();

    expect(getItemIds("vma")).toEqual(["vma:alert-1"]);
    expect(runtime.stores.settings.getState().theme).toBe("dark");
  });

  test("data that could not be written is stored once there is space", async () => {
    services.disk.isFull = true;
    services.relay.setItems("vma", []);
    await advanceTime(MINUTE_MS);
    services.disk.isFull = false;
    await advanceTime(MINUTE_MS);
    services.connectivity.isOnline = false;
    await start();

    expect(getItemIds("vma")).toEqual([]);
  });

  test("a setting that a full disk refused is stored when the app is next left", async () => {
    services.disk.isFull = true;
    await runAction(() =>
      runtime.stores.settings.getState().update({ theme: "light" }),
    );
    services.disk.isFull = false;
    await runAction(() => services.appState.setForeground(false));
    await start();

    expect(runtime.stores.settings.getState().theme).toBe("light");
  });

  test("settings that could not be read are not overwritten", async () => {
    const storedSettings = services.disk.values.get("settings");
    services.storage.getItem = () => Promise.reject(new Error("I/O error"));
    await start({ theme: "light" });

    expect(services.disk.values.get("settings")).toBe(storedSettings);
  });
});
