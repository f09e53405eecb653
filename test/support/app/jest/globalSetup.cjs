const { fork } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { Worker } = require("jest-worker");

const SOURCE_DIRECTORIES = ["mobile/src", "contracts/src"];
const SERVER_HOST_PATH = path.join(__dirname, "../../server/serverHost.ts");

async function startServerHost() {
  const serverHost = fork(SERVER_HOST_PATH, { execArgv: ["--import", "tsx"] });
  globalThis.serverHost = serverHost;
  // Jest's workers inherit the environment.
  process.env.SERVER_HOST_URL = await new Promise((resolve, reject) => {
    serverHost.once("message", resolve);
    serverHost.once("exit", (code) => reject(new Error(`serverHost exited with code ${code}`)));
  });
}

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.[jt]sx?$/.test(name))
    .map((name) => path.join(directory, name));
}

/** With a cold cache, every Jest worker would transform the same files, within a test's timeout. */
async function transformApp(config) {
  const filePaths = SOURCE_DIRECTORIES.flatMap((name) =>
    listSourceFiles(path.join(config.rootDir, name)),
  );
  const worker = new Worker(require.resolve("./appTransformer.cjs"), { numWorkers: 3 });
  await Promise.all(
    filePaths.map((filePath) =>
      worker.process(readFileSync(filePath, "utf8"), filePath, { config }),
    ),
  );
  await worker.end();
}

module.exports = (_globalConfig, projectConfig) =>
  Promise.all([startServerHost(), transformApp(projectConfig)]);
