import { findMunicipalityByName } from "@vardkase/domain/municipalities.js";
import { MAX_COLUMN_INTEGER } from "@vardkase/domain/shelters/columns.js";
import { BOUNDS } from "@vardkase/domain/shelters/format.js";
import {
  compileAssertion,
  deduplicateBy,
  parseRecords,
  TEXT_SCHEMA,
} from "../shared/records.js";

const assertFeature = compileAssertion({
  type: "object",
  required: ["attributes", "geometry"],
  properties: {
    attributes: {
      type: "object",
      required: ["Skyddsrumsnr", "Gatuadress", "Kommunnamn", "AntalPlatser"],
      properties: {
        Skyddsrumsnr: { ...TEXT_SCHEMA, maxLength: 20 },
        Gatuadress: { type: ["string", "null"], maxLength: 500 },
        Kommunnamn: { type: ["string", "null"] },
        AntalPlatser: {
          type: "integer",
          minimum: 0,
          maximum: MAX_COLUMN_INTEGER,
        },
      },
    },
    geometry: {
      type: "object",
      required: ["x", "y"],
      properties: {
        x: { type: "number", minimum: BOUNDS.west, maximum: BOUNDS.east },
        y: { type: "number", minimum: BOUNDS.south, maximum: BOUNDS.north },
      },
    },
  },
});

/** Maps ArcGIS `features` to `{ shelters, skippedCount }`, with one Shelter for each number. */
export function parseShelters(features, { boundaries, logger }) {
  const codeByName = new Map();

  // The name is more exact than the simplified boundaries, which serve only for an unknown one.
  function getMunicipalityCode(name, position) {
    if (!codeByName.has(name)) {
      codeByName.set(name, findMunicipalityByName(name)?.code ?? null);
    }
    const code =
      codeByName.get(name) ?? boundaries.findMunicipalityCode(position);
    if (code === null)
      throw new Error(
        "Kommunnamn is unknown and geometry is in no municipality",
      );
    return code;
  }

  function parseFeature(feature) {
    assertFeature(feature);
    const { attributes, geometry } = feature;
    const position = { lat: geometry.y, lon: geometry.x };
    return {
      id: attributes.Skyddsrumsnr.trim(),
      address: attributes.Gatuadress?.trim() ?? "",
      municipalityCode: getMunicipalityCode(
        attributes.Kommunnamn ?? "",
        position,
      ),
      capacity: attributes.AntalPlatser,
      lat: position.lat,
      lon: position.lon,
    };
  }

  const { items, skippedCount } = parseRecords(features, parseFeature, {
    label: "shelter",
    logger,
  });
  const unknownNames = [...codeByName.keys()].filter(
    (name) => codeByName.get(name) === null,
  );
  if (unknownNames.length > 0) {
    logger.warn(
      { unknownNameCount: unknownNames.length, firstName: unknownNames[0] },
      "Located shelters with an unknown Kommunnamn by position",
    );
  }
  return { shelters: deduplicateBy(items, "id"), skippedCount };
}
