import cors from '@fastify/cors';
import rateLimiter from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { createCourseService, type CourseParts } from './courses/service';
import { describeRoutes } from './http/openapi';
import { limitPer } from './http/rate-limit';
import { answerClientError, answerError, MAX_JSON_BYTES } from './http/refusals';
import { RequestLog } from './http/request-log';
import { schemaController } from './http/schemas';
import { webRoutes } from './http/web';
import { courseRoutes } from './routes/courses';
import { photoRoutes } from './routes/photos';
import { rateRoutes } from './routes/rate';
import { statusRoutes } from './routes/status';
import type { Settings } from './settings';
import { createPhotoStore } from './store/photos';

/** Long enough for a 2 MB photo on a weak connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppParts extends CourseParts, Pick<Settings, 'rateLimit' | 'trustProxy' | 'webDir'> {
  log: FastifyBaseLogger;
}

function createFastify({ log, trustProxy }: AppParts): FastifyInstance {
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    trustProxy: trustProxy.length > 0 && trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerClientError,
    schemaController,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(answerError);
  return app;
}

/** The HTTP API. The caller owns `db` and `live`, and closes them after the app. */
export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { db, live, now, rateLimit, webDir } = parts;
  const app = createFastify(parts);
  const courses = createCourseService(parts);
  const limited = rateLimit > 0;

  // Any origin may call: the API has no cookies and no accounts.
  await app.register(cors, { origin: '*', exposedHeaders: ['retry-after'], maxAge: 7200, strictPreflight: false });
  if (limited) {
    await app.register(rateLimiter, { global: false });
    const limit = limitPer(app, rateLimit, 'minute');
    app.addHook('onRequest', async (request, reply) => {
      if (request.routeOptions.url !== '/health') await limit.call(app, request, reply);
    });
  }
  await describeRoutes(app);

  await app.register(courseRoutes, { courses });
  await app.register(rateRoutes, { live });
  await app.register(photoRoutes, { photos: createPhotoStore(db), now, limited });
  await app.register(statusRoutes, { courses, live });
  await app.register(webRoutes, { webDir });
  return app;
}
