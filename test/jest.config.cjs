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
  const { [SOURCE_FILE_PATTERN]: sourceTransform, ...assetTransforms } = preset.transform;
  // Metro passes the same `engine`, which leaves classes and async functions untransformed.
  const caller = { ...sourceTransform[1].caller, engine: "hermes" };
  const appOptions = {
    configFile: path.join(rootDir, "mobile/babel.config.js"),
    // The shipped app is compiled, and memoisation changes when a component renders.
    caller: { ...caller, supportsReactCompiler: true },
  };
  // Metro does not run React Compiler on packages, and `setup.ts` mocks the worklet runtime.
  const packageOptions = {
    babelrc: false,
    configFile: false,
    inputSourceMap: false,
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    caller,
  };

  return {
    ...preset,
    rootDir,
    displayName: platform,
    clearMocks: true,
    roots: ["<rootDir>/test"],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    transform: {
      ...assetTransforms,
      [`/node_modules/.+${SOURCE_FILE_PATTERN}`]: ["babel-jest", packageOptions],
      [SOURCE_FILE_PATTERN]: ["babel-jest", appOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      // These builds are already CommonJS.
      "/node_modules/(expo-router/build|.+/lib/commonjs)/.+\\.js$",
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/mobile/src/$1" },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Object"],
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
  testSequencer: "<rootDir>/test/support/app/ProjectSequencer.cjs",
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["acceptance", "mobile"]),
    createProject("android", ["acceptance"]),
  ],
};
