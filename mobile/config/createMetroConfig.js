const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The Metro configuration of the app and of both dev entries. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  // `inlineRequires` evaluates a module at its first use, so the launch skips unused libraries.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.relative(projectDirectory, require.resolve("../global.css")),
    // NativeWind's default rem is 14, which would shrink Tailwind's 4-point spacing scale.
    inlineRem: 16,
  });
};
