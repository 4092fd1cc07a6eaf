import { isHttpUrl } from "@vardkase/domain/urls.js";
import en from "~/i18n/locales/en";
import sv from "~/i18n/locales/sv";
import { CHECKLISTS } from "./checklists";
import { GUIDES } from "./guides";
import { getTones, SIGNALS } from "./signals";
import { getSourceUrl } from "./sources";

const ITEM_IDS = CHECKLISTS.flatMap(({ itemIds }) => itemIds);
const TEXT = expect.stringMatching(/\S/);

const getIds = (entries) => entries.map(({ id }) => id);
const mapIdsTo = (ids, value) =>
  Object.fromEntries(ids.map((id) => [id, value]));

test("item ids are unique across the checklists", () => {
  expect([...new Set(ITEM_IDS)]).toEqual(ITEM_IDS);
});

test("the guides link to checklists that exist", () => {
  const linkedIds = GUIDES.flatMap(({ checklistIds }) => checklistIds);

  expect(getIds(CHECKLISTS)).toEqual(expect.arrayContaining(linkedIds));
});

describe.each(Object.entries({ sv, en }))(
  "the %s catalogue",
  (language, catalogue) => {
    test("has text and advice for exactly the bundled lists and items", () => {
      expect(catalogue.checklists).toEqual({
        list: mapIdsTo(getIds(CHECKLISTS), { title: TEXT, intro: TEXT }),
        item: mapIdsTo(ITEM_IDS, { text: TEXT, advice: TEXT }),
      });
    });

    test("describes each signal", () => {
      expect(catalogue.signals.signal).toEqual(
        mapIdsTo(getIds(SIGNALS), {
          name: TEXT,
          meaning: TEXT,
          pattern: TEXT,
          action: TEXT,
        }),
      );
    });

    test.each(getIds(GUIDES))(
      "keeps the guide %s within five steps",
      (guideId) => {
        expect(
          catalogue.guides.guide[guideId].steps.length,
        ).toBeLessThanOrEqual(5);
      },
    );

    test("names a web page for each source", () => {
      for (const sourceId of [...CHECKLISTS, ...GUIDES].flatMap(
        ({ sourceIds }) => sourceIds,
      )) {
        expect(catalogue.prepare.sources[sourceId]).toEqual(TEXT);
        expect(isHttpUrl(getSourceUrl(sourceId, language))).toBe(true);
      }
    });
  },
);

test.each([
  ["vma", 120, ["0-7", "21-28", "42-49", "63-70", "84-91", "105-112"]],
  ["airRaid", 10, ["0-2", "4-6", "8-10"]],
  ["heightenedAlert", 60, ["0-30", "45-60"]],
  ["allClear", 90, ["0-30"]],
])(
  "the tones of the signal %s in its first %i s",
  (signalId, windowSeconds, expected) => {
    const signal = SIGNALS.find(({ id }) => id === signalId);

    const tones = getTones(signal, windowSeconds);

    expect(
      tones.map((tone) => `${tone.startSeconds}-${tone.endSeconds}`),
    ).toEqual(expected);
  },
);
