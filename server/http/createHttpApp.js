import { AppError } from '@manita/rules/errors.js';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../logger.js';
import { sendError } from './errorReplies.js';
import { mountRoute } from './mountRoute.js';
import { routes } from './routes.js';

function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute() {
  throw new AppError('not_found');
}

export function createHttpApp(context, { trustedProxyCount, middleware }) {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(
    pinoHttp({ logger: context.logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }),
    helmet(),
    disableCaching,
    ...middleware,
  );
  for (const route of routes) mountRoute(app, context, route);
  app.use(rejectUnknownRoute, sendError);
  return app;
}
