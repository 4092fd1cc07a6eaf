/** Returns whether `value` is an absolute http(s) URL, the only kind of source link that is opened. */
export function isHttpUrl(value) {
  return typeof value === "string" && /^https?:\/\/[^\s/?#]+\S*$/i.test(value);
}
