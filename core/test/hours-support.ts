import { hoursOn } from '../src/hours';
import { toClock } from '../src/time';

export const [MON, TUE, FRI, SAT, SUN] = ['2027-01-11', '2027-01-12', '2027-01-15', '2027-01-16', '2027-01-17'];
export const [APRIL, JULY] = ['2027-04-13', '2027-07-13'];
export const [CHILDRENS_DAY, CHUSEOK] = ['2027-05-05', '2027-09-15'];

/** `11:00-15:00 17:00-21:00<20:00`, where `<` is the last entry and `+` the next day. */
export function read(hours, date, restDays = null) {
  const spans = hoursOn({ hours, restDays }, date);
  if (spans === null) return 'unknown';
  const clock = (minutes) => toClock(minutes) + (minutes >= 1440 ? '+' : '');
  const show = ({ from, to, lastEntry }) => `${clock(from)}-${clock(to)}${lastEntry ? `<${clock(lastEntry)}` : ''}`;
  return spans.map(show).join(' ') || 'closed';
}
