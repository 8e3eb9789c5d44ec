import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../src/planner/choose-stops';
import { shortlist } from '../../src/planner/shortlist';
import { recipesFor } from '../../src/planner/solver/recipe';
import { followRoute } from '../../src/planner/solver/route';
import { allRoutes } from './support/all-routes';
import { MONDAY, anyWorld, at, filler, idsOf, open, outingIn, planIn, row, spot, town } from './support/world';

const without = (kind: string) => town().filter((place) => place.kind !== kind);

it('starts at the fan spot closest to the terminal', () => {
  expect(idsOf(planIn({ spots: [spot('far', 1400), spot('near', 0)], places: town() }))[0]).toBe('near');
});

it('waits up to half an hour at the first door', () => {
  const day = planIn({ spots: [spot('a', 0, open('10:30~18:00'))], places: town() });
  expect(day.stops[0]).toMatchObject({ refId: 'a', arrive: '10:30', waitMin: 30 });
  expect(day.notes).toEqual([]);
});

it('visits a late-opening fan spot later, and says that a filler leads', () => {
  const day = planIn({ spots: [spot('a', 0, open('13:00~18:00'))], places: town() });
  expect(day.stops.find(({ refId }) => refId === 'a')!.arrive >= '13:00').toBe(true);
  expect(day.notes).toEqual(['fillerFirst']);
});

it('makes lunch of a fan spot that is a restaurant', () => {
  const day = planIn({
    spots: [spot('a', 0), spot('diner', 900, { venue: 'restaurant' })],
    places: town(),
    length: 'full',
  });
  expect(day.stops.filter(({ meal }) => meal).map(({ refId }) => refId)).toEqual(['diner']);
});

it('gives up the cafe before lunch, and lunch before a fan spot', () => {
  const spots = [0, 1, 2, 3, 4].map((n) => spot(`spot${n}`, -300 * n));
  expect(planIn({ spots: spots.slice(0, 4), places: town() }).notes).toEqual(['noCafe']);
  expect(planIn({ spots, places: town() }).notes).toEqual(['noLunch', 'noCafe']);
});

it('lets the day run long before it drops a distant fan spot', () => {
  const day = planIn({ spots: [spot('a', 0), spot('b', 90_000)], places: town() });
  expect(day.leftOut).toEqual([]);
  expect(day.notes).toContain('longDay');
});

it('names the fan spots that are closed or find no room', () => {
  const spots = [spot('a', 0), spot('shut', 100, { restDays: '매주 월요일' }), spot('night', 50, open('20:00~23:00'))];
  expect(planIn({ spots, places: town(), date: MONDAY }).leftOut).toMatchObject([
    { spotId: 'shut', reason: 'closed' },
    { spotId: 'night', reason: 'noRoom' },
  ]);
});

it('takes no filler that is near only a closed fan spot', () => {
  const spots = [spot('a', -20_000), spot('shut', 0, { restDays: '매주 화요일' })];
  expect(idsOf(planIn({ spots, places: town() }))).toEqual(['a']);
});

it('says what a thin area lacks', () => {
  expect(planIn({ spots: [spot('a', 0)], places: without('restaurant') }).notes).toEqual(['noRestaurant']);
  expect(planIn({ spots: [spot('a', 0)], places: [filler('sight', 's', 300)] }).notes).toEqual([
    'fewStops',
    'noRestaurant',
    'noCafe',
  ]);
});

it('ends a late day by 21:00, and blames the start for its size', () => {
  const day = planIn({ spots: [spot('a', 0)], places: town().slice(0, -1), length: 'full', startTime: '15:00' });
  expect(day.notes).toEqual(['shortDay']);
});

it('starts later where nothing would follow an early first stop', () => {
  const day = planIn({ spots: [spot('a', 0)], places: town(), startTime: '07:00' });
  expect(day).toMatchObject({ startTime: '07:00', notes: ['lateStart'] });
  expect(day.stops[0]).toMatchObject({ refId: 'a', arrive: '08:00', waitMin: 0 });
  expect(day.stops).toHaveLength(5);
});

it('looks past the shortlist before it gives up the cafe', () => {
  const tooEarly = Array.from({ length: 60 }, (_, n) =>
    filler('cafe', `early${n}`, 0, { ...at(100, n * 5), ...open('06:00~11:00') }),
  );
  const places = [...without('cafe'), ...tooEarly, ...row('cafe', 'far', 1, 4000, open('10:00~12:00'))];
  const day = planIn({ spots: [spot('a', 0, open('09:00~10:30'))], places });
  expect(idsOf(day)).toContain('far0');
});

it('still gives the shortest order of its stops when the search runs out of steps', () => {
  const property = fc.property(anyWorld(6, 12), fc.nat(10), (world, maxSteps) => {
    const outing = outingIn(world);
    const { problem, met, stops } = solve(shortlist(outing, 1).visits, outing, maxSteps);
    fc.pre(met !== null);
    const order = stops.map((stop) => problem.visits.indexOf(stop));
    const sites = (route: number[]) =>
      route
        .map((at) => problem.visits[at].place.refId)
        .sort()
        .join();
    const recipes = recipesFor(met!, problem);
    const rivals = recipes
      .flatMap((recipe) => allRoutes(problem, recipe))
      .filter((r) => sites(r.order) === sites(order));
    const recipe = recipes.find(({ quota }) => quota === stops.reduce((sum, { takes }) => sum + takes, 0))!;
    expect(followRoute(problem, recipe, order)!.cost).toBe(Math.min(...rivals.map(({ cost }) => cost)));
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});
