import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { CourseService } from '../courses/service';
import { REFUSALS } from '../http/openapi';
import { sourceStatesSchema, type LiveData } from '../live';

const healthSchema = z.object({
  status: z.literal('ok'),
  places: z.int().describe('Places in the store, beside the bundled starter places.'),
  sample: z.boolean().describe('True when the live data comes from a stand-in.'),
  sources: sourceStatesSchema,
});

interface Parts {
  courses: CourseService;
  live: LiveData;
}

export const statusRoutes: FastifyPluginAsyncZod<Parts> = async (app, { courses, live }) => {
  app.get(
    '/health',
    { schema: { operationId: 'health', summary: "Each source's state", response: { 200: healthSchema, ...REFUSALS } } },
    async () => ({
      status: 'ok' as const,
      places: courses.storedPlaces(),
      sample: live.isSample(),
      sources: live.health(),
    }),
  );

  app.get('/openapi.json', { schema: { operationId: 'openapi', summary: 'This contract' } }, async () => app.swagger());
};
