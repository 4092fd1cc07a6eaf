import { getShelter } from "@vardkase/domain/shelters/register.js";
import { DAY_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { replaceSecondHalf } from "../../dev/testing/replaceSecondHalf";
import { createShelterPayload } from "../../dev/testing/shelterFixtures";
import { advanceTime, startRuntime } from "../../dev/testing/startRuntime";

const OLD_ADDRESS = "Gamla vägen 1";
const NEW_ADDRESS = "Nya vägen 2";

let services;

const publishAddress = (address) =>
  services.relay.setPayload("shelters", createShelterPayload([{ address }]));
const getRequestedNames = () =>
  services.relay.requests.map(({ url }) => url.split("/").pop());

function restartAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  return startRuntime(services);
}

async function loadAddress({ datasets, stores }) {
  await datasets.loadPayload("shelters");
  await advanceTime();
  const { payload } = stores.datasets.getState().shelters;
  return payload && getShelter(payload, 0).address;
}

async function loadAddressOffline() {
  services.connectivity.isOnline = false;
  return loadAddress(await startRuntime(services));
}

function corruptStoredFile() {
  const { fileContents } = services.disk;
  const fileName = [...fileContents.keys()].find((name) =>
    name.startsWith("shelters"),
  );
  fileContents.set(fileName, fileContents.get(fileName).slice(0, 100));
}

beforeEach(async () => {
  services = createFakeServices();
  publishAddress(OLD_ADDRESS);
  await startRuntime(services);
});

test("the register downloads after the warnings, without being opened", () => {
  const names = getRequestedNames();

  expect(names.indexOf("shelters")).toBeGreaterThan(
    Math.max(names.indexOf("vma"), names.indexOf("weather")),
  );
});

test("the stored file is not read at start", async () => {
  const readText = jest.spyOn(services.files, "readText");

  await startRuntime(services);

  expect(readText).toHaveBeenCalledWith(expect.stringMatching(/^vma/));
  expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/^shelters/));
});

test.each([
  [6, OLD_ADDRESS],
  [7, NEW_ADDRESS],
])(
  "after %i days the stored register has %s",
  async (dayCount, expectedAddress) => {
    publishAddress(NEW_ADDRESS);

    await restartAfter(dayCount * DAY_MS + MINUTE_MS);

    expect(await loadAddressOffline()).toBe(expectedAddress);
  },
);

test.each([
  ["fails", () => Promise.reject(new TypeError("Network request failed"))],
  ["ends early", () => ({ done: true })],
  ["stalls", () => new Promise(() => {})],
])(
  "an update that %s halfway keeps the previous register",
  async (_, readRest) => {
    publishAddress(NEW_ADDRESS);
    replaceSecondHalf(services, "shelters", readRest);

    const runtime = await restartAfter(8 * DAY_MS);

    expect(await loadAddress(runtime)).toBe(OLD_ADDRESS);
    expect(await loadAddressOffline()).toBe(OLD_ADDRESS);
  },
);

test("an update that is not a whole register keeps the previous one", async () => {
  services.relay.setPayload("shelters", {
    ...createShelterPayload([{}]),
    rowCount: 2,
  });

  await restartAfter(8 * DAY_MS);

  expect(await loadAddressOffline()).toBe(OLD_ADDRESS);
});

test("an update on a full disk keeps the previous register", async () => {
  publishAddress(NEW_ADDRESS);
  services.disk.isFull = true;

  await restartAfter(8 * DAY_MS);

  expect(await loadAddressOffline()).toBe(OLD_ADDRESS);
});

test("a corrupt file is downloaded again when a screen needs it", async () => {
  corruptStoredFile();

  expect(await loadAddress(await startRuntime(services))).toBe(OLD_ADDRESS);
});

test("a corrupt file is downloaded again also while a conditional request is under way", async () => {
  corruptStoredFile();
  const runtime = await startRuntime(services);
  services.fetch = async (url, options) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return services.relay.fetch(url, options);
  };
  runtime.datasets.refresh(["shelters"]);
  await advanceTime();

  runtime.datasets.loadPayload("shelters");
  await advanceTime(5000);

  expect(await loadAddress(runtime)).toBe(OLD_ADDRESS);
});
