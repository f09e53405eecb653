const { once } = require("node:events");

module.exports = async function stopServerHost() {
  const { serverHost } = globalThis;
  serverHost.disconnect();
  await once(serverHost, "exit");
};
