import { endpoints, SERVER_TIME_HEADER } from "@meumocho/contracts";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { handleError, MAX_JSON_BODY_SIZE } from "./http/errorHandler";
import { ProblemError } from "./http/problem";
import { createRequestLogger } from "./http/requestLogger";
import { createRouter } from "./router";
import { createRequestLimiter } from "./modules/rateLimits/requestLimiter";
import { routes } from "./routes";

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  // Responses are private and never cached, so hashing them for an ETag is wasted work.
  app.set("etag", false);
  app.set("trust proxy", dependencies.config.TRUST_PROXY);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, dependencies.clock.now().toISOString());
    response.setHeader("cache-control", "no-store");
    next();
  });
  app.use(createRequestLimiter(dependencies));
  // The webhook's signature covers the exact bytes.
  app.use(
    endpoints.receivePaymentWebhook.path,
    express.raw({ type: () => true, limit: MAX_JSON_BODY_SIZE }),
  );
  app.use(endpoints.getAccountDeletionPage.path, express.urlencoded({ limit: MAX_JSON_BODY_SIZE }));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  app.use(createRouter(dependencies, routes));
  app.use((request) => {
    throw new ProblemError("not_found", `No route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
