// Paths in an exported source map start at the project root.
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench|relay|scripts)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.js$/;

/** Returns the files in `sourceMap` that must not ship in the app. */
export function findForbiddenSources({ sources }) {
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(
      "The source map does not list index.js at the project root, so its paths cannot be checked",
    );
  }
  return sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
}
