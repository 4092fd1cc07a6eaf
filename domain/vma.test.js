import assert from "node:assert/strict";
import { describe, it } from "node:test";
import {
  createVmaAlert,
  createVmaCancel,
} from "../dev/stub/data/vmaMessages.js";
import {
  assertProperty,
  mutateJson,
  sourceText,
} from "../dev/testing/arbitraries.js";
import { assertFeedItem } from "../dev/testing/assertFeedItem.js";
import { getMunicipalityCodesInCounty } from "./municipalities.js";
import { DAY_MS, MINUTE_MS } from "./time.js";
import { endVmaItem, parseVmaFeed } from "./vma.js";

const NOW = Date.parse("2027-02-01T12:00:00Z");

function createAlert(options) {
  return createVmaAlert({ sentAt: NOW, serial: "1", ...options });
}

function parseAlerts(...alerts) {
  return parseVmaFeed({ alerts }, NOW);
}

function parseItem(options) {
  return parseAlerts(createAlert(options)).items[0];
}

function parseItemWithInfo(fields) {
  return parseItem({ info: [{ ...createAlert().info[0], ...fields }] });
}

describe("an Alert", () => {
  it("becomes a complete FeedItem", () => {
    const item = parseItem({
      description: "Gå inomhus.\r\n\r\nStäng fönster.",
      englishDescription: "Go indoors.",
    });
    assert.deepEqual(item, {
      id: "vma:SRCAP1",
      incidentId: "vma:SRVMA1",
      source: "crisis",
      kind: "vma",
      level: "vma",
      title: "Viktigt meddelande till allmänheten (VMA)",
      body: "Gå inomhus.\r\n\r\nStäng fönster.",
      areas: ["2281"],
      isNationwide: false,
      areaLabel: "Sundsvalls kommun (Västernorrlands län)",
      eventType: null,
      roadNumber: null,
      geometry: null,
      publishedAt: "2027-02-01T12:00:00.000Z",
      updatedAt: "2027-02-01T12:00:00.000Z",
      validFrom: null,
      validTo: "2027-02-08T12:00:00.000Z",
      endedAt: null,
      sourceUrl: "https://om.sverigesradio.se/vma",
      links: [],
      translations: {
        en: {
          title: "Important Public Announcement (IPA)",
          body: "Go indoors.",
        },
      },
    });
  });

  it("takes its text by language and not by index", () => {
    const info = createAlert().info.reverse();
    assert.deepEqual(parseItem({ info }), parseItem());
  });

  it("keeps its id when English is added", () => {
    const swedishItem = parseItem({ englishDescription: null });
    assert.deepEqual(swedishItem.translations, {});
    assert.equal(swedishItem.id, parseItem().id);
  });

  it("stays active for more than 24 hours", () => {
    assert.equal(parseItem({ sentAt: NOW - 2 * DAY_MS }).level, "vma");
  });

  it("is left out after expires", () => {
    assert.equal(parseItem({ sentAt: NOW - 7 * DAY_MS }), undefined);
  });

  it("is open-ended without expires", () => {
    assert.equal(parseItemWithInfo({ expires: undefined }).validTo, null);
  });

  it("drops a link that is not http(s)", () => {
    assert.equal(parseItemWithInfo({ web: "javascript:1" }).sourceUrl, null);
  });
});

describe("areas", () => {
  it("expands a county code to its municipalities", () => {
    const { areas } = parseItem({ geocodes: ["20"] });
    assert.deepEqual(areas, getMunicipalityCodesInCounty("20"));
    assert.equal(areas.length, 15);
  });

  it("keeps leading zeros and lists a repeated code once", () => {
    const item = parseItem({ geocodes: ["0980", "0180", "0180", "09"] });
    assert.deepEqual(item.areas, ["0180", "0980"]);
  });

  it("is nationwide for the code 00", () => {
    assert.equal(parseItem({ geocodes: ["00", "2281"] }).isNationwide, true);
  });

  for (const area of [null, [], [{ geocode: [{ value: "9999" }] }]]) {
    it(`is nationwide for the unreadable area ${JSON.stringify(area)}`, () => {
      assert.equal(parseItemWithInfo({ area }).isNationwide, true);
    });
  }
});

