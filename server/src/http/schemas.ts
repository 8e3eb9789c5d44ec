import { Refusal } from '@kfan/core';
import type { FastifySchemaCompiler, FastifySerializerCompiler, FastifyServerOptions } from 'fastify';
import type { z } from 'zod';
import { check } from '../check-input';

const validatorOf: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (input) => {
    const result = check(schema, input, httpPart);
    if ('value' in result) return result;
    const { field = httpPart, message } = result.fault;
    return { error: new Refusal({ code: 'invalidRequest', field, message }) };
  };

/** TypeScript checks answers against their schemas. Checking each again as it leaves would slow every plan. */
const serializerOf: FastifySerializerCompiler<z.ZodType> = () => JSON.stringify;

/**
 * Reads the routes' schemas as zod. Given as an option, it also keeps Fastify from loading its own compilers, which
 * slows every start. The option's type describes only those.
 */
export const schemaController = {
  compilersFactory: { buildValidator: () => validatorOf, buildSerializer: () => serializerOf },
} as unknown as FastifyServerOptions['schemaController'];
