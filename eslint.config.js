import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import jest from "eslint-plugin-jest";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNativeA11y from "eslint-plugin-react-native-a11y";
import globals from "globals";

const TEST_FILES = ["**/*.test.js"];
const PHONE_FILES = ["index.js", "src/**", "domain/**"];

// Node has these built-ins and Hermes does not, so no test would notice them.
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
].map((entry) => ({ ...entry, message: "Hermes lacks this built-in." }));

const IMPORT_TARGETS = {
  app: { regex: "^~/|(^|/)src/", message: "Only the app imports src/." },
  relay: {
    regex: "^(\\.\\./)+relay/|^@vardkase/relay",
    message: "Only the relay imports relay/.",
  },
  dev: { regex: "(^|/)dev/", message: "Only tests and tools import dev/." },
  platform: {
    regex: "/platform(/|$)",
    message: "Only index.js imports src/platform/.",
  },
  io: {
    regex: "^~/(network|storage)/",
    message: "Screens read stores, not the network or storage.",
  },
};

function forbidImports(files, targetNames) {
  const patterns = targetNames.map((name) => IMPORT_TARGETS[name]);
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default [
  { ignores: ["android/", "ios/", "build/", "dev/dist/", "**/.expo/"] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react },
    settings: { react: { version: "detect" }, "import/internal-regex": "^~/" },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-duplicates": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc" },
        },
      ],
      "react/jsx-uses-vars": "error",
    },
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["dev/**", "e2e/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: PHONE_FILES,
    languageOptions: {
      globals: { ...globals["shared-node-browser"], require: "readonly" },
    },
    rules: {
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["src/**", "dev/**"],
    plugins: {
      "react-hooks": reactHooks,
      "react-native-a11y": reactNativeA11y,
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat["jsx-runtime"].rules,
      ...reactHooks.configs.recommended.rules,
      ...reactNativeA11y.configs.all.rules,
      "react/prop-types": "off",
    },
  },
  {
    files: ["src/**/*.test.js", "dev/testing/**"],
    ...jest.configs["flat/recommended"],
    ignores: ["dev/testing/**/*.test.js"],
  },
  forbidImports(["index.js"], ["relay", "dev"]),
  forbidImports(["src/**"], ["relay", "dev", "platform"]),
  forbidImports(
    ["src/screens/**", "src/containers/**", "src/components/**"],
    ["relay", "dev", "platform", "io"],
  ),
  forbidImports(["relay/**"], ["app", "dev"]),
  forbidImports(["domain/**"], ["app", "relay", "dev"]),
];
