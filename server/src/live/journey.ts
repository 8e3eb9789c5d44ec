import { cityById, cityOf, startPlaceById, terminalOf, type Journey, type StartPlace, type Title } from '@kfan/core';
import type { Lookup } from './lookup';
import { timetableFor, type Timetable } from './timetable';

export const UNKNOWN_JOURNEY: Journey = {
  busStatus: 'unavailable',
  buses: [],
  busesBack: [],
  busDate: null,
  jeju: null,
  viaHub: null,
};

function hubOf(start: StartPlace): StartPlace | undefined {
  return start.hubId ? startPlaceById(start.hubId) : undefined;
}

function jejuLeg(start: StartPlace, title: Title): Journey['jeju'] {
  const startsOnJeju = [start, hubOf(start)].some((place) => place?.cityId && cityById(place.cityId)?.onJeju);
  if (cityOf(title).onJeju) return startsOnJeju ? 'within' : 'to';
  return startsOnJeju ? 'from' : null;
}

/** Whether a place needs no bus to the course. A title's own terminal in another town can still be worth one. */
function isAlreadyThere(place: StartPlace, title: Title): boolean {
  if (place.terminalCodes.some((code) => terminalOf(title).codes.includes(code))) return true;
  return place.cityId === title.cityId && !title.terminal?.codes.length;
}

function thereAndBack(lookup: Lookup, place: StartPlace, title: Title, date: string): Promise<[Timetable, Timetable]> {
  const { codes } = terminalOf(title);
  return Promise.all([
    timetableFor(lookup, place.terminalCodes, codes, date),
    timetableFor(lookup, codes, place.terminalCodes, date),
  ]);
}

/** How to get from a start place to a title's course and back. With no lookup, only what needs no service is told. */
export async function journeyFor(
  lookup: Lookup | null,
  start: StartPlace,
  title: Title,
  date: string,
): Promise<Journey> {
  const sameCity: Journey = { ...UNKNOWN_JOURNEY, busStatus: 'sameCity' };
  const inCity = start.cityId === title.cityId;
  const jeju = jejuLeg(start, title);
  if (jeju) return { ...UNKNOWN_JOURNEY, busStatus: inCity ? 'sameCity' : 'none', jeju };
  if (isAlreadyThere(start, title)) return sameCity;
  if (!lookup) return inCity ? sameCity : UNKNOWN_JOURNEY;

  const [there, back] = await thereAndBack(lookup, start, title, date);
  if (there.buses.length > 0) {
    // The two services reach different days. One that is not the trip's is the one to label.
    const busDate = there.buses.find((bus) => bus.date !== date)?.date ?? date;
    return { ...UNKNOWN_JOURNEY, busStatus: 'found', buses: there.buses, busesBack: back.buses, busDate };
  }
  if (inCity) return sameCity;
  if (!there.answered) return { ...UNKNOWN_JOURNEY, busesBack: back.buses };

  const none: Journey = { ...UNKNOWN_JOURNEY, busStatus: 'none', busesBack: back.buses };
  const hub = hubOf(start);
  if (!hub || isAlreadyThere(hub, title)) return none;
  const [fromHub, toHub] = await thereAndBack(lookup, hub, title, date);
  if (fromHub.buses.length === 0) return none;
  const busesBack = back.buses.length > 0 ? back.buses : toHub.buses;
  return { ...none, busesBack, viaHub: { names: hub.names, buses: fromHub.buses } };
}
