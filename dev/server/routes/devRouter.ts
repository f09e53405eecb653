import { handleError } from "@meumocho/server/http/errorHandler";
import { ProblemError } from "@meumocho/server/http/problem";
import { createRequestLogger } from "@meumocho/server/http/requestLogger";
import { MINUTE_MS } from "@meumocho/server/time/durations";
import express, { Router, type ErrorRequestHandler } from "express";
import { NoResultError } from "kysely";
import { z } from "zod";

import { runOperatorCommand } from "../operatorCommands";
import { insertPlaceholderPhotos } from "../placeholderPhoto/insertPlaceholderPhotos";
import type { DevServer } from "../types";
import { renderDashboard } from "./dashboard";
import { createHostedPageRouter } from "./hostedPages";
import { createProviderRouter } from "./providerRouter";

const clockSchema = z.object({
  advanceMinutes: z
    .number()
    .min(0)
    .max(10 * 365 * 24 * 60),
});
const commandSchema = z.object({ commandLine: z.array(z.string()) });
const availabilitySchema = z.object({ isAvailable: z.boolean() });

const translateError: ErrorRequestHandler = (error, request, _response, next) => {
  if (error instanceof z.ZodError) {
    throw new ProblemError("validation_failed", z.prettifyError(error));
  }
  if (error instanceof NoResultError) {
    throw new ProblemError("not_found", `No record for ${request.path}`);
  }
  next(error);
};

export function createDevRouter(devServer: DevServer): Router {
  const { clock, dependencies, jobRunner, pushSender, smtpServer } = devServer;
  const router = Router();
  router.use(createRequestLogger(dependencies.logger), express.json(), express.urlencoded());

  router.get("/", async (_request, response) => {
    response.send(await renderDashboard(devServer));
  });

  router.post("/clock", async (request, response) => {
    const { advanceMinutes } = clockSchema.parse(request.body);
    await clock.advance(Math.round(advanceMinutes * MINUTE_MS));
    await jobRunner.runDueJobs();
    response.json({ now: clock.now() });
  });

  router.get("/emails", (_request, response) => {
    response.json(smtpServer.emails);
  });

  router.get("/pushes", (_request, response) => {
    response.json(pushSender.messages);
  });

  router.put("/smtp-server", (request, response) => {
    const body = availabilitySchema.parse(request.body);
    smtpServer.setAvailable(body.isAvailable);
    response.json(body);
  });

  router.post("/operator-commands", async (request, response) => {
    const { commandLine } = commandSchema.parse(request.body);
    response.json({ output: await runOperatorCommand(devServer, ...commandLine) });
  });

  router.post("/offices/:id/photos", async ({ params }, response) => {
    await insertPlaceholderPhotos(dependencies, params.id);
    response.status(204).end();
  });

  router.use(createProviderRouter(devServer), createHostedPageRouter(devServer));
  router.use(translateError, handleError);
  return router;
}
