import { randomUUID } from "node:crypto";

import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader("x-request-id", requestId);
      return requestId;
    },
    // Allow-lists: headers hold tokens, and the query string can hold the phone's coordinates.
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: () => undefined,
    },
  });
}
