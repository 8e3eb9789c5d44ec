/** Works out a day's times from its stops and stays. The planner and the app's edits both end here. */
import { distanceM, travelMinutes, travelMode } from '../geo';
import { isLunarHoliday } from '../hours';
import { noteSchema, type Day, type Note, type Stop, type StopPlace, type TravelMode } from '../model/course';
import { toClock, toMinutes } from '../time';
import { beginAt, clip, openSpans, visitWindows } from './opening';
import {
  DAY_SIZE,
  DINNER,
  LAST_END,
  LUNCH,
  STAY_MIN,
  isCafe,
  isFanSpot,
  isRestaurant,
  isWithin,
  spansLunchtime,
} from './rules';

/** A stop that `retime` has yet to fill in. */
export function untimedStop(place: StopPlace, arrive: string): Stop {
  const times = { order: 1, arrive, waitMin: 0, stayMin: STAY_MIN[place.kind], travelToNextMin: null };
  return { ...place, ...times, travelMode: null, meal: false, hoursConfirmed: false, closed: false };
}

/** When the fan gets to the first stop. That is the day's `startTime`, unless the day has the note `lateStart`. */
export function setOffAt(day: Day): number {
  const first = day.stops[0]!;
  return day.notes.includes('lateStart') ? toMinutes(first.arrive) - first.waitMin : toMinutes(day.startTime);
}

/** Minutes from the day's midnight, so an edited day can pass 1440. */
export function endAt(day: Day): number {
  return day.stops.reduce(
    (time, stop) => time + stop.waitMin + stop.stayMin + (stop.travelToNextMin ?? 0),
    setOffAt(day),
  );
}

export function isLunch(stop: Stop): boolean {
  return stop.meal && isWithin(toMinutes(stop.arrive), LUNCH);
}

function timeStops(day: Day): Stop[] {
  let time = setOffAt(day);
  let meals = [LUNCH, DINNER];
  return day.stops.map((stop, at) => {
    const windows = visitWindows(stop, day.date, stop.stayMin);
    const mealWindows = isRestaurant(stop) ? meals.flatMap((meal) => clip(windows, meal)) : [];
    const mealBegin = beginAt(mealWindows, time);
    const openBegin = mealBegin ?? beginAt(windows, time);
    const begin = openBegin ?? time;
    if (mealBegin !== null) meals = meals.filter((meal) => !isWithin(begin, meal));

    const next = day.stops[at + 1];
    const metres = next ? distanceM(stop, next) : null;
    const timed: Stop = {
      ...stop,
      order: at + 1,
      arrive: toClock(begin),
      waitMin: begin - time,
      travelToNextMin: metres === null ? null : travelMinutes(metres),
      travelMode: metres === null ? null : travelMode(metres),
      meal: mealBegin !== null,
      hoursConfirmed: openSpans(stop, day.date).confirmed,
      closed: openBegin === null,
    };
    time = begin + stop.stayMin + (timed.travelToNextMin ?? 0);
    return timed;
  });
}

/** A note that says why the planner gave way can lapse with an edit, but an edit cannot earn one. */
function notesOf(day: Day): Note[] {
  const { stops } = day;
  const had = (note: Note): boolean => day.notes.includes(note);
  const start = setOffAt(day);
  const end = endAt(day);
  const missesLunch = spansLunchtime(start, end) && !stops.some(isLunch);
  const noRestaurant = had('noRestaurant') && !stops.some(isRestaurant);
  const holds: Record<Note, boolean> = {
    fewStops: had('fewStops'),
    shortDay: had('shortDay'),
    longDay: end > Math.min(start + DAY_SIZE[day.length].maxMin, LAST_END),
    noRestaurant,
    noLunch: missesLunch && !noRestaurant,
    noCafe: had('noCafe') && !stops.some(isCafe),
    lateStart: had('lateStart'),
    fillerFirst: had('fillerFirst') && !isFanSpot(stops[0]!),
    littleToChange: had('littleToChange'),
    hoursUnconfirmed: stops.some((stop) => !stop.hoursConfirmed),
    holidayHours: isLunarHoliday(day.date),
    ferryNotIncluded: stops.some((stop) => stop.cautions?.includes('ferry')),
  };
  return noteSchema.options.filter((note) => holds[note]);
}

/** New times, waits, travel and notes for the day's stops as they now are. A stop that is shut by then is `closed`. */
export function retime<D extends Day>(day: D): D {
  const timed = { ...day, stops: timeStops(day) };
  return {
    ...timed,
    notes: notesOf(timed),
    fromTerminalMin: travelMinutes(distanceM(day.terminal, day.stops[0]!)),
    toTerminalMin: travelMinutes(distanceM(day.stops[day.stops.length - 1]!, day.terminal)),
  };
}

export function dayTotals(day: Day): { endTime: string; walkMin: number; busMin: number } {
  const minutesBy = (mode: TravelMode): number =>
    day.stops.reduce((sum, stop) => sum + (stop.travelMode === mode ? (stop.travelToNextMin ?? 0) : 0), 0);
  return { endTime: toClock(endAt(day)), walkMin: minutesBy('walk'), busMin: minutesBy('bus') };
}
