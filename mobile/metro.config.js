const { createMetroConfig } = require("./config/createMetroConfig");

const config = createMetroConfig(__dirname);
// Metro's cache key omits inlined variables, so a build could ship an earlier build's API address.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
