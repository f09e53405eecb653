import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent, request } from "node:http";

import { describe, expect, it, onTestFinished } from "vitest";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../../../dev/server/databases";
import { createApiClient } from "../../support/factories/apiClient";
import { buildSignUpBody } from "../../support/factories/users";
import {
  NPM_RUN_COMMAND,
  spawnProcess,
  startServerProcess,
} from "../../support/production/serverProcess";
import { setUpDeployment } from "../../support/production/setUpDeployment";

const deployment = setUpDeployment();

async function startInstance(settings, command = undefined) {
  const instance = await startServerProcess({ ...deployment.settings, ...settings }, command);
  onTestFinished(() => instance.sendSignal("SIGTERM"));
  return instance;
}

/** Returns a keep-alive request whose headers the server has read, and whose body is not sent yet. */
async function openSignUpRequest(instance) {
  const signUpRequest = request(`${instance.url}/auth/signup`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(signUpRequest, "continue");
  return signUpRequest;
}

describe("start-up", () => {
  it("migrates an empty database when two instances start together", async () => {
    const databaseName = `meumocho_test_${randomUUID().slice(0, 8)}`;
    await createDatabaseIfMissing(databaseName);
    onTestFinished(() => dropDatabase(databaseName));
    const settings = { DATABASE_URL: getDatabaseUrl(databaseName) };

    const instances = await Promise.all([startInstance(settings), startInstance(settings)]);

    const responses = await Promise.all(
      instances.map((instance) =>
        createApiClient(instance).post("/auth/signup", buildSignUpBody()),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  });

  it("exits with one line if the database is down", async () => {
    deployment.databaseProxy.setMode("reset");
    onTestFinished(() => deployment.databaseProxy.setMode("forward"));

    expect(await spawnProcess(deployment.settings).exit).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot connect to DATABASE_URL \(127.0.0.1:\d+\): .+\n$/),
    });
  });
});

describe("shutdown", () => {
  it("finishes a request in flight and exits with code 0 when npm start gets SIGTERM", async () => {
    const instance = await startInstance({}, [...NPM_RUN_COMMAND, "start"]);
    const signUpRequest = await openSignUpRequest(instance);

    instance.child.kill("SIGTERM");
    await instance.waitForLogLine("server stopping");
    const [response] = await once(signUpRequest.end(JSON.stringify(buildSignUpBody())), "response");

    expect(response.statusCode).toBe(201);
    expect(await instance.exit).toMatchObject({ code: 0, stderr: "" });
  });

  it("exits with code 1 if a request outlasts SHUTDOWN_TIMEOUT_SECONDS", async () => {
    const instance = await startInstance({ SHUTDOWN_TIMEOUT_SECONDS: "1" });
    const signUpRequest = await openSignUpRequest(instance);

    const [exit] = await Promise.all([
      instance.sendSignal("SIGTERM"),
      once(signUpRequest, "error"),
    ]);

    expect(exit).toMatchObject({
      code: 1,
      stderr: "Work was still in flight after SHUTDOWN_TIMEOUT_SECONDS (1)\n",
    });
  });
});
