import en from "./locales/en";
import sv from "./locales/sv";

/** Returns "key: placeholders" for every string below `node`. */
function listEntries(node, path = []) {
  if (typeof node !== "string") {
    return Object.entries(node).flatMap(([key, child]) =>
      listEntries(child, [...path, key]),
    );
  }
  // A singular form may spell its count out.
  const placeholders = (node.match(/{{\w+}}/g) ?? []).filter(
    (name) => name !== "{{count}}",
  );
  return [`${path.join(".")}: ${[...new Set(placeholders)].sort()}`];
}

test("Swedish and English have the same keys and placeholders", () => {
  expect(listEntries(en).sort()).toEqual(listEntries(sv).sort());
});

test("no phone number can break across lines", () => {
  expect(JSON.stringify({ en, sv })).not.toMatch(/113 13|114 14/);
});
