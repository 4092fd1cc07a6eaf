import { isDeepStrictEqual } from "node:util";
import { isExpired } from "@vardkase/domain/feedItem.js";
import { parseIsoTimestamp } from "@vardkase/domain/isoTimestamp.js";
import Ajv from "ajv";
import { SourceError } from "../../SourceError.js";

const ajv = new Ajv({
  allowUnionTypes: true,
  formats: { "iso-timestamp": (value) => parseIsoTimestamp(value) !== null },
});

/** JSON Schema of a string that is not blank. */
export const TEXT_SCHEMA = { type: "string", pattern: "\\S" };

/** JSON Schema of a string that parseIsoTimestamp accepts. */
export const TIMESTAMP_SCHEMA = { type: "string", format: "iso-timestamp" };

/** Returns a function that tells whether its argument matches the JSON Schema `schema`. */
export function compileSchema(schema) {
  return ajv.compile(schema);
}

/** Returns a function that throws, naming the field, unless its argument matches `schema`. */
export function compileAssertion(schema) {
  const validate = compileSchema(schema);
  return function assertRecord(record) {
    if (!validate(record)) {
      throw new Error(ajv.errorsText(validate.errors, { dataVar: "record" }));
    }
  };
}

/**
 * Maps `records` with `parseRecord`, which returns an item, returns null to leave a valid record
 * out, or throws for a malformed one. Malformed records are counted and logged once for each call.
 * Throws a SourceError if `records` is not an array or all of them are malformed.
 */
export function parseRecords(records, parseRecord, { label, logger }) {
  if (!Array.isArray(records)) {
    throw new SourceError(`${label} response is not an array of records`);
  }
  const items = [];
  const errors = [];
  for (const record of records) {
    try {
      const item = parseRecord(record);
      if (item !== null) items.push(item);
    } catch (error) {
      errors.push(error);
    }
  }
  const skippedCount = errors.length;
  if (skippedCount === 0) return { items, skippedCount };

  const firstError = errors[0].message;
  if (skippedCount === records.length) {
    throw new SourceError(
      `All ${skippedCount} ${label} records are malformed: ${firstError}`,
    );
  }
  logger.warn(
    { skippedCount, firstError },
    `Skipped malformed ${label} records`,
  );
  return { items, skippedCount };
}

/** Returns `items` with one item for each value of `key`: the last one. */
export function deduplicateBy(items, key) {
  return [...new Map(items.map((item) => [item[key], item])).values()];
}

/** Returns `previousPayload` itself if `payload` equals it, which tells the poller that nothing changed. */
export function reuseUnchangedPayload(previousPayload, payload) {
  return isDeepStrictEqual(previousPayload, payload)
    ? previousPayload
    : payload;
}

/** The `selectItems` of a topic in which every item can notify until it expires. */
export function selectUnexpiredItems(payload, now) {
  return payload.items.filter((item) => !isExpired(item, now));
}
