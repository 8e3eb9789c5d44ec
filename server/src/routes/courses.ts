import { courseSchema, planRequestSchema, swapAnswerSchema, swapRequestSchema } from '@kfan/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { CourseService } from '../courses/service';
import { REFUSALS } from '../http/openapi';
import { takeTurns } from '../http/take-turns';

const swapQuerySchema = swapRequestSchema.extend({
  exclude: z
    .string({ error: 'must be given once, with commas between the ids' })
    .default('')
    .transform((ids) => ids.split(/[\s,]+/).filter(Boolean))
    .pipe(swapRequestSchema.shape.exclude)
    .describe("The refIds of the course's stops, joined with commas."),
});

export const courseRoutes: FastifyPluginAsyncZod<{ courses: CourseService }> = async (app, { courses }) => {
  app.addHook('preHandler', takeTurns());

  app.post(
    '/plan',
    {
      schema: {
        operationId: 'plan',
        summary: 'Build a timed day course for a title',
        body: planRequestSchema,
        response: { 200: courseSchema, ...REFUSALS },
      },
    },
    (request) => courses.plan(request.body),
  );

  app.get(
    '/swap',
    {
      schema: {
        operationId: 'swap',
        summary: 'Up to five places that could replace a stop',
        querystring: swapQuerySchema,
        response: { 200: swapAnswerSchema, ...REFUSALS },
      },
    },
    async (request) => courses.swap(request.query),
  );
};
