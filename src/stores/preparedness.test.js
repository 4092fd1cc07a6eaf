import { createJSONStorage } from "zustand/middleware";
import { createDocumentStorage } from "~/storage/documentStorage";
import { createFakeDisk } from "../../dev/services/fakeStorage";
import { advanceTime } from "../../dev/testing/startRuntime";
import { createPreparednessStore } from "./preparedness";

const WATER = { id: "water", itemIds: ["can", "bottle", "pot"] };
const HEAT = { id: "heat", itemIds: ["blanket", "candle"] };

let disk;

beforeEach(() => {
  disk = createFakeDisk();
});

/** Finishes pending writes and loads a new store from the disk, as a restart does. */
async function loadStore(checklists = [WATER, HEAT]) {
  await advanceTime();
  const documentStorage = createDocumentStorage(disk.storage, () => {});
  const store = createPreparednessStore(
    { storage: createJSONStorage(() => documentStorage), skipHydration: true },
    checklists,
  );
  await store.persist.rehydrate();
  return store;
}

async function createStoreWithTicks(itemIds) {
  const store = await loadStore();
  itemIds.forEach((itemId) => store.getState().toggleItem(itemId));
  return store;
}

const getTickedIds = (store) => Object.keys(store.getState().progress).sort();

test("a tick is stored by item id with doneAt, under a format version", async () => {
  await createStoreWithTicks(["can"]);
  await advanceTime();

  expect(JSON.parse(disk.values.get("preparedness"))).toEqual({
    version: 1,
    state: {
      progress: { can: { doneAt: "2027-01-13T13:32:00.000Z" } },
      household: { adultCount: 1, childCount: 0, petCount: 0 },
    },
  });
});

test("the last of several quick taps is stored, although the first write is slow", async () => {
  const { setItem } = disk.storage;
  jest
    .spyOn(disk.storage, "setItem")
    .mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await setItem(...parameters);
    });

  await createStoreWithTicks(["can", "can", "pot", "bottle", "pot", "pot"]);
  await advanceTime(500);

  expect(getTickedIds(await loadStore())).toEqual(["bottle", "pot"]);
});

test("a content update that adds, removes and reorders items keeps the ticks of those that remain", async () => {
  const store = await createStoreWithTicks(["can", "bottle", "candle"]);
  const { can, candle } = store.getState().progress;
  await advanceTime(1000);

  const updatedStore = await loadStore([
    { id: "heat", itemIds: ["candle", "blanket"] },
    { id: "water", itemIds: ["filter", "pot", "can"] },
  ]);

  expect(updatedStore.getState().progress).toEqual({ can, candle });
});

test("an item that moves to another list keeps its tick", async () => {
  await createStoreWithTicks(["pot"]);

  const updatedStore = await loadStore([{ id: "food", itemIds: ["pot"] }]);

  expect(getTickedIds(updatedStore)).toEqual(["pot"]);
});

test("a reset clears one list and leaves the others", async () => {
  const store = await createStoreWithTicks(["can", "pot", "candle"]);

  store.getState().resetChecklist(WATER);

  expect(getTickedIds(await loadStore())).toEqual(["candle"]);
});

test("a full disk leaves the stored ticks intact", async () => {
  const store = await createStoreWithTicks(["can"]);
  await advanceTime();

  disk.isFull = true;
  store.getState().toggleItem("pot");

  expect(getTickedIds(await loadStore())).toEqual(["can"]);
});

test("a tick made on a full disk is stored by the next write that succeeds", async () => {
  disk.isFull = true;
  const store = await createStoreWithTicks(["can"]);
  await advanceTime();

  disk.isFull = false;
  store.getState().toggleItem("pot");

  expect(getTickedIds(await loadStore())).toEqual(["can", "pot"]);
});

test("invalid stored values are replaced without losing the valid ones", async () => {
  const state = {
    progress: {
      can: { doneAt: "2027-01-02T10:00:00Z" },
      pot: null,
      bottle: { doneAt: "soon" },
    },
    household: { adultCount: "two", childCount: 2, petCount: 900 },
  };
  disk.values.set("preparedness", JSON.stringify({ version: 1, state }));

  const store = await loadStore();

  expect(getTickedIds(store)).toEqual(["can"]);
  expect(store.getState().household).toEqual({
    adultCount: 1,
    childCount: 2,
    petCount: 20,
  });
});

test("a household keeps at least one adult", async () => {
  const store = await loadStore();

  store.getState().adjustHousehold("adultCount", -1);

  expect(store.getState().household.adultCount).toBe(1);
});
