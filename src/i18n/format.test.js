import { getMunicipalityCodesInCounty } from "@vardkase/domain/municipalities.js";
import { createStores } from "~/stores";
import { createFakeServices } from "../../dev/services/createFakeServices";
import {
  formatDistance,
  formatInteger,
  formatMunicipalities,
  formatTime,
  formatValidity,
} from "./format";
import { createI18n } from ".";

const { t } = createI18n(createStores(createFakeServices()));
const NOW = Date.parse("2027-01-13T13:32:00Z");

test.each([
  ["2027-01-13T08:05:00Z", "09:05"],
  ["2027-01-12T22:59:00Z", "i går 23:59"],
  ["2027-01-13T23:00:00Z", "i morgon 00:00"],
  ["2027-07-08T10:00:00Z", "8 juli 12:00"],
  ["2026-12-24T14:00:00Z", "24 dec 2026 15:00"],
])("formatTime shows %s as %s", (time, expected) => {
  expect(formatTime(time, NOW, t)).toBe(expected);
});

test("formatValidity names an open end", () => {
  const item = { validFrom: "2027-01-13T15:00:00Z", validTo: null };

  expect(formatValidity(item, NOW, t)).toBe(
    "Från i dag 16:00 och tills vidare",
  );
});

test("formatValidity gives both ends a year if they differ in it", () => {
  const item = {
    validFrom: "2026-06-13T10:00:00Z",
    validTo: "2027-07-28T10:00:00Z",
  };

  expect(formatValidity(item, NOW, t)).toBe(
    "13 juni 2026 12:00 – 28 juli 2027 12:00",
  );
});

test.each(["vma", "burnBan"])("formatValidity gives a %s no end", (kind) => {
  const item = { kind, validFrom: null, validTo: "2027-01-14T01:00:00Z" };

  expect(formatValidity(item, NOW, t)).toBeNull();
});

test.each([
  [3, "10 m"],
  [144, "140 m"],
  [996, "1,0 km"],
  [2440, "2,4 km"],
  [9960, "10 km"],
])("formatDistance shows %d metres as %s", (meters, expected) => {
  expect(formatDistance(meters, t)).toBe(expected.replace(" ", "\u00a0"));
});

test("formatInteger groups thousands", () => {
  expect(formatInteger(6522, t)).toBe("6\u00a0522");
});

test("formatMunicipalities names a whole county once", () => {
  const areas = ["2281", ...getMunicipalityCodesInCounty("10")];

  expect(formatMunicipalities({ areas }, t)).toBe("Sundsvall, Blekinge län");
});
