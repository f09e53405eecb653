const { createMetroConfig } = require("../../mobile/config/createMetroConfig");

module.exports = createMetroConfig(__dirname);
