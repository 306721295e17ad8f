import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern only, because URLs and headers hold tokens and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request) =>
    `${request.method} ${request.route?.path ?? '(no route)'}`;

  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
    },
    customSuccessMessage: describeRequest,
    customErrorMessage: describeRequest,
  });
}
