import type { IncomingMessage, ServerResponse } from "node:http";
import type { RequestHandler } from "express";
import { pinoHttp } from "pino-http";
import type { Dependencies } from "../composition/dependencies";

/** Logs method, path and status. Headers and query strings hold tokens, search text and coordinates. */
export function createRequestLogger({ logger }: Dependencies): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split("?")[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
    },
  });
}
