/** Returns whether `value` is an absolute http(s) URL, the only kind of source link that is opened. */
export function isHttpUrl(value) {
  return typeof value === "string" && /^https?:\/\/[^\s/?#]\S*$/i.test(value);
}

/** Returns the host of an http(s) URL without "www.", to tell the user where a link leads. */
export function getDisplayHost(url) {
  try {
    return new URL(url).hostname.replace(/^www\./, "");
  } catch {
    return url;
  }
}
