import { catalogue, cityById, journeySchema, startPlaceById } from '@kfan/core';
import { describe, expect, test } from 'vitest';
import { fetchBuses } from '../../src/sources/buses';
import { FAULTY_REPLIES } from '../../stand-in/faults';
import { dayOf, daysOn, noRecordings, recording, serving, setUp, TODAY } from './harness';

/** A made-up row. Times are `DDHHmm` in January 2027. */
function run(dep: string, arr: string, more: object = {}) {
  const times = { depPlandTime: Number(`202701${dep}`), arrPlandTime: Number(`202701${arr}`) };
  return { depPlaceNm: '동서울', arrPlaceNm: '강릉', gradeNm: '우등', charge: 20_000, ...times, ...more };
}

const route = { kind: 'express' as const, from: ['NAEK032'], to: ['NAEK200'] };

describe.skipIf(noRecordings).concurrent('recorded runs of ../shared', () => {
  const recorded = (name: string) =>
    serving(({ query: { depTerminalId: from, arrTerminalId: to } }) =>
      recording(name)[`${from}|${to}`].map(([depPlandTime, arrPlandTime, charge, gradeNm]: unknown[]) => ({
        ...{ depPlaceNm: from, arrPlaceNm: to },
        ...{ depPlandTime, arrPlandTime, charge, gradeNm },
      })),
    );

  test('express: twelve-digit times, and the lowest of two fares', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('buses', recorded('buses-express-runs.reshaped'));
    const found = await fetchBuses(gateway, { ...route, from: ['NAEK240', 'NAEK250'], to: ['NAEK500'] }, '2026-11-23');
    expect(found).toMatchObject([
      { runsPerDay: 5, firstDep: '07:20', lastDep: '19:10', firstArr: '11:10', rideMin: 230, fareKrw: 38_300 },
      { runsPerDay: 1, firstDep: '15:10', lastDep: '15:10', firstArr: '19:45', rideMin: 275, fareKrw: 46_100 },
    ]);
  });

  test('intercity: fourteen-digit times out of order, and lone 23:59 placeholders', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('buses', recorded('buses-intercity-runs.reshaped'));
    const ask = (from: string, to: string) =>
      fetchBuses(gateway, { kind: 'intercity', from: [from], to: [to] }, '2026-11-21');
    expect(await ask('NAI2638201', 'NAI3112001')).toMatchObject([
      { runsPerDay: 5, firstDep: '07:20', lastDep: '16:20', firstArr: '09:52', rideMin: 152, fareKrw: 13_400 },
    ]);
    expect(await ask('NAI2537601', 'NAI2623601')).toEqual([]);
    expect(await ask('NAI3607801', 'NAI2638201')).toEqual([]);
  });
});

describe.concurrent("a day's runs", () => {
  test('a night coach is the last bus, not the first', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('buses', serving([run('060030', '060300'), run('062400', '070230'), run('060600', '060830')]));
    expect(await fetchBuses(gateway, route, TODAY)).toMatchObject([
      { runsPerDay: 3, firstDep: '06:00', firstArr: '08:30', lastDep: '00:30', rideMin: 150 },
    ]);
  });

  test('an unknown fare or arrival is null, not 0', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const unknown = [run('060600', '', { charge: 0 }), run('060700', '', { charge: undefined, arrPlandTime: null })];
    standIn.setFault('buses', serving(unknown));
    expect(await fetchBuses(gateway, route, TODAY)).toMatchObject([{ fareKrw: null, rideMin: null, firstArr: null }]);
    standIn.setFault('buses', serving([...unknown, run('060800', '061000')]));
    expect(await fetchBuses(gateway, route, TODAY)).toMatchObject([{ fareKrw: 20_000, rideMin: 120 }]);
  });

  test("a terminal's ids are merged, and different terminals are not", async (t) => {
    const { gateway, standIn } = await setUp(t);
    const byId: Record<string, object[]> = {
      NAEK030: [run('060600', '060830', { depPlaceNm: '동서울(030)' }), run('060700', '060930')],
      NAEK032: [run('060700', '060930'), run('062000', '062230')],
      NAEK010: [run('060800', '061100', { depPlaceNm: '서울경부' })],
    };
    standIn.setFault(
      'buses',
      serving(({ query }) => byId[query.depTerminalId!]),
    );
    expect(await fetchBuses(gateway, { ...route, from: Object.keys(byId) }, TODAY)).toMatchObject([
      { fromTerminal: '동서울', runsPerDay: 3, firstDep: '06:00', lastDep: '20:00' },
      { fromTerminal: '서울경부', runsPerDay: 1 },
    ]);
  });

  test('a route of more than 100 runs keeps its last departure', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const hours = Array.from({ length: 18 }, (_, index) => String(6 + index).padStart(2, '0'));
    standIn.setFault('buses', serving(hours.flatMap((h) => [0, 1, 2, 3, 4, 5].map((m) => run(`06${h}${m}0`, '')))));
    expect(await fetchBuses(gateway, route, TODAY)).toMatchObject([{ runsPerDay: 108, lastDep: '23:50' }]);
  });
});

