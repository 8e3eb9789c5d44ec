import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { catalogue, placeSchema, spotById } from '@kfan/core';
import { describe, expect, test, type TestContext } from 'vitest';
import { createMonitor } from '../../src/live/health';
import { sourceSettings } from '../../src/sources/settings';
import { createPlaceStore } from '../../src/store/places';
import { syncPlaces, type SyncOptions, type SyncProgress } from '../../src/sync';
import { createDailySync } from '../../src/sync/daily';
import { districtsToSync } from '../../src/sync/districts';
import { FAULTY_REPLIES } from '../../stand-in/faults';
import { envelope, type WireReply, type WireRequest } from '../../stand-in/wire';
import { dayOf, daysOn, setUp, TODAY } from './harness';
import { listRowOf, photoOf, placeOf } from './made-up-places';

const SPOT = spotById('jumunjin-breakwater')!.contentId!;
const operationOf = ({ path }: { path: string }) => path.split('/').slice(2).join('/');

/** A service with made-up rows in Gangneung alone. It counts as a real one, so the store may hold imported places. */
async function setUpSmall(t: TestContext) {
  const harness = await setUp(t);
  const { standIn, db, now, setTime } = harness;
  const service = {
    listed: ['a', 'b', 'c'].map((id) => listRowOf(id)) as object[],
    withdrawn: [] as object[],
    intro: { opentimefood: '11:00~20:00', restdatefood: '매주 월요일' },
    images: [] as object[],
    fault: (_: WireRequest): WireReply | Promise<never> | undefined => undefined,
  };
  standIn.setFault('tourism', (request) => {
    const inGangneung = `${request.query.lDongRegnCd}${request.query.lDongSignguCd}` === '51150';
    const rows: Record<string, object[]> = {
      'KorService2/areaBasedList2': inGangneung ? service.listed : [],
      'KorService2/areaBasedSyncList2': inGangneung ? service.withdrawn : [],
      'KorService2/detailIntro2': [service.intro],
      'KorService2/detailImage2': service.images,
      'JpnService2/areaBasedList2': [listRowOf('other-id', { title: '食堂（장소 a）' })],
    };
    return service.fault(request) ?? envelope(request, rows[operationOf(request)] ?? []);
  });
  const env = { ...standIn.env, KFAN_SAMPLE_DATA: '' };
  let days = 0;
  return {
    ...harness,
    env,
    service,
    store: createPlaceStore(db),
    sync: (more: Partial<SyncOptions> = {}) => syncPlaces({ db, env, now, ...more }),
    nextDay: () => setTime(`${daysOn(++days)}T04:00`),
    askedFor: (operation: string) =>
      standIn.calls.filter(({ path }) => path.endsWith(operation)).map(({ query }) => query.contentId),
  };
}

const failing =
  (operation: string, fault: keyof typeof FAULTY_REPLIES) =>
  (request: WireRequest): WireReply | undefined =>
    request.path.includes(operation) ? FAULTY_REPLIES[fault](request) : undefined;

