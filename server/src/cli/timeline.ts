import { dayTotals, MINUTES_PER_DAY, openSpans, pickText, placeName, toClock, TOURISM_CREDIT } from '@kfan/core';
import type { BusOption, Caution, Course, Forecast, Names, Note, Stop } from '@kfan/core';
import { counted, printable } from './text';

const KINDS: Record<Stop['kind'], string> = {
  fanspot: 'Fan spot',
  sight: 'Sight',
  restaurant: 'Restaurant',
  cafe: 'Cafe',
};

const TRAVEL: Record<NonNullable<Stop['travelMode']>, string> = { walk: 'on foot', bus: 'by bus' };

const NOTES: Record<Note, string> = {
  fewStops: 'Too few places nearby are open, so the day has fewer stops.',
  shortDay: 'The day is short because it starts late: places close before more stops fit.',
  longDay: 'The day runs longer than usual.',
  noRestaurant: 'No restaurant nearby is open: bring food.',
  noLunch: 'Lunch did not fit into the day.',
  noCafe: 'The day has no cafe.',
  lateStart: 'The day starts later than asked, when the doors open.',
  fillerFirst: 'No fan spot can open the day, so another stop comes first.',
  littleToChange: 'There is little else nearby to choose from.',
  hoursUnconfirmed: 'Some opening hours are not confirmed: check before you go.',
  holidayHours: 'This is a Seollal or Chuseok holiday, when opening hours often change.',
  ferryNotIncluded: 'The times do not include the ferry crossing.',
};

const CAUTIONS: Record<Caution, string> = {
  paid: 'Entry is paid.',
  ferry: 'Reached by ferry.',
  workingSchool: 'A working school: do not disturb classes.',
  residential: 'People live here: keep quiet.',
  privateOffice: 'A private office: look from outside.',
  fewBuses: 'Few buses come here.',
};

const NO_BUSES: Record<Exclude<Course['busStatus'], 'found'>, string> = {
  none: 'No direct bus.',
  unavailable: 'Bus times unavailable.',
  sameCity: 'You start in the same city: take local transport.',
};

const JEJU: Record<NonNullable<Course['jeju']>, string> = {
  to: 'No bus reaches Jeju: fly or take a ferry.',
  from: 'No bus leaves Jeju: fly or take a ferry.',
  within: "Take Jeju's local buses.",
};

const INDENT = ' '.repeat('10:00  '.length);

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

/** With the Korean name beside it, to show to a driver. */
function nameOf(names: Names): string {
  const name = placeName(names, 'en');
  return names.ko && names.ko !== name ? `${name} (${names.ko})` : name;
}

function hoursOf(stop: Stop, date: string): string {
  const spans = openSpans(stop, date).spans.map(({ from, to }) =>
    to - from >= MINUTES_PER_DAY ? 'all day' : `${toClock(from)}-${to === MINUTES_PER_DAY ? '24:00' : toClock(to)}`,
  );
  return `open ${spans.join(', ')}${stop.hoursConfirmed ? '' : ' (not confirmed)'}`;
}

function stopLines(stop: Stop, date: string): string[] {
  const meal = stop.arrive < '17:00' ? ', lunch' : ', dinner';
  const details = [
    `${KINDS[stop.kind]}${stop.meal ? meal : ''}, ${stop.stayMin} min, ${hoursOf(stop, date)}`,
    stop.note && pickText(stop.note, 'en'),
    stop.cautions?.map((caution) => CAUTIONS[caution]).join(' '),
    stop.address,
  ].flatMap((detail) => (detail ? INDENT + printable(detail) : []));
  return [
    ...(stop.waitMin > 0 ? [`${INDENT}| wait ${stop.waitMin} min`] : []),
    `${stop.arrive}  ${printable(nameOf(stop.names))}`,
    ...details,
    ...(stop.travelMode ? [`${INDENT}| about ${stop.travelToNextMin} min ${TRAVEL[stop.travelMode]}`] : []),
  ];
}

function forecastLine(forecast: Forecast | null): string {
  if (!forecast) return 'Forecast unavailable';
  const { condition, tempLow, tempHigh, precipPct, airGrade, airOutlook, crowd } = forecast;
  const parts = [
    forecast.weatherAt === null ? 'weather unavailable' : condition,
    tempLow !== null && `low ${tempLow}°C`,
    tempHigh !== null && `high ${tempHigh}°C`,
    precipPct !== null && `${precipPct}% chance of rain or snow`,
    airGrade ? `air ${airGrade.replace('_', ' ')}` : airOutlook && `fine dust ${airOutlook}`,
    crowd && `crowds ${crowd}`,
  ];
  return `Forecast: ${parts.filter(Boolean).join(', ')}`;
}

function busLines(heading: string, buses: BusOption[]): string[] {
  const rows = buses.map(({ kind, fromTerminal, toTerminal, runsPerDay, firstDep, lastDep, fareKrw, date }) => {
    const fare = fareKrw === null ? 'fare unknown' : `from KRW ${counted(fareKrw)}`;
    const runs = `${counted(runsPerDay, 'run')}, first ${firstDep}, last ${lastDep}`;
    return `  ${printable(`${fromTerminal} to ${toTerminal}`)}: ${kind}, ${runs}, ${fare} (timetable of ${date})`;
  });
  return rows.length > 0 ? [`${heading}:`, ...rows] : [];
}

function journeyLines({ startPlaceNames, busStatus, jeju, buses, busesBack, viaHub }: Course): string[] {
  const heading = `Getting there from ${pickText(startPlaceNames, 'en')}`;
  return [
    ...(busStatus === 'found' ? busLines(heading, buses) : [`${heading}: ${jeju ? JEJU[jeju] : NO_BUSES[busStatus]}`]),
    ...(viaHub ? busLines(`By way of ${pickText(viaHub.names, 'en')}`, viaHub.buses) : []),
    ...busLines('Getting back', busesBack),
  ];
}

/** A course as plain text for the terminal. */
export function timeline(course: Course): string {
  const { titleNames, cityNames, date, length, stops, leftOut, notes, terminal } = course;
  const { endTime, walkMin, busMin } = dayTotals(course);
  const sections = [
    course.sample ? ['SAMPLE DATA from a stand-in: do not travel by it.'] : [],
    [
      `${pickText(titleNames, 'en')}: a ${length} day in ${pickText(cityNames, 'en')}`,
      `${dateFormat.format(new Date(date))}, Korean time`,
      forecastLine(course.forecast),
    ],
    [
      `${INDENT}| about ${course.fromTerminalMin} min from ${nameOf(terminal.names)}`,
      ...stops.flatMap((stop) => stopLines(stop, date)),
      `${endTime}  End, after ${walkMin} min on foot and ${busMin} min by bus; about ${course.toTerminalMin} min back`,
    ],
    [
      ...leftOut.map(
        ({ names, reason }) => `Left out: ${nameOf(names)}, ${reason === 'closed' ? 'closed' : 'no room'}.`,
      ),
      ...notes.map((note) => NOTES[note]),
    ],
    journeyLines(course),
    [`Places: ${TOURISM_CREDIT}. Travel times are estimates.`],
  ];
  return sections.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}
