import { courseSchema, photoReceiptSchema, rateTableSchema, refusalSchema, swapAnswerSchema } from '@kfan/core';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { formPart } from '@/lib/files';
import { ApiError, type Failure, type PlannerApi } from './planner-api';

const ANSWER_TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 90_000;

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { kind: 'badAnswer' };
  if (!error.response) return { kind: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  const refusal = refusalSchema.safeParse(error.response.data).data?.error;
  if (refusal) return { kind: 'refused', refusal };
  // A proxy in front of a stopped server answers in its own words.
  return { kind: error.response.status >= 500 ? 'internal' : 'badAnswer' };
}

export function createHttpPlanner(baseURL: string | undefined): PlannerApi {
  const client = create({
    baseURL,
    timeout: ANSWER_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // The backend sets no cookie. In a browser, each request would otherwise wait for one to be looked up.
    withXSRFToken: false,
  });

  async function ask<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    if (!baseURL) throw new ApiError({ kind: 'notConfigured' });
    try {
      return schema.parse((await client.request(request)).data);
    } catch (error) {
      throw new ApiError(failureOf(error));
    }
  }

  return {
    plan: (data) => ask(courseSchema, { method: 'POST', url: '/plan', data }),
    swap: (request) => ask(swapAnswerSchema, { url: '/swap', params: { ...request, exclude: request.exclude.join() } }),
    rate: () => ask(rateTableSchema, { url: '/rate' }),
    async sendPhoto(fields, path) {
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) => data.append(name, value));
      data.append('photo', await formPart(path));
      await ask(photoReceiptSchema, {
        method: 'POST',
        url: '/photos',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },
  };
}
