import { afterAll, beforeAll, inject } from "vitest";

import { createDeployment } from "./deployment";
import { startServerProcess } from "./serverProcess";

/** Creates a deployment for a test file. Its tests share the database's rows. */
export function setUpDeployment() {
  const deployment = {};
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment(inject("templateName")));
  });
  afterAll(() => deployment.stop());
  return deployment;
}

/** Runs one production instance for a test file. */
export function setUpInstance(deployment, settings = {}) {
  const instance = {};
  beforeAll(async () => {
    Object.assign(instance, await startServerProcess({ ...deployment.settings, ...settings }));
  });
  afterAll(() => instance.sendSignal("SIGKILL"));
  return instance;
}