describe("messages that are not warnings", () => {
  const expected = {
    items: [],
    cancellations: [],
    cancelledItems: [],
    skippedCount: 0,
  };

  it("ignores the quarterly siren test", () => {
    const alert = createAlert({ status: "Exercise", geocodes: ["00"] });
    assert.deepEqual(parseAlerts(alert), expected);
  });

  it("ignores a Test message that is sent in the future", () => {
    const alert = createAlert({ status: "Test" });
    const cancel = createVmaCancel(alert, NOW + 8 * MINUTE_MS);
    assert.deepEqual(parseAlerts(cancel), expected);
  });

  it("ignores a message that is not public", () => {
    assert.deepEqual(parseAlerts(createAlert({ scope: "Private" })), expected);
  });

  it("reads an empty list as no warnings", () => {
    assert.deepEqual(parseAlerts(), expected);
  });
});

describe("Cancel and Update", () => {
  const alert = createAlert({ sentAt: NOW - 30 * MINUTE_MS });
  const cancel = createVmaCancel(alert, NOW);

  it("reports a Cancel, which has no text or area, as no item", () => {
    const { items, cancellations } = parseAlerts(cancel);
    assert.deepEqual(items, []);
    assert.deepEqual(cancellations, [
      {
        id: "vma:SRCAP1C",
        incidentId: "vma:SRVMA1",
        sentAt: "2027-02-01T12:00:00.000Z",
        referencedIds: ["vma:SRCAP1"],
      },
    ]);
  });

  it("does not read a Cancel that has text as a warning", () => {
    assert.deepEqual(parseAlerts({ ...cancel, info: alert.info }).items, []);
  });

  it("separates an Alert that the same response cancels", () => {
    const { items, cancelledItems } = parseAlerts(alert, cancel);
    assert.deepEqual(items, []);
    assert.equal(cancelledItems[0].id, "vma:SRCAP1");
  });

  it("matches a Cancel without incidents on the referenced identifier alone", () => {
    const references = "sender,SRCAP1,2027-02-01T01:00:00+01:00";
    const { items } = parseAlerts(alert, {
      ...cancel,
      incidents: null,
      references,
    });
    assert.deepEqual(items, []);
  });

  it("lets an Update replace its Alert under a new id", () => {
    const update = createAlert({ identifier: "SRCAP2", msgType: "Update" });
    const { items } = parseAlerts(update, alert);
    assert.deepEqual(
      items.map(({ id, incidentId }) => [id, incidentId]),
      [["vma:SRCAP2", "vma:SRVMA1"]],
    );
  });

  it("ends an item with its text and areas intact, for 12 hours", () => {
    const [item] = parseAlerts(alert).items;
    assert.deepEqual(endVmaItem(item, parseAlerts(cancel).cancellations[0]), {
      ...item,
      id: "vma:SRCAP1C",
      level: "none",
      updatedAt: "2027-02-01T12:00:00.000Z",
      endedAt: "2027-02-01T12:00:00.000Z",
      validTo: "2027-02-02T00:00:00.000Z",
    });
  });
});

describe("broken responses", () => {
  for (const json of [null, [], {}, "<html>", { alerts: null }]) {
    it(`throws for ${JSON.stringify(json)}`, () => {
      assert.throws(() => parseVmaFeed(json, NOW), /no alerts array/);
    });
  }

  it("throws if every record is malformed", () => {
    assert.throws(() => parseAlerts({}, null), /All 2 VMA records/);
  });

  const malformedFields = [
    { status: "Skarp" },
    { scope: null },
    { msgType: "Revoke" },
    { identifier: "" },
    { sent: "i går" },
    { info: null },
    { msgType: "Cancel", incidents: null },
  ];
  for (const fields of malformedFields) {
    it(`skips a record with ${JSON.stringify(fields)} and keeps the rest`, () => {
      const feed = parseAlerts(
        createAlert({ serial: "2", ...fields }),
        createAlert(),
      );
      assert.equal(feed.skippedCount, 1);
      assert.deepEqual(feed.items, [parseItem()]);
    });
  }
});

describe("properties", () => {
  it("keeps any description unchanged", () => {
    assertProperty(sourceText, (description) => {
      assert.equal(parseItem({ description }).body, description);
    });
  });

  it("returns valid items, and the intact warning, beside any corrupted message", () => {
    const alert = createAlert({ serial: "2", geocodes: ["0180", "14"] });
    for (const message of [alert, createVmaCancel(alert, NOW)]) {
      assertProperty(mutateJson(message), (corruptedMessage) => {
        const { items } = parseAlerts(createAlert(), corruptedMessage);
        items.forEach(assertFeedItem);
        assert.deepEqual(items[0], parseItem());
      });
    }
  });
});
