/** Turns a request into a day. */
import { cityOf, startPlaceById, terminalOf, titleById } from '../catalogue';
import type { PlanRequest } from '../model/api';
import type { Day, LeftOut, Note } from '../model/course';
import { Refusal } from '../refusal';
import { toClock, toMinutes } from '../time';
import type { Choice } from './choose-stops';
import { known } from './lookup';
import { canVisit, nextVisitDate } from './open-dates';
import { areaOf, type Area } from './places/area';
import type { PlaceIndex } from './places/place-index';
import { fillerStopPlace } from './places/stop-place';
import { chooseAfresh } from './reroll';
import { retime, untimedStop } from './retime';
import { DAY_SIZE, DEFAULT_START, LUNCH_DUE, isFanSpot } from './rules';
import { spotVisits, visitsTo } from './solver/problem';

/** A day's own fields, less those that the planner decides. */
export type Heading = Omit<Day, 'stops' | 'leftOut' | 'notes' | 'fromTerminalMin' | 'toTerminalMin'>;

function leftOutOf(area: Area, { places }: Choice, { date, startTime }: Heading): LeftOut[] {
  const open = spotVisits(area.spots, date, toMinutes(startTime)).map(({ place }) => place);
  return area.spots
    .filter((spot) => !places.includes(spot))
    .map((spot) => ({ spotId: spot.refId, names: spot.names, reason: open.includes(spot) ? 'noRoom' : 'closed' }));
}

function hasOpenRestaurant(area: Area, { places, start }: Choice, date: string): boolean {
  const spots = area.spots.reduce((bits, spot, at) => (places.includes(spot) ? bits | (1 << at) : bits), 0);
  return area.candidates.restaurant.some(
    ({ place, nearSpots }) =>
      nearSpots & spots &&
      visitsTo(fillerStopPlace(place), date, start, { site: '', spot: null, nearSpots, price: 0 }).length > 0,
  );
}

/** The reasons that only the planner can know. `retime` drops those that the stops disprove, and adds the other notes. */
function reasonsOf(area: Area, choice: Choice, { date, length, startTime }: Heading): Note[] {
  const notes: Note[] = ['noCafe'];
  const isSmall = ({ places }: Choice): boolean => places.length < DAY_SIZE[length].minStops;
  if (isSmall(choice)) {
    const usualStart = toMinutes(DEFAULT_START[length]);
    const blameStart =
      toMinutes(startTime) > usualStart && !isSmall(chooseAfresh({ area, date, length, start: usualStart }, 0, []));
    notes.push(blameStart ? 'shortDay' : 'fewStops');
  }
  if (choice.start <= LUNCH_DUE.startsBy && !hasOpenRestaurant(area, choice, date)) notes.push('noRestaurant');
  if (choice.start > toMinutes(startTime)) notes.push('lateStart');
  if (!isFanSpot(choice.places[0]!)) notes.push('fillerFirst');
  return notes;
}

/** Plans a day in any area in which a fan spot can be visited. */
export function planArea(heading: Heading, area: Area, avoid: string[]): Day {
  const { date, length, startTime, seed } = heading;
  const choice = chooseAfresh({ area, date, length, start: toMinutes(startTime) }, seed, avoid);
  return retime({
    ...heading,
    stops: choice.places.map((place) => untimedStop(place, toClock(choice.start))),
    leftOut: leftOutOf(area, choice, heading),
    notes: [...reasonsOf(area, choice, heading), ...(choice.littleToChange ? (['littleToChange'] as const) : [])],
    fromTerminalMin: 0,
    toTerminalMin: 0,
  });
}

/** The same request and places always give the same day. Throws a `Refusal`: `unknownId` or `allSpotsClosed`. */
export function planDay(request: PlanRequest, index: PlaceIndex): Day {
  const { titleId, startPlaceId, date, length, startTime = DEFAULT_START[length], seed = 0, avoid = [] } = request;
  const title = known(titleById(titleId), 'titleId', titleId);
  const startPlace = known(startPlaceById(startPlaceId), 'startPlaceId', startPlaceId);
  if (!canVisit(title, date, length, startTime)) {
    const nextDate = nextVisitDate(title, date, length, startTime);
    const advice = nextDate ? `The next date that works is ${nextDate}.` : 'Try an earlier start time.';
    const message = `No fan spot is open on ${date} from ${startTime}. ${advice}`;
    throw new Refusal({ code: 'allSpotsClosed', message, nextDate });
  }
  const city = cityOf(title);
  const { names, lat, lng } = terminalOf(title);
  const heading: Heading = {
    ...{ titleId, titleNames: title.names, cityId: city.id, cityNames: city.names },
    ...{ startPlaceId, startPlaceNames: startPlace.names, terminal: { names, lat, lng } },
    ...{ date, length, startTime, seed },
  };
  return planArea(heading, areaOf(title, index), avoid);
}
