const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// Metro's cache key omits inlined variables, so a build could ship an earlier build's API address.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL;

// NativeWind's default rem is 14, which would shrink Tailwind's 4-point spacing scale.
module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
