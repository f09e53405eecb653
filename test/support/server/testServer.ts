import { mkdir, rm } from "node:fs/promises";

import { afterAll, beforeAll, beforeEach, inject } from "vitest";

import { resetTestServer, startTestServer, type TestServer } from "./serverLifecycle";

/**
 * Starts the dev server for a test file, and empties its database and media before each test.
 * Jobs run only through `advanceClock` and `runDueJobs`.
 */
export function setUpTestServer(settings = {}): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(inject("templateName"), settings));
  });

  beforeEach(async ({ onTestFailed }) => {
    await resetTestServer(server);
    await rm(server.mediaDirectory, { recursive: true });
    await mkdir(server.mediaDirectory);
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"error":')).join("")),
    );
  });

  afterAll(() => server.stop());

  return server;
}
