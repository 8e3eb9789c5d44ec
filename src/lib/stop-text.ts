// A stop's facts in the fan's words.
import { MINUTES_PER_DAY, openSpans, toClock, toMinutes, type Stop, type StopPlace } from '@kfan/core';
import type { TFunction } from 'i18next';

const DINNER_FROM = '17:00';

export function categoryText(stop: StopPlace & Partial<Pick<Stop, 'meal' | 'arrive'>>, t: TFunction): string {
  const kind = t(`kinds.${stop.kind}`);
  if (!stop.meal || !stop.arrive) return kind;
  return `${kind} · ${t(stop.arrive < DINNER_FROM ? 'kinds.lunch' : 'kinds.dinner')}`;
}

/** That day's opening hours, read from the published text so that a fan need not read Korean. */
export function hoursText(place: StopPlace, date: string, t: TFunction): string {
  const { spans, confirmed } = openSpans(place, date);
  const eatery = [place.kind, place.venue].some((kind) => kind === 'restaurant' || kind === 'cafe');
  const spanTexts = spans.map(({ from, to, lastEntry }) => {
    const span = `${toClock(from)}–${to === MINUTES_PER_DAY ? '24:00' : toClock(to)}`;
    if (lastEntry === undefined) return span;
    return t(eatery ? 'hours.lastOrder' : 'hours.lastEntry', { span, time: toClock(lastEntry) });
  });

  let hours = t('hours.open', { spans: spanTexts.join(', ') });
  if (spans.length === 0) hours = t('hours.closed');
  if (spans.some(({ from, to }) => to - from >= MINUTES_PER_DAY)) hours = t('hours.always');
  return confirmed ? hours : t('hours.unconfirmed', { hours });
}

export function leaveTime(stop: Stop): string {
  return toClock(toMinutes(stop.arrive) + stop.stayMin);
}

/** The way from a stop to the next, if there is a next. */
export function legText(stop: Stop, next: Stop | undefined, t: TFunction): string | undefined {
  if (!next || !stop.travelMode) return undefined;
  const travel = t(`course.${stop.travelMode}`, { minutes: stop.travelToNextMin });
  const ferry = [stop, next].some(({ cautions }) => cautions?.includes('ferry'));
  return ferry ? `${travel} · ${t('course.ferryLeg')}` : travel;
}
