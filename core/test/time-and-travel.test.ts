import { expect, it } from 'vitest';
import { distanceM, inKorea, plannableDates, toClock, toMinutes, travelMinutes, travelMode } from '../src';

it('takes today from Korea: 20:00 on 6 January in Los Angeles is 13:00 on the 7th', () => {
  const now = new Date('2027-01-06T20:00:00-08:00');
  expect(inKorea(now)).toEqual({ date: '2027-01-07', minutes: 13 * 60 });
  expect(plannableDates(now)).toHaveLength(11);
  expect(plannableDates(now).at(-1)).toBe('2027-01-17');
});

it('turns the date over at midnight in Korea', () => {
  expect(inKorea(new Date('2027-12-31T14:59:59Z')).date).toBe('2027-12-31');
  expect(inKorea(new Date('2027-12-31T15:00:00Z')).date).toBe('2028-01-01');
});

it('reads and writes clock times, wrapping past midnight', () => {
  expect(toMinutes('09:05')).toBe(545);
  expect([toClock(545), toClock(1470)]).toEqual(['09:05', '00:30']);
});

it('measures a degree of latitude as 111.2 km', () => {
  expect(distanceM({ lat: 37, lng: 127 }, { lat: 38, lng: 127 })).toBeCloseTo(111_195, 0);
});

it.each([
  [0, 'walk', 1],
  [750, 'walk', 10],
  [1199, 'walk', 16],
  [1200, 'bus', 14],
  [10_000, 'bus', 40],
])('%i m is a %s of %i min', (metres, mode, minutes) => {
  expect([travelMode(metres), travelMinutes(metres)]).toEqual([mode, minutes]);
});
