import { availableParallelism } from "node:os";

// Packages that ship only ES modules or Flow, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "@?expo",
  "cheap-ruler",
  "geokdbush",
  "kdbush",
  "lineclip",
  "p-limit",
  "robust-predicates",
  "standard-navigation",
  "supercluster",
  "tinyqueue",
  "yocto-queue",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.js"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    ],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jestSetup.js"],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which on two cores is half.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file also pays for a cold transform cache.
  testTimeout: 120_000,
};
