import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import { Refusal } from '@kfan/core';
import type { FastifyInstance } from 'fastify';

/** Expo names these files after their content, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build, if there is one, and answers every path that no route took. */
export async function webRoutes(app: FastifyInstance, { webDir }: { webDir?: string }): Promise<void> {
  if (webDir) {
    await app.register(compress, { globalDecompression: false });
    // `npm run build:web` leaves a Brotli copy beside the bundle. Any other file is compressed as it is sent.
    await app.register(serveStatic, { root: webDir, dotfiles: 'ignore', schemaHide: true, preCompressed: true });
    app.addHook('onSend', async (request, reply) => {
      const hashed = reply.statusCode === 200 && HASHED_FILE.test(request.url);
      if (hashed) reply.header('cache-control', 'public, max-age=31536000, immutable');
      if (reply.hasHeader('content-encoding')) reply.header('vary', 'accept-encoding');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const pageLoad = ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (webDir && pageLoad && !HASHED_FILE.test(request.url)) return reply.sendFile('index.html');
    throw new Refusal({ code: 'notFound', message: 'No such route. GET /openapi.json lists them.' });
  });
}
