import fc from "fast-check";

const SEED = 20270110;
const RUN_COUNT = 300;

/** Checks `predicate` on values of `arbitrary`, with a fixed seed so that every run is the same. */
export function assertProperty(arbitrary, predicate) {
  const property = fc.property(arbitrary, (value) => void predicate(value));
  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

/** Any Unicode text that is not blank and has no whitespace at its ends. */
export const sourceText = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
      fc.constantFrom(..."abcÅÄÖåäö <>&\"'{}\n"),
    ),
    minLength: 1,
  })
  .map((text) => text.trim())
  .filter((text) => text !== "");

function listPaths(value, path = []) {
  const children =
    typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [
    path,
    ...children.flatMap(([key, child]) => listPaths(child, [...path, key])),
  ];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  if (typeof value !== "object" || value === null) return value;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

/** Copies of `json` in which one to three values, at any depth, are removed or replaced by any JSON. */
export function mutateJson(json) {
  const mutation = fc.tuple(
    fc.constantFrom(...listPaths(json)),
    fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }),
  );
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const mutated = mutations.reduce(
      (value, [path, replacement]) => replaceAtPath(value, path, replacement),
      json,
    );
    return JSON.parse(JSON.stringify(mutated ?? null));
  });
}
