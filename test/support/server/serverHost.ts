// Jest's React Native environment cannot load the server, so one child process runs a test server
// for each app test file. The server's modules load once for the whole run.
import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { insertStreets } from "@meumocho/server/modules/locations/streets";
import express from "express";

import { dropDatabase } from "../../../dev/server/databases";
import createTemplateDatabase from "./globalSetup";
import { insertOfficeCopies } from "./officeCopies";
import { resetTestServer, startTestServer, type TestServer } from "./serverLifecycle";
import { createUpgradedTemplate, startUpgradedServer } from "./upgradedDatabase";

// Jest closes the IPC channel when it ends, even if it is killed.
const shutdownRequest = Promise.race(
  ["disconnect", "SIGINT", "SIGTERM"].map((event) => once(process, event)),
);

let templateName: string;
const dropTemplateDatabase = await createTemplateDatabase({
  provide: (_key: string, name: string) => (templateName = name),
});

const servers = new Map<string, TestServer>();
const app = express().use(express.json());

app.post("/servers", async (request, response) => {
  const id = randomUUID();
  const server = await startTestServer(templateName, request.body);
  servers.set(id, server);
  response.json({ id, url: server.url });
});

app.post("/upgraded-servers", async (_request, response) => {
  const id = randomUUID();
  const upgradedTemplateName = await createUpgradedTemplate();
  const server = await startUpgradedServer(upgradedTemplateName);
  await dropDatabase(upgradedTemplateName);
  servers.set(id, server);
  response.json({ id, url: server.url });
});

app.post("/servers/:id/reset", async (request, response) => {
  await resetTestServer(servers.get(request.params.id));
  response.end();
});

app.get("/servers/:id/log-lines", (request, response) => {
  response.json(servers.get(request.params.id).logLines);
});

app.post("/servers/:id/streets", async (request, response) => {
  await insertStreets(servers.get(request.params.id).dependencies.db, request.body);
  response.end();
});

app.post("/servers/:id/office-copies", async ({ params, body }, response) => {
  await insertOfficeCopies(servers.get(params.id), body.officeId, body.copyCount);
  response.end();
});

app.delete("/servers/:id", async (request, response) => {
  const server = servers.get(request.params.id);
  servers.delete(request.params.id);
  await server.stop();
  response.end();
});

const listener = app.listen(0, "127.0.0.1");
await once(listener, "listening");
// Jest can exit while this module is loading, before the "disconnect" listener exists.
if (process.connected) {
  process.send(`http://127.0.0.1:${listener.address().port}`);
  await shutdownRequest;
}

await once(listener.close(), "close");
await Promise.all([...servers.values()].map((server) => server.stop()));
await dropTemplateDatabase();
process.exit();
