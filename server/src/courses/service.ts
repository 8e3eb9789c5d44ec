import { randomUUID } from 'node:crypto';
import {
  findAlternatives,
  plannableDates,
  planDay,
  Refusal,
  type Course,
  type PlaceIndex,
  type PlanRequest,
  type SwapAnswer,
  type SwapRequest,
} from '@kfan/core';
import type { LiveData } from '../live';
import { withPhotoStrip } from '../photos/strip';
import type { Db } from '../store/database';
import { createPhotoStore } from '../store/photos';
import { createPlaceStore } from '../store/places';
import { watchPlaces } from './current-places';

export interface CourseParts {
  db: Db;
  live: LiveData;
  now: () => Date;
  /** Called with each new index of the places. */
  onPlaces?: (index: PlaceIndex) => void;
}

/** The planner joined to the store, the live data and the clock. Both the routes and `kfan plan` go through it. */
export interface CourseService {
  plan(request: PlanRequest): Promise<Course>;
  swap(request: SwapRequest): SwapAnswer;
  storedPlaces(): number;
}

function checkDate(date: string, now: Date): void {
  const dates = plannableDates(now);
  if (dates.includes(date)) return;
  const message = `date must be from ${dates[0]} (today in Korea) to ${dates.at(-1)}.`;
  throw new Refusal({ code: 'dateOutOfRange', field: 'date', message });
}

export function createCourseService({ db, live, now, onPlaces }: CourseParts): CourseService {
  const places = watchPlaces(createPlaceStore(db), onPlaces);
  const photos = createPhotoStore(db);

  return {
    async plan(request) {
      checkDate(request.date, now());
      const day = planDay(request, places().index);
      const liveParts = await live.forCourse(day);
      const stops = day.stops.map((stop) => withPhotoStrip(stop, photos));
      return { id: randomUUID(), ...day, stops, ...liveParts, status: 'draft', savedAt: null };
    },
    swap(request) {
      checkDate(request.date, now());
      const answer = findAlternatives(request, places().index);
      return { ...answer, alternatives: answer.alternatives.map((place) => withPhotoStrip(place, photos)) };
    },
    storedPlaces: () => places().stored,
  };
}
