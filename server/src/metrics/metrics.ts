import type { RequestListener } from "node:http";

import express, { type Express, type Request } from "express";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { collectBacklogMetrics } from "./backlogMetrics";

interface Metrics {
  /** Serves GET /metrics. It has no authentication, so it needs a port of its own. */
  app: Express;
  measureRequests(app: Express): RequestListener;
}

export function createMetrics(dependencies: Dependencies): Metrics {
  const { logger, pool } = dependencies;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: "meumocho_http_request_duration_seconds",
    help: "Time from the request's headers to the end of the response",
    labelNames: ["method", "route", "status"],
    registers: [registry],
  });
  const poolConnections = new Gauge({
    name: "meumocho_database_pool_connections",
    help: "Connections that are active or idle, and callers waiting for one",
    labelNames: ["state"],
    registers: [registry],
  });
  const databaseUp = new Gauge({
    name: "meumocho_database_up",
    help: "1 if this scrape could read the backlog from the database",
    registers: [registry],
  });

  async function renderMetrics(): Promise<string> {
    poolConnections.set({ state: "active" }, pool.totalCount - pool.idleCount);
    poolConnections.set({ state: "idle" }, pool.idleCount);
    poolConnections.set({ state: "waiting" }, pool.waitingCount);
    const registries = [registry];
    try {
      registries.push(await collectBacklogMetrics(dependencies));
      databaseUp.set(1);
    } catch (error) {
      logger.error({ error }, "backlog metrics failed");
      databaseUp.set(0);
    }
    return Registry.merge(registries).metrics();
  }

  return {
    app: express().get("/metrics", async (_request, response) => {
      response.type(registry.contentType).end(await renderMetrics());
    }),
    measureRequests: (app) => (request, response) => {
      const stopTimer = requestDuration.startTimer({ method: request.method });
      response.on("finish", () => {
        // The route's pattern, because each distinct path would create a time series.
        const route = (request as Request).route?.path ?? "none";
        stopTimer({ route, status: response.statusCode });
      });
      app(request, response);
    },
  };
}