describe.concurrent('the places sync', () => {
  test('lists every district near a spot, then fetches details and shows progress', async (t) => {
    const { sync, service, store, askedFor } = await setUpSmall(t);
    service.listed.push(listRowOf(SPOT, { contenttypeid: '32' }), listRowOf('inn', { contenttypeid: '32' }));
    service.images = [1, 2, 3].map((n) => ({ originimgurl: `http://tong.visitkorea.or.kr/${n}.jpg` }));
    const progress: SyncProgress[] = [];
    expect(await sync({ onProgress: (each) => progress.push(each) })).toMatchObject({ outcome: 'complete', places: 4 });

    expect(new Set(districtsToSync())).toEqual(new Set(catalogue.spots.flatMap((spot) => spot.districtCodes)));
    expect(askedFor('KorService2/areaBasedList2')).toHaveLength(districtsToSync().length);
    expect(askedFor('detailImage2')).toEqual(expect.arrayContaining([SPOT, 'a']));
    expect(progress).toContainEqual({ stage: 'photos', done: 4, total: 4 });
    expect(store.get('a')).toEqual(
      placeOf('a', {
        ...{ cat3: 'FD010100', names: { ja: '食堂' }, hours: '11:00~20:00', restDays: '매주 월요일' },
        photos: ['1', '2', '3'].map(photoOf),
      }),
    );
  });

  test('repeats no call on the same day, and fetches details again only for a changed place', async (t) => {
    const { sync, service, store, standIn, nextDay, askedFor } = await setUpSmall(t);
    await sync();
    const revision = store.revision();
    standIn.calls.length = 0;
    expect((await sync()).outcome).toBe('complete');
    expect(standIn.calls).toEqual([]);

    nextDay();
    service.listed[1] = listRowOf('b', { modifiedtime: '2' });
    await sync();
    expect([askedFor('detailIntro2'), store.revision()]).toEqual([['b'], revision]);
  });

  test('spends the last calls of a quota on fan spots, and goes on the next day', async (t) => {
    const { sync, service, store, db, standIn, nextDay, askedFor } = await setUpSmall(t);
    service.listed.push(listRowOf(SPOT));
    db.prepare('INSERT INTO live_calls VALUES (?, ?, 999)').run(`${standIn.url} KorService2/detailIntro2`, TODAY);
    expect((await sync()).outcome).toBe('quota');
    expect([askedFor('detailIntro2'), store.get('a')?.hours]).toEqual([[SPOT], null]);
    nextDay();
    expect((await sync()).outcome).toBe('complete');
    expect(askedFor('detailIntro2').sort()).toEqual([SPOT, 'a', 'b', 'c']);
  });

  test('keeps imported hours, photos and names that it has not fetched anew', async (t) => {
    const { sync, service, store } = await setUpSmall(t);
    const photos = [...'12345678'].map(photoOf);
    const imported = { hours: '09:00~15:00', restDays: '없음', names: { en: 'Diner' }, address: '강릉시', photos };
    store.upsert([placeOf('b', imported), placeOf('unlisted', imported)]);
    service.listed[1] = listRowOf('b', { mapx: '', firstimage: photos[0]!.url, cpyrhtDivCd: 'Type1' });
    service.intro = { opentimefood: '', restdatefood: '' };
    service.fault = failing('EngService2', 'refuseGateway');

    const { outcome, stages } = await sync();
    expect([outcome, stages.flatMap(({ stage, failure }) => (failure ? stage : []))]).toEqual([
      'complete',
      ['names (en)'],
    ]);
    const licensed = [{ ...photos[0]!, licence: 'Type1' as const }, ...photos.slice(1)];
    expect(store.get('b')).toEqual(placeOf('b', { ...imported, cat3: 'FD010100', photos: licensed }));
    expect(store.get('unlisted')).toEqual(placeOf('unlisted', imported));
  });

  test('withdraws what a list drops or the service marks, and offers it again when it returns', async (t) => {
    const { sync, service, store, nextDay } = await setUpSmall(t);
    const starter = catalogue.starterPlaces[0]!.contentId;
    store.upsert([placeOf('imported')]);
    await sync();

    nextDay();
    const dropped = service.listed.pop()!;
    service.withdrawn = [starter, 'imported', 'a'].map((id) => listRowOf(id, { showflag: id === 'a' ? '1' : '0' }));
    await sync();
    const withdrawn = () => [...store.all()].flatMap((place) => (place.withdrawn ? place.contentId : []));
    expect(withdrawn()).toEqual([starter, 'c', 'imported']);

    nextDay();
    service.listed.push(dropped);
    await sync();
    expect(withdrawn()).toEqual([starter, 'imported']);
  });

  test('a refused, empty, cut-off or shifted list changes nothing', async (t) => {
    const { sync, service, store, nextDay } = await setUpSmall(t);
    await sync();
    const before = [...store.all()];
    const renamed = listRowOf('a', { title: '다른 이름' });
    const page = (item: object[], totalCount: number) => ({
      body: { response: { header: { resultCode: '0000' }, body: { items: { item }, totalCount } } },
    });
    const inGangneung = (reply: (request: WireRequest) => ReturnType<typeof page>) => (request: WireRequest) =>
      request.query.lDongSignguCd === '150' && request.query.lDongRegnCd === '51' ? reply(request) : undefined;

    for (const [fault, outcome] of [
      [failing('Service2', 'refuseXml'), 'failed'],
      [failing('Service2', 'noRows'), 'failed'],
      [inGangneung(() => page([listRowOf('b')], 1)), 'complete'],
      [inGangneung(({ query }) => page(query.pageNo === '1' ? [renamed, listRowOf('b')] : [], 3)), 'failed'],
      [inGangneung(() => page([renamed, renamed, listRowOf('b')], 3)), 'failed'],
    ] as const) {
      nextDay();
      service.fault = fault;
      expect((await sync()).outcome).toBe(outcome);
      expect([...store.all()]).toEqual(before);
    }
  });

  test('a place with no details does not hold up the others, and is asked for again', async (t) => {
    const { sync, service, store } = await setUpSmall(t);
    service.fault = (request) => (request.query.contentId === 'a' ? FAULTY_REPLIES.noRows(request) : undefined);
    expect((await sync()).outcome).toBe('complete');
    expect([store.get('a')?.hours, store.get('c')?.hours]).toEqual([null, '11:00~20:00']);
    service.fault = () => undefined;
    await sync();
    expect(store.get('a')?.hours).toBe('11:00~20:00');
  });

  test('commits in batches, not row by row', async (t) => {
    const { sync, service, store } = await setUpSmall(t);
    service.listed = Array.from({ length: 40 }, (_, id) => listRowOf(`x${id}`));
    const revisions = new Set<number>();
    const { stages } = await sync({ onProgress: () => revisions.add(store.revision()) });
    expect(stages.find(({ stage }) => stage === 'hours')?.done).toBeGreaterThan(10);
    expect(revisions.size).toBeLessThan(8);
  });

  test('keeps what it has when it is stopped', async (t) => {
    const { sync, askedFor } = await setUpSmall(t);
    const stop = new AbortController();
    const onProgress = ({ done }: SyncProgress) => done === 50 && stop.abort();
    expect((await sync({ signal: stop.signal, onProgress })).outcome).toBe('stopped');
    expect((await sync()).outcome).toBe('complete');
    expect(askedFor('KorService2/areaBasedList2').length).toBeLessThan(districtsToSync().length + 10);
  });

  test('needs a key, and never mixes sample places with real ones', async (t) => {
    const { sync, store, standIn, db, env, startLive, service } = await setUpSmall(t);
    await expect(sync({ env: { ...env, KFAN_DATA_GO_KR_KEY: '' } })).rejects.toThrow('KFAN_DATA_GO_KR_KEY');
    store.upsert([placeOf('real')]);
    await expect(sync({ env: standIn.env })).rejects.toThrow('holds real places');
    expect(standIn.calls).toEqual([]);

    db.exec('DELETE FROM places');
    service.fault = failing('Service2', 'refuseText');
    await sync({ env: standIn.env });
    await expect(sync()).rejects.toThrow('holds sample places');
    expect((await startLive({ ...env, KFAN_DATA_GO_KR_KEY: '' }).forCourse(dayOf())).sample).toBe(true);
  });

  test('is run by the server once a day, and an hour after a failure', async (t) => {
    const { db, env, now, service, standIn, setTime } = await setUpSmall(t);
    const monitor = createMonitor(sourceSettings(env), now, { warn() {} });
    const daily = createDailySync({ db, env, now }, monitor);
    const at = async (time: string) => {
      setTime(time);
      standIn.calls.length = 0;
      daily.runIfDue();
      await daily.settled();
      return [standIn.calls.length > 0, monitor.states().tourism.state];
    };
    service.fault = failing('Service2', 'refuseGateway');
    expect(await at(`${TODAY}T12:30`)).toEqual([true, 'failing']);
    service.fault = () => undefined;
    expect(await at(`${TODAY}T13:29`)).toEqual([false, 'failing']);
    expect(await at(`${TODAY}T13:30`)).toEqual([true, 'ok']);
    expect(await at(`${TODAY}T23:59`)).toEqual([false, 'ok']);
    expect(await at(`${daysOn(1)}T00:00`)).toEqual([true, 'ok']);
  });

  test('shuts out a second process, and resumes whole after kill -9', async (t) => {
    const { db, env, dataDir, service, store, sync, askedFor, standIn } = await setUpSmall(t);
    const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', main, 'places', 'sync'], {
      env: { ...env, KFAN_DATA_DIR: dataDir },
      stdio: 'ignore',
    });
    t.onTestFinished(() => void child.kill('SIGKILL'));
    service.fault = ({ path }) => (path.endsWith('detailImage2') ? new Promise(() => {}) : undefined);
    await t.expect.poll(() => askedFor('detailImage2').length, { timeout: 100_000 }).toBeGreaterThan(0);
    const today = { now: () => new Date() };
    expect((await sync(today)).outcome).toBe('busy');

    child.kill('SIGKILL');
    await once(child, 'exit');
    service.fault = () => undefined;
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    expect([...store.all()].map((place) => placeSchema.parse(place).hours)).toEqual(Array(3).fill('11:00~20:00'));
    standIn.calls.length = 0;
    expect((await sync(today)).outcome).toBe('complete');
    expect([askedFor('detailIntro2'), askedFor('detailImage2').sort()]).toEqual([[], ['a', 'b', 'c']]);
  });
});
