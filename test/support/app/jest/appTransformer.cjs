// The app's Babel transform. Jest's cache is per project, so this adds one for both platforms.
const { existsSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { createTransformer } = require("babel-jest");
const writeFileAtomic = require("write-file-atomic");

const babelTransformer = createTransformer({
  configFile: path.join(__dirname, "../../../../mobile/babel.config.js"),
  // As under Metro. The shipped app is compiled, and memoisation changes when a component renders.
  caller: { name: "metro", bundler: "metro", engine: "hermes", supportsReactCompiler: true },
});

exports.getCacheKey = babelTransformer.getCacheKey;

exports.process = (source, filePath, { config }) => {
  // `configString` is part of the cache key, and differs between the projects.
  const options = { config, configString: "" };
  const cacheKey = babelTransformer.getCacheKey(source, filePath, options);
  const cachePath = path.join(config.cacheDirectory, `app-${cacheKey}.json`);
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, "utf8"));

  const output = babelTransformer.process(source, filePath, options);
  writeFileAtomic.sync(cachePath, JSON.stringify(output), { fsync: false });
  return output;
};
