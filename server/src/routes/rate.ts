import { rateTableSchema, Refusal } from '@kfan/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { REFUSALS } from '../http/openapi';
import type { LiveData } from '../live';

export const rateRoutes: FastifyPluginAsyncZod<{ live: LiveData }> = async (app, { live }) => {
  app.get(
    '/rate',
    {
      schema: {
        operationId: 'rate',
        summary: "The bank's latest exchange rates and their date",
        response: { 200: rateTableSchema, ...REFUSALS },
      },
    },
    async () => {
      const table = await live.rate();
      if (!table) throw new Refusal({ code: 'rateUnavailable', message: 'No exchange rate is available right now.' });
      return table;
    },
  );
};
