/** The open-doors rule: which hours apply to a stop on a date, and when a visit can begin. */
import { hoursOn, isLunarHoliday, nightStayIn, restDaysKnown } from '../hours';
import type { StopKind, StopPlace } from '../model/course';
import { MINUTES_PER_DAY, weekdayOf } from '../time';
import { MAX_WAIT_MIN, type Window } from './rules';

type Span = NonNullable<ReturnType<typeof hoursOn>>[number];
type Door = Pick<StopPlace, 'kind' | 'venue' | 'hours' | 'restDays'>;

const MONDAY = 1;

const ASSUMED_HOURS: Record<StopKind, string> = {
  fanspot: '09:00~18:00',
  sight: '09:00~18:00',
  restaurant: '11:00~21:00',
  cafe: '10:00~20:00',
};

/** When a park or a beach that never shuts is worth a stop. */
const DAYLIGHT: Span = { from: 7 * 60, to: 19 * 60 };

const EATERIES: (string | undefined)[] = ['restaurant', 'cafe'];

/** The hours that hold for a day visitor. A guest's do not, but a kitchen that runs from evening to morning means it. */
function visitorHours(place: Door, date: string): Span[] | null {
  const spans = hoursOn(place, date);
  const stay = spans?.length ? nightStayIn(place) : null;
  if (!stay) return spans;
  return stay === 'bare' && (EATERIES.includes(place.kind) || EATERIES.includes(place.venue)) ? spans : null;
}

/** A stop's hours on a date, assumed where they are unknown. An always-open place has one span, 0 to 1440. */
export function openSpans(place: Door, date: string): { spans: Span[]; confirmed: boolean } {
  const known = visitorHours(place, date);
  if (place.venue === 'museum' && known?.length !== 0 && weekdayOf(date) === MONDAY && !restDaysKnown(place)) {
    return { spans: [], confirmed: false };
  }
  if (known) return { spans: known, confirmed: !isLunarHoliday(date) };
  const assumed = hoursOn({ hours: ASSUMED_HOURS[place.kind], restDays: place.restDays }, date);
  return {
    spans: assumed ?? hoursOn({ hours: ASSUMED_HOURS[place.kind], restDays: null }, date) ?? [],
    confirmed: false,
  };
}

/** When a stay of `stayMin` can begin and find the door open throughout, earliest first. */
export function visitWindows(place: Door, date: string, stayMin: number): Window[] {
  return openSpans(place, date)
    .spans.map((span) => (place.kind === 'sight' && span.to - span.from >= MINUTES_PER_DAY ? DAYLIGHT : span))
    .map(({ from, to, lastEntry = to }) => ({ from, to: Math.min(to - stayMin, lastEntry) }))
    .filter(({ from, to }) => from <= to);
}

/** The parts of `windows` that lie within `limit`. */
export function clip(windows: readonly Window[], limit: Window): Window[] {
  return windows
    .map(({ from, to }) => ({ from: Math.max(from, limit.from), to: Math.min(to, limit.to) }))
    .filter(({ from, to }) => from <= to);
}

/** When a fan who gets there at `reach` begins the visit; null if that would take more than the allowed wait. */
export function beginAt(windows: readonly Window[], reach: number): number | null {
  for (const { from, to } of windows) {
    if (reach <= to) return from - reach > MAX_WAIT_MIN ? null : Math.max(from, reach);
  }
  return null;
}
