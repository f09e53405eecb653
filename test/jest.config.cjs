require("dotenv/config");

const { availableParallelism } = require("node:os");
const path = require("node:path");

const rootDir = path.join(__dirname, "..");
const SOURCE_FILE_PATTERN = "\\.[jt]sx?$";

// Prefixes of the packages that publish untranspiled sources.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@noble",
];

function createProject(platform, testDirectories) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Watch plugins are not a project option.
  delete preset.watchPlugins;
  const [transformer, { caller }] = preset.transform[SOURCE_FILE_PATTERN];
  const babelOptions = {
    configFile: path.join(rootDir, "mobile/babel.config.js"),
    // The shipped app is compiled, and memoisation changes when a component renders.
    caller: { ...caller, supportsReactCompiler: true },
  };

  return {
    ...preset,
    rootDir,
    displayName: platform,
    clearMocks: true,
    roots: ["<rootDir>/test"],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    transform: { ...preset.transform, [SOURCE_FILE_PATTERN]: [transformer, babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/mobile/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/support/app/setup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  rootDir,
  globalSetup: "<rootDir>/test/support/app/server/globalSetup.cjs",
  globalTeardown: "<rootDir>/test/support/app/server/globalTeardown.cjs",
  // Keeps the connection count under PostgreSQL's default limit of 100.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["acceptance", "mobile"]),
    createProject("android", ["acceptance"]),
  ],
};
