import { parseItemLink } from "./deepLinks";

test.each([
  ["vardkase://item/smhi%3A1%3A2", "smhi:1:2"],
  ["vardkase://item/vma:1?from=sms", "vma:1"],
  ["vardkase://item/%E0%A4%A", null],
  ["vardkase://settings", null],
  ["https://example.org/item/1", null],
])("parseItemLink reads %s as %s", (url, expected) => {
  expect(parseItemLink(url)).toBe(expected);
});
