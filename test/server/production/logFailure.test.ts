import { readFile, truncate } from "node:fs/promises";
import path from "node:path";

import { MEGABYTE } from "@meumocho/contracts";
import { expect, it, onTestFinished, vi } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { spawnProcess } from "../../support/production/serverProcess";
import { setUpDeployment } from "../../support/production/setUpDeployment";

const deployment = setUpDeployment();

/** The file size limit, of at most 20 MB, makes a write fail as a full disk does. */
const SERVER_SCRIPT = 'ulimit -f 20000; exec node --import tsx server/src/main.ts >> "$LOG_PATH"';

it("keeps serving and exits with code 0 when its log cannot be written", async () => {
  const LOG_PATH = path.join(deployment.mediaDirectory, "server.log");
  const server = spawnProcess({ ...deployment.settings, LOG_PATH }, ["sh", "-c", SERVER_SCRIPT]);
  onTestFinished(() => server.sendSignal("SIGKILL"));
  const readFirstLogEntry = async () =>
    JSON.parse((await readFile(LOG_PATH, "utf8")).split("\n")[0]);
  const { port } = await vi.waitFor(readFirstLogEntry, { timeout: 50_000 });
  const anonymous = createApiClient({ url: `http://127.0.0.1:${port}` });

  await truncate(LOG_PATH, 20 * MEGABYTE);
  await anonymous.get("/health");

  expect((await anonymous.get("/health")).status).toBe(200);
  expect((await server.sendSignal("SIGTERM")).code).toBe(0);
});
