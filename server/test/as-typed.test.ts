import { expect, test } from 'vitest';
import { dateAsTyped, lengthAsTyped, timeAsTyped } from '../src/cli/as-typed';
import { NOW } from './support/app';

test.each(['2027-01-08', ' 2027-1-8 ', '2027/01/08', '2027. 1. 8.', '20270108', '２０２７－０１－０８', 'Tomorrow'])(
  'reads the date %s',
  (typed) => expect(dateAsTyped(typed, NOW)).toBe('2027-01-08'),
);

test.each(['08/01/2027', '1/8', '2027111', '27-01-08'])('does not guess at the date %s', (typed) => {
  expect(dateAsTyped(typed, NOW)).toBe(typed);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['09:30:00', '09:30'],
  ['9:30 a.m.', '09:30'],
  ['2PM', '14:00'],
  ['12 pm', '12:00'],
  ['12am', '00:00'],
  ['9.5', '9.5'],
  ['14am', '14am'],
])('reads the time %s as %s', (typed, time) => expect(timeAsTyped(typed)).toBe(time));

test.each(['full', 'Full day', 'full-day'])('reads the length %s', (typed) => {
  expect(lengthAsTyped(typed)).toBe('full');
});
