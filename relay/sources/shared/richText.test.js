import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { isHttpUrl } from "@vardkase/domain/urls.js";
import { escapeUTF8 } from "entities";
import fc from "fast-check";
import {
  assertProperty,
  sourceText,
} from "../../../dev/testing/arbitraries.js";
import { parseRichText } from "./richText.js";

describe("text", () => {
  const cases = [
    ["paragraphs", "<p>Ett\n två</p>\n<p>Tre</p>", "Ett två\n\nTre"],
    [
      "the case of a heading",
      "<h2>Så gör du</h2><p>Gå in</p>",
      "Så gör du\n\nGå in",
    ],
    ["bullets", "<ul>\n<li>Ett</li>\n<li>Två</li></ul>", "• Ett\n• Två"],
    [
      "numbered steps",
      "<ol><li>Gå in</li><li>Stäng</li></ol>",
      "1. Gå in\n2. Stäng",
    ],
    ["line breaks", "Ett<br>Två<br/><br />Tre", "Ett\nTvå\n\nTre"],
    ["a word across tags", "<p>in<b>om</b>hus <i>nu</i></p>", "inomhus nu"],
    [
      "table cells",
      "<table><tr><td>A</td><td>1</td></tr><tr><td>B</td></tr></table>",
      "A 1\nB",
    ],
    [
      "entities in HTML",
      "<p>R&ouml;k &amp;&nbsp;gas &lt;5</p>",
      "Rök &\u00a0gas <5",
    ],
    ["empty paragraphs", "<p>Ett</p><p>&nbsp;</p><p>Två</p>", "Ett\n\nTvå"],
    ["scripts", "<p>Ett</p><script>run()</script><style>p{}</style>", "Ett"],
    ["newlines in plain text", "\nEtt\nTvå\n\nTre\n", "Ett\nTvå\n\nTre"],
    ["entities in plain text", "10&nbsp;cm sn&ouml;", "10\u00a0cm snö"],
    [
      "signs in plain text",
      "Sikt <50 m, x<y, ?a=1&copy=2",
      "Sikt <50 m, x<y, ?a=1&copy=2",
    ],
  ];
  for (const [name, value, expected] of cases) {
    it(`handles ${name}`, () => {
      assert.equal(parseRichText(value).text, expected);
    });
  }
});

describe("links", () => {
  it("keeps the link text in the body and lists the link once", () => {
    const link =
      '<a href="https://example.se/?a=1&amp;b=2">våra <b>råd</b></a>';
    assert.deepEqual(parseRichText(`Läs ${link}, ${link}.`), {
      text: "Läs våra råd, våra råd.",
      links: [{ text: "våra råd", url: "https://example.se/?a=1&b=2" }],
    });
  });

  it("resolves a root-relative link", () => {
    const { links } = parseRichText(
      '<a href="/rad">Råd</a>',
      "https://example.se/a",
    );
    assert.equal(links[0].url, "https://example.se/rad");
  });

  for (const url of [
    "javascript:run()",
    "tel:112",
    "https: //example.se",
    "/rad",
  ]) {
    it(`drops the link ${url}`, () => {
      assert.deepEqual(parseRichText(`<a href="${url}">Text</a>`), {
        text: "Text",
        links: [],
      });
    });
  }
});

describe("properties", () => {
  it("keeps the words of any escaped text", () => {
    assertProperty(sourceText, (text) => {
      const result = parseRichText(`<p>${escapeUTF8(text)}</p>`);
      assert.deepEqual(result.text.split(/\s+/), text.split(/\s+/));
    });
  });

  it("returns only http(s) links for any markup", () => {
    const token = fc.oneof(
      fc.constantFrom(
        "<a href='",
        "'>",
        "</a>",
        "<li>",
        "</ol>",
        "<script>",
        "<br>",
      ),
      fc.constantFrom("//", "/", "https://", "intent:", "&#x0;", "<!--"),
      fc.string(),
    );
    assertProperty(fc.array(token, { maxLength: 30 }), (tokens) => {
      const { links } = parseRichText(tokens.join(""), "https://example.se/");
      assert.ok(links.every(({ url }) => isHttpUrl(url)));
    });
  });
});
