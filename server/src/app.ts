import { endpoints, SERVER_TIME_HEADER } from "@meumocho/contracts";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { createAppVersionGuard } from "./http/appVersion";
import { handleError, MAX_JSON_BODY_SIZE } from "./http/errorHandler";
import { ProblemError } from "./http/problem";
import { createRequestLogger } from "./http/requestLogger";
import { createRouter } from "./router";
import { createRequestLimiter } from "./modules/rateLimits/requestLimiter";
import { routes } from "./routes";

/** Below this size, gzip saves little more than the headers that it adds. */
const MIN_COMPRESSED_BYTES = 512;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set("trust proxy", dependencies.config.TRUST_PROXY);

  app.use(createRequestLogger(dependencies.logger));
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));
  // The router adds helmet's other headers, which take 600 bytes, to HTML responses only.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), helmet.xPoweredBy());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, dependencies.clock.now().toISOString());
    // The phone's HTTP cache outlives sign-out, so the app revalidates from memory, by ETag.
    response.setHeader("cache-control", "no-store");
    next();
  });
  app.use(createAppVersionGuard(dependencies.config));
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
