const { fork } = require("node:child_process");
const path = require("node:path");

const SERVER_HOST_PATH = path.join(__dirname, "../../server/serverHost.ts");

module.exports = async function startServerHost() {
  const serverHost = fork(SERVER_HOST_PATH, { execArgv: ["--import", "tsx"] });
  globalThis.serverHost = serverHost;
  // Jest's workers inherit the environment.
  process.env.SERVER_HOST_URL = await new Promise((resolve, reject) => {
    serverHost.once("message", resolve);
    serverHost.once("exit", (code) => reject(new Error(`serverHost exited with code ${code}`)));
  });
};
