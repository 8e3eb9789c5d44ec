import swagger from '@fastify/swagger';
import { refusalSchema } from '@kfan/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

/** Spread into every route's `response`. */
export const REFUSALS = { '4xx': refusalSchema, '5xx': refusalSchema };

/** Describes the routes that are added after it, from their zod schemas. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'K Pop Fan Travel', version } },
    transform: jsonSchemaTransform,
  });
}
