import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError, handleUnknownPath } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { Route } from './http/route.js';
import { createRouter } from './http/router.js';
import { ROUTES } from './routes.js';

/** Above the size of a list page, so that only large responses pay for compression. */
const COMPRESSION_THRESHOLD = '64kb';

export function createApp(dependencies: Dependencies, routes: Route[] = ROUTES): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(compression({ threshold: COMPRESSION_THRESHOLD }));
  app.use((_request, response, next) => {
    // Android shares one HTTP cache between all accounts on the phone.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownPath);
  app.use(handleError);
  return app;
}
