import { isHttpUrl } from "@vardkase/domain/urls.js";
import { decodeHTMLStrict } from "entities";
import { Parser } from "htmlparser2";

// A "<" in plain text, as in "sikt <50 m" or "<namn>", must not start a tag.
const HTML_TAG_PATTERN = /<\/[a-z][a-z\d]*>|<(a|br|div|hr|img|li|p)[\s/>]/i;
const HIDDEN_TAG_PATTERN = /^(script|style|template|title)$/;
const PARAGRAPH_TAG_PATTERN =
  /^(p|div|h[1-6]|ul|ol|dl|table|blockquote|section|article|figure|hr)$/;
const LINE_TAG_PATTERN = /^(li|tr|dt|dd)$/;
const CELL_TAG_PATTERN = /^(td|th)$/;

/** Returns `links` without duplicates and without those that are not http(s). A blank text becomes the URL. */
export function selectHttpLinks(links) {
  const linkByUrl = new Map();
  for (const { text, url } of links) {
    if (isHttpUrl(url) && URL.canParse(url) && !linkByUrl.has(url)) {
      linkByUrl.set(url, { text: text.trim() || url, url });
    }
  }
  return [...linkByUrl.values()];
}

function resolveUrl(href, baseUrl) {
  const isRelative = href.startsWith("/") && URL.canParse(href, baseUrl);
  return isRelative ? new URL(href, baseUrl).href : href;
}

/** Collects text, collapsing whitespace as a browser does. A separator is written only between words. */
function createTextWriter() {
  const separators = ["", " ", "\n", "\n\n"];
  let text = "";
  let separator = "";
  let prefix = "";

  function addSeparator(nextSeparator) {
    if (separators.indexOf(nextSeparator) > separators.indexOf(separator)) {
      separator = nextSeparator;
    }
  }

  function write(chunk) {
    chunk.split(/[ \t\r\n]+/).forEach((word, index) => {
      if (index > 0) addSeparator(" ");
      // Editors pad with paragraphs that hold only a no-break space.
      const isPadding = word.trim() === "" && separator.startsWith("\n");
      if (word === "" || isPadding) return;
      text += separator + prefix + word;
      separator = "";
      prefix = "";
    });
  }

  return {
    addSeparator,
    write,
    breakLine: () => addSeparator(separator === "\n" ? "\n\n" : "\n"),
    setPrefix: (value) => (prefix = value),
    getText: () => text.trim(),
  };
}

function parseHtml(html, baseUrl) {
  const writer = createTextWriter();
  const links = [];
  const openLists = [];
  let openLink = null;
  let hiddenDepth = 0;

  function separateElement(name) {
    if (PARAGRAPH_TAG_PATTERN.test(name)) writer.addSeparator("\n\n");
    if (LINE_TAG_PATTERN.test(name)) writer.addSeparator("\n");
    if (CELL_TAG_PATTERN.test(name)) writer.addSeparator(" ");
  }

  new Parser({
    onopentag(name, { href }) {
      separateElement(name);
      if (HIDDEN_TAG_PATTERN.test(name)) hiddenDepth += 1;
      if (name === "br") writer.breakLine();
      if (name === "ul" || name === "ol") openLists.push({ name, count: 0 });
      if (name === "li") {
        const list = openLists.at(-1);
        writer.setPrefix(list?.name === "ol" ? `${++list.count}. ` : "• ");
      }
      if (name === "a" && href) {
        openLink = { text: "", url: resolveUrl(href.trim(), baseUrl) };
        links.push(openLink);
      }
    },
    ontext(chunk) {
      if (hiddenDepth > 0) return;
      writer.write(chunk);
      if (openLink) openLink.text += chunk.replace(/[ \t\r\n]+/g, " ");
    },
    onclosetag(name) {
      separateElement(name);
      if (HIDDEN_TAG_PATTERN.test(name)) hiddenDepth -= 1;
      if (name === "ul" || name === "ol") openLists.pop();
      if (name === "li") writer.setPrefix("");
      if (name === "a") openLink = null;
    },
  }).end(html);

  return { text: writer.getText(), links: selectHttpLinks(links) };
}

/**
 * Reduces a field that holds either HTML or plain text with entities to `{ text, links }`.
 * The words stay as they are. Root-relative links are resolved against `baseUrl`.
 */
export function parseRichText(value, baseUrl) {
  return HTML_TAG_PATTERN.test(value)
    ? parseHtml(value, baseUrl)
    : { text: decodeHTMLStrict(value).trim(), links: [] };
}
