import { createMessageClasses } from "@meumocho/server/http/messageClasses";
import { startHttpServer } from "@meumocho/server/httpServer";
import express from "express";
import { expect, it, onTestFinished } from "vitest";

it("gives a request and a response Express's methods before the app handles them", async () => {
  const echoPath = (request, response) => response.type("text").end(request.path);
  const { port, stop } = await startHttpServer(
    echoPath,
    0,
    "127.0.0.1",
    createMessageClasses(express()),
  );
  onTestFinished(stop);

  const response = await fetch(`http://127.0.0.1:${port}/offices?limit=1`);

  expect(await response.text()).toBe("/offices");
});
