import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { dropDatabase, getDatabaseUrl } from "../../server/databases";
import { startExportedPreview } from "../exportedPreview";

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

/** Runs `task` against a new dev server and preview, on a seeded database that it then drops. */
export async function runWithServers(task: (urls: ServerUrls) => Promise<void>): Promise<void> {
  const previewServer = await startExportedPreview();
  // The passkey domain is `localhost`.
  const previewUrl = `http://localhost:${previewServer.port}`;
  const apiPort = await findFreePort();
  const databaseName = `meumocho_screenshots_${process.pid}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "meumocho-screenshots-"));
  const apiProcess = fork("dev/server/main.ts", {
    env: {
      ...process.env,
      PORT: apiPort,
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PASSKEY_ORIGIN: previewUrl,
    },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const apiExit = once(apiProcess, "exit");

  try {
    // The dev server sends one message, when it is seeded and listening.
    await Promise.race([once(apiProcess, "message"), apiExit]);
    if (apiProcess.exitCode !== null) {
      throw new Error(`dev/server/main.ts exited with code ${apiProcess.exitCode}`);
    }
    await task({ apiUrl: `http://localhost:${apiPort}`, previewUrl });
  } finally {
    apiProcess.kill("SIGTERM");
    await Promise.all([apiExit, previewServer.stop()]);
    await rm(mediaDirectory, { recursive: true });
    await dropDatabase(databaseName);
  }
}
