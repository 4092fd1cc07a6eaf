import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { escapeUTF8 } from "entities";
import { createPortalRecord } from "../../../dev/stub/data/newsArticles.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { assertFeedItem } from "../../../dev/testing/assertFeedItem.js";
import { parsePortalRecord } from "./parsePortalRecord.js";

const FULL_RECORD = createRecord({
  id: 7,
  updatedAt: Date.parse("2027-02-01T13:00:00Z"),
  headline: "Vattenläcka i centrum ",
  preamble: "En ledning har gått av.",
  paragraphs: ["Hämta vatten på torget.", "Ta med en dunk."],
  areas: [["County", "Gotlands län"]],
  links: [{ text: "Regionen", url: "https://example.se/vatten" }],
  web: "https://example.se/artikel",
});

function createRecord(fields) {
  const publishedAt = Date.parse("2027-02-01T12:00:00Z");
  return createPortalRecord({ publishedAt, ...fields });
}

function parseRecord(record) {
  return parsePortalRecord(record, (identifier) => `news:${identifier}`);
}

function parseFields(fields) {
  return parseRecord(createRecord(fields));
}

describe("fields", () => {
  it("maps a record to a news item", () => {
    const item = parseRecord(FULL_RECORD);
    assert.deepEqual(item, {
      ...item,
      id: "news:7",
      source: "crisis",
      kind: "news",
      level: "none",
      title: "Vattenläcka i centrum",
      body: "En ledning har gått av.\n\nHämta vatten på torget.\n\nTa med en dunk.",
      areas: ["0980"],
      areaLabel: "Gotlands län",
      publishedAt: "2027-02-01T12:00:00.000Z",
      updatedAt: "2027-02-01T13:00:00.000Z",
      validTo: null,
      sourceUrl: "https://example.se/artikel",
      links: [{ text: "Regionen", url: "https://example.se/vatten" }],
    });
  });

  it("reads PascalCase keys at every depth", () => {
    const json = JSON.stringify(FULL_RECORD).replace(/"\w+":/g, (key) =>
      key.replace(/\w/, (letter) => letter.toUpperCase()),
    );
    assert.deepEqual(parseRecord(JSON.parse(json)), parseRecord(FULL_RECORD));
  });

  it("reads HTML in bodyText and entities in the preamble", () => {
    const item = parseFields({
      preamble: "5&nbsp;cm",
      bodyText: "<p>Snö</p>",
      mobileBody: undefined,
    });
    assert.equal(item.body, "5\u00a0cm\n\nSnö");
  });

  it("merges the three kinds of links and drops the malformed", () => {
    const { links } = parseFields({
      links: [
        { text: "Fel", url: "https: //a.example.se/" },
        { text: "A", url: "https://a.example.se/" },
        null,
      ],
      bodyLinks: [{ text: null, url: "https://b.example.se/" }],
      paragraphs: ['<a href="https://c.example.se/">C</a>'],
    });
    assert.deepEqual(
      links.map((link) => link.text),
      ["A", "https://b.example.se/", "C"],
    );
  });

  it("never derives a warning from the headline, and keeps a stray placeholder", () => {
    const item = parseFields({
      headline: "Viktigt meddelande till allmänheten i Visby",
      paragraphs: ["{0}."],
    });
    assert.deepEqual(
      [item.kind, item.level, item.body],
      ["news", "none", "{0}."],
    );
  });

  it("leaves out a test record", () => {
    assert.equal(parseFields({ IsTest: true }), null);
  });

  it("refuses a text of over 100,000 characters", () => {
    const mobileBody = "<div>".repeat(20_001);
    assert.throws(() => parseFields({ mobileBody }), /more than 100000/);
  });

  it("names the field of a malformed record", () => {
    assert.throws(
      () => parseFields({ published: "i går" }),
      /record\/published/,
    );
  });
});

describe("areas", () => {
  const SWEDEN = ["Country", "Sverige"];
  const cases = [
    ["Sverige alone", [SWEDEN], [], true],
    ["Sverige and another country", [SWEDEN, ["Country", "Norge"]], [], true],
    [
      "Sverige beside a county",
      [SWEDEN, ["County", "Gotlands län"]],
      ["0980"],
      false,
    ],
    [
      "Sverige beside an unknown locality",
      [SWEDEN, ["PoI", "Roma"]],
      [],
      false,
    ],
    ["another country", [["Country", "Finland"]], [], false],
    ["an empty list", [], [], false],
    [
      "integer types",
      [
        [1, "Sverige"],
        [2, "Gotlands län"],
      ],
      ["0980"],
      false,
    ],
    ["a locality that is a municipality", [["PoI", "Kiruna"]], ["2584"], false],
    [
      "a locality with a namesake",
      [
        ["County", "Gotlands län"],
        ["PoI", "Berg"],
      ],
      ["0980"],
      false,
    ],
  ];
  for (const [name, areas, expectedCodes, isNationwide] of cases) {
    it(`resolves ${name}`, () => {
      const item = parseFields({ areas });
      assert.deepEqual(
        [item.areas, item.isNationwide],
        [expectedCodes, isNationwide],
      );
    });
  }

  const codeByName = {
    "Sundsvalls kommun": "2281",
    "Borås stad": "1490",
    " GÖTEBORGS STAD ": "1480",
    "Falu kommun": "2080",
    "Håbo kommun": "0305",
    Habo: "0643",
  };
  for (const [name, code] of Object.entries(codeByName)) {
    it(`resolves the municipality "${name}"`, () => {
      assert.deepEqual(parseFields({ areas: [["Municipality", name]] }).areas, [
        code,
      ]);
    });
  }

  it("ignores the coordinates of the earlier format", () => {
    const area = [
      {
        Type: "County",
        Description: "Gotlands län",
        Coordinate: "18.5,57.5 0",
      },
    ];
    assert.equal(parseFields({ area }).geometry, null);
  });
});

describe("properties", () => {
  it("keeps any plain text unchanged", () => {
    assertProperty(sourceText, (text) => {
      const item = parseFields({
        headline: escapeUTF8(text),
        bodyText: escapeUTF8(text),
      });
      assert.deepEqual([item.title, item.body], [text, text]);
    });
  });

  it("returns a valid item or a validation error for any corrupted record", () => {
    assertProperty(mutateJson(FULL_RECORD), (record) => {
      try {
        const item = parseRecord(record);
        if (item) assertFeedItem(item);
      } catch (error) {
        assert.match(error.message, /^record.* must /);
      }
    });
  });
});
