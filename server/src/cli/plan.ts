import {
  plannableDates,
  planRequestSchema,
  Refusal,
  searchStartPlaces,
  searchTitles,
  type Course,
  type PlanRequest,
} from '@kfan/core';
import { createCourseService, type CourseService } from '../courses/service';
import { check } from '../check-input';
import { createLiveData } from '../live';
import { createLog } from '../log';
import { dateAsTyped, lengthAsTyped, timeAsTyped } from './as-typed';
import { choose } from './choose';
import { timeline } from './timeline';
import { withDatabase } from './with-database';

interface Options {
  length: string;
  from: string;
  date?: string;
  start?: string;
  seed?: string;
  json?: boolean;
}

function requestOf(title: string, options: Options, now: Date): PlanRequest {
  const input = {
    titleId: choose('title', title, searchTitles).id,
    startPlaceId: choose('start place', options.from, searchStartPlaces).id,
    length: lengthAsTyped(options.length),
    date: dateAsTyped(options.date ?? 'tomorrow', now),
    startTime: options.start && timeAsTyped(options.start),
    seed: options.seed === undefined ? undefined : Number(options.seed),
  };
  const result = check(planRequestSchema, input, 'the request');
  if ('value' in result) return result.value;
  throw new Error(`--${result.fault.message.replace(/^startTime/, 'start')}`);
}

async function planFirstOpenDay(courses: CourseService, request: PlanRequest, now: Date): Promise<Course> {
  try {
    return await courses.plan(request);
  } catch (error) {
    const date = error instanceof Refusal && error.detail.nextDate;
    if (!date || !plannableDates(now).includes(date)) throw error;
    return courses.plan({ ...request, date });
  }
}

export async function plan(title: string, options: Options): Promise<void> {
  const now = (): Date => new Date();
  const request = requestOf(title, options, now());
  await withDatabase(async (db) => {
    const live = createLiveData({ db, env: process.env, now, log: createLog('silent') });
    try {
      const courses = createCourseService({ db, live, now });
      const course = await (options.date ? courses.plan(request) : planFirstOpenDay(courses, request, now()));
      console.log(options.json ? JSON.stringify(course, null, 2) : timeline(course));
    } finally {
      await live.close();
    }
  });
}
