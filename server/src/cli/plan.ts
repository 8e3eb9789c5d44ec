import {
  addDays,
  inKorea,
  plannableDates,
  planRequestSchema,
  Refusal,
  searchStartPlaces,
  searchTitles,
  type Course,
  type PlanRequest,
} from '@kfan/core';
import { createCourseService, type CourseService } from '../courses/service';
import { check } from '../faults';
import { createLiveData } from '../live';
import { createLog } from '../log';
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

function dateOf(typed: string, now: Date): string {
  const daysAhead = ['today', 'tomorrow'].indexOf(typed.toLowerCase());
  return daysAhead < 0 ? typed : addDays(inKorea(now).date, daysAhead);
}

function requestOf(title: string, options: Options, now: Date): PlanRequest {
  const input = {
    titleId: choose('title', title, searchTitles).id,
    startPlaceId: choose('start place', options.from, searchStartPlaces).id,
    length: options.length.trim().toLowerCase(),
    date: dateOf(options.date?.trim() ?? 'tomorrow', now),
    startTime: options.start?.trim().replace(/^\d:/, '0$&'),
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