describe.concurrent('getting there', () => {
  const fromSeoul = (date: string) => dayOf({ startPlaceId: 'dong-seoul', date });
  const datesByKind = (buses: { kind: string; date: string }[]) =>
    Object.fromEntries(buses.map((bus) => [bus.kind, bus.date]));

  test.for(['incheon-airport-t1', 'incheon-airport-t2'])('%s has rows there and back', async (startPlaceId, t) => {
    const { live } = await setUp(t);
    const journey = journeySchema.parse(await live.forCourse(dayOf({ startPlaceId })));
    expect(journey).toMatchObject({ busStatus: 'found', busDate: TODAY, jeju: null, viaHub: null });
    expect(journey.buses[0]).toMatchObject({ firstDep: expect.stringMatching(/^0[67]/), lastDep: '00:30' });
    expect(journey.buses[0]?.fareKrw).toBeGreaterThan(0);
    expect(journey.buses[0]?.fromNames.en).toMatch(/^Incheon Airport Terminal [12]$/);
    expect(journey.busesBack[0]?.fromTerminal).toBe(journey.buses[0]?.toTerminal);
  });

  test('each service is asked for its nearest published day, and the rows say which', async (t) => {
    const { live } = await setUp(t);
    const tomorrow = await live.forCourse(fromSeoul(daysOn(1)));
    expect(datesByKind(tomorrow.buses)).toEqual({ express: daysOn(1), intercity: TODAY });
    expect(tomorrow.busDate).toBe(TODAY);
    const later = await live.forCourse(fromSeoul(daysOn(9)));
    expect(datesByKind(later.buses)).toEqual({ express: daysOn(2), intercity: TODAY });
  });

  test('an empty answer for a later day is not taken for "no bus"', async (t) => {
    const { live, standIn } = await setUp(t);
    standIn.setFault(
      'expressBuses',
      serving(({ query }) => (query.depPlandTime === '20270106' ? undefined : [])),
    );
    expect(datesByKind((await live.forCourse(fromSeoul(daysOn(2)))).buses).express).toBe(TODAY);
  });

  test('a weekend trip gets the stored weekend timetable, and a weekday trip does not', async (t) => {
    const { live, setTime } = await setUp(t, '2027-01-03T12:30');
    await live.forCourse(dayOf({ date: '2027-01-03' }));
    setTime(`${TODAY}T12:30`);
    expect(await live.forCourse(dayOf({ date: '2027-01-09' }))).toMatchObject({ busDate: '2027-01-03' });
    expect(await live.forCourse(dayOf({ date: '2027-01-08' }))).toMatchObject({ busDate: TODAY });
  });

  test("a silent service leaves yesterday's timetable, labelled", async (t) => {
    const { live, setTime, standIn } = await setUp(t);
    await live.forCourse(dayOf());
    setTime(`${daysOn(1)}T09:00`);
    standIn.setFault('buses', 'refuseGateway');
    expect(await live.forCourse(dayOf({ date: daysOn(1) }))).toMatchObject({ busStatus: 'found', busDate: TODAY });
  });

  test('"none" needs an answer for every pair of ids', async (t) => {
    const { live, standIn, setTime } = await setUp(t);
    const day = dayOf({ startPlaceId: 'seoul' });
    standIn.setFault('buses', (request) =>
      FAULTY_REPLIES[request.query.depTerminalId === 'NAEK021' ? 'refuseGateway' : 'noRows'](request),
    );
    expect(await live.forCourse(day)).toMatchObject({ busStatus: 'unavailable', buses: [] });
    standIn.setFault('buses', 'noRows');
    setTime(`${TODAY}T12:32`);
    expect(await live.forCourse(day)).toMatchObject({ busStatus: 'none', buses: [], busDate: null, viaHub: null });
  });

  test('an airport with no direct bus offers the runs from its large city', async (t) => {
    const { live } = await setUp(t);
    const journey = await live.forCourse(dayOf({ startPlaceId: 'gimpo-airport' }));
    expect(journey).toMatchObject({ busStatus: 'none', buses: [], viaHub: { names: startPlaceById('seoul')?.names } });
    expect(journey.viaHub?.buses.length).toBeGreaterThan(1);
    expect(journey.busesBack.length).toBeGreaterThan(1);
  });

  test.for([
    ['gangneung', 'goblin', 'sameCity', null],
    ['gimpo-airport', 'parasite', 'sameCity', null],
    ['gapyeong', 'winter-sonata', 'sameCity', null],
    ['incheon-airport-t1', 'our-blues', 'none', 'to'],
    ['jeju-airport', 'goblin', 'none', 'from'],
    ['seogwipo', 'our-blues', 'sameCity', 'within'],
  ] as const)('%s to %s is %s, with no call and no key', async ([startPlaceId, titleId, busStatus, jeju], t) => {
    const { live, startLive, standIn } = await setUp(t);
    for (const each of [live, startLive({ KFAN_DATA_GO_KR_KEY: '' })]) {
      expect(await each.forCourse(dayOf({ startPlaceId, titleId }))).toMatchObject({ busStatus, jeju, buses: [] });
    }
    expect(standIn.calls.filter((call) => call.source?.endsWith('Buses'))).toEqual([]);
  });

  test("a title's own terminal in another town gets buses from its own city", async (t) => {
    const { live, standIn } = await setUp(t);
    standIn.setFault('expressBuses', serving([run('060900', '060930')]));
    const journey = await live.forCourse(dayOf({ startPlaceId: 'chuncheon', titleId: 'winter-sonata' }));
    expect(journey.busStatus).toBe('found');
    expect(standIn.calls.map((call) => call.query.arrTerminalId)).toContain('NAEK255');
  });

  test('from Incheon Airport every mainland city has a bus, direct or from Seoul', async (t) => {
    const { live } = await setUp(t);
    const titles = new Map(catalogue.titles.map((title) => [title.cityId, title]));
    const ways = new Set<string>();
    for (const [cityId, { id: titleId }] of titles) {
      if (['seoul', 'incheon'].includes(cityId) || cityById(cityId)?.onJeju) continue;
      const { busStatus, viaHub } = await live.forCourse(dayOf({ titleId }));
      ways.add(viaHub ? 'hub' : busStatus);
    }
    expect([...ways].sort()).toEqual(['found', 'hub']);
  });
});
