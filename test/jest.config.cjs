require("dotenv/config");

const { availableParallelism } = require("node:os");
const path = require("node:path");

const rootDir = path.join(__dirname, "..");
const SUPPORT_DIRECTORY = "<rootDir>/test/support/app/jest";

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
const FLOW_PARSER = { syntax: "flow", all: true, components: true, enums: true, jsx: true };
const TYPESCRIPT_PARSER = { syntax: "typescript", tsx: true };

/** For packages and tests, which need no Babel plugin. `setup.ts` mocks the worklet runtime. */
function createSwcTransform(parser) {
  // As in React Native's Babel preset, a class field is an assignment.
  const transform = { useDefineForClassFields: false, react: { runtime: "automatic" } };
  return ["@swc/jest", { jsc: { parser, transform, target: "es2022" }, inputSourceMap: false }];
}

function createProject(platform, testDirectories) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Watch plugins are not a project option.
  delete preset.watchPlugins;

  return {
    ...preset,
    rootDir,
    displayName: platform,
    clearMocks: true,
    roots: ["<rootDir>/test"],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    transform: {
      "/(mobile|contracts)/src/.+\\.[jt]sx?$": `${SUPPORT_DIRECTORY}/appTransformer.cjs`,
      "\\.tsx?$": createSwcTransform(TYPESCRIPT_PARSER),
      "\\.jsx?$": createSwcTransform(FLOW_PARSER),
      // The first match applies, so the preset transforms only assets.
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      // These builds are already CommonJS.
      "/node_modules/(expo-router/build|.+/lib/commonjs)/.+\\.js$",
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/mobile/src/$1" },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Object"],
    globals: { PLATFORM: platform },
    setupFiles: [`${SUPPORT_DIRECTORY}/setPlatform.cjs`, ...preset.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/test/support/app/setup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  rootDir,
  globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.cjs`,
  globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.cjs`,
  // A worker often waits for its server. Five stay under PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 5),
  testSequencer: `${SUPPORT_DIRECTORY}/LostResponsesFirstSequencer.cjs`,
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["acceptance", "mobile"]),
    createProject("android", ["acceptance"]),
  ],
};
