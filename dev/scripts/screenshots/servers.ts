import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { dropDatabase, getDatabaseUrl } from "../../server/databases";

const POLL_INTERVAL_MS = 500;

export interface ServerUrls {
  apiUrl: string;
  previewUrl: string;
}

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return String(port);
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Runs `task` against a new dev server and preview, on a seeded database that it then drops. */
export async function runWithServers(task: (urls: ServerUrls) => Promise<void>): Promise<void> {
  const [apiPort, previewPort] = await Promise.all([findFreePort(), findFreePort()]);
  const previewUrl = `http://localhost:${previewPort}`;
  const databaseName = `meumocho_screenshots_${process.pid}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "meumocho-screenshots-"));
  const expoArguments = ["dev/preview", "--localhost", "--port", previewPort];
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/scripts/startDev.ts", ...expoArguments],
    {
      env: {
        ...process.env,
        EXPO_UNSTABLE_HEADLESS: "1",
        PORT: apiPort,
        DATABASE_URL: getDatabaseUrl(databaseName),
        MEDIA_DIRECTORY: mediaDirectory,
        PASSKEY_ORIGIN: previewUrl,
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const childExit = once(child, "exit");

  try {
    // Expo starts only after the API is ready.
    while (!(await isResponding(previewUrl))) {
      if (child.exitCode !== null) {
        throw new Error(`startDev.ts exited with code ${child.exitCode}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    await task({ apiUrl: `http://localhost:${apiPort}`, previewUrl });
  } finally {
    child.kill("SIGTERM");
    await childExit;
    await rm(mediaDirectory, { recursive: true });
    await dropDatabase(databaseName);
  }
}
