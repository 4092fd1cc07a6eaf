import {
  createNewsItem,
  createVma,
  createWeatherWarning,
  getIsoTime,
} from "../../../dev/testing/fixtures";
import { getFeedRows } from "./feedRows";

function getRowLabels(items, { filter = "all", countyCode = "22" } = {}) {
  const itemsByDataset = {
    vma: [],
    weather: [],
    news: [],
    traffic: [],
    police: [],
    ...items,
  };
  const rows = getFeedRows({
    itemsByDataset,
    filter,
    countyCode,
    now: Date.now(),
    t: (key) => key,
  });
  return rows.map((row) => row.heading ?? row.item.id);
}

test("an active VMA is pinned above newer items", () => {
  const labels = getRowLabels({
    vma: [createVma({ publishedAt: getIsoTime(-28) })],
    news: [createNewsItem()],
  });

  expect(labels).toEqual(["vma:alert-1", "Common.time.today", "news:1"]);
});

test("an ended VMA is listed by its time", () => {
  const vma = createVma({
    level: "none",
    endedAt: getIsoTime(-20),
    publishedAt: getIsoTime(-20),
  });

  expect(getRowLabels({ vma: [vma], news: [createNewsItem()] })).toEqual([
    "Common.time.today",
    "news:1",
    "Common.time.yesterday",
    "vma:alert-1",
  ]);
});

test("VMAs and news cover the country whatever the scope", () => {
  const items = {
    vma: [createVma()],
    news: [createNewsItem()],
    weather: [createWeatherWarning()],
  };

  expect(getRowLabels(items, { countyCode: "12" })).toEqual([
    "vma:alert-1",
    "Common.time.today",
    "news:1",
  ]);
});

test("a warning at sea belongs to no county", () => {
  expect(
    getRowLabels({ weather: [createWeatherWarning({ areas: [] })] }),
  ).toEqual([]);
});

test("the warnings filter leaves out SMHI's messages", () => {
  const weather = [createWeatherWarning({ level: "none" })];

  expect(getRowLabels({ weather }, { filter: "warnings" })).toEqual([]);
});
