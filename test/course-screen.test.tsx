import { changeStay } from '@kfan/core';
import Constants from 'expo-constants';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { updateCourse } from '@/hooks/use-course';
import { savedCourses } from '@/lib/saved-courses';
import { ApiError } from '@/services/planner-api';
import { setDraft } from '@/store/use-drafts';
import { draftCourse, fixture, openApp, press, setOnline, settle } from './support';

const names = () => screen.getAllByTestId('stop').map((stop) => within(stop).getByTestId('place-name').props.children);

async function openCourse(changes = {}, path = '') {
  const course = { ...(await draftCourse()), ...changes };
  setDraft(course);
  await openApp(`/course/${course.id}${path}`);
  return course;
}

test('a swap replaces the stop in place', async () => {
  await openCourse();
  const before = names();
  await press(`Swap ${before[1]}`);
  const [choice] = screen.getAllByTestId('alternative');
  const chosen = within(choice).getByTestId('place-name').props.children;
  fireEvent.press(choice);
  await settle();
  expect(names()).toEqual([before[0], chosen, ...before.slice(2)]);
});

test('an edit shows its times at once, and a Save before the rest is drawn keeps it', async () => {
  const course = await openCourse();
  const edited = changeStay(course, 1, course.stops[0].stayMin + 45);
  const arrivals = edited.stops.map(({ arrive }) => arrive);
  expect(arrivals).not.toEqual(course.stops.map(({ arrive }) => arrive));

  act(() => updateCourse(edited));
  expect(screen.getAllByTestId('arrive').map(({ props }) => props.children)).toEqual(arrivals);
  await press('Save');
  expect(savedCourses.get(course.id).course.stops).toEqual(edited.stops);
});

test('a slow or unreachable reroll leaves the course on screen', async () => {
  await openCourse();
  const before = names();
  fixture.mode = 'unreachable';
  await press('Reroll');
  await settle(1000);
  expect(names()).toEqual(before);

  fixture.mode = 'slow';
  await press('Try again');
  expect(names()).toEqual(before);
  await settle(5000);
  expect(names()).not.toEqual(before);
});

test("the server's own fault is not called a refusal", async () => {
  await openCourse();
  const refusal = { code: 'internal', message: 'Something went wrong on our side.' };
  jest.spyOn(fixture, 'plan').mockRejectedValue(new ApiError({ kind: 'refused', refusal }));
  await press('Reroll');
  expect(screen.getByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
});

test('Save keeps the course on screen, though a reroll is on its way', async () => {
  await openCourse();
  const before = names();
  fixture.mode = 'slow';
  await press('Reroll');
  await press('Save');
  await settle(5000);
  expect(names()).toEqual(before);
});

test('offline, Swap says to connect', async () => {
  await openCourse();
  await setOnline(false);
  await press(`Swap ${names()[1]}`);
  expect(screen.getByText('Connect to swap a stop')).toBeOnTheScreen();
});

test('a failed source shows its own missing state beside the rest', async () => {
  const { forecast } = await draftCourse();
  await openCourse({
    forecast: { ...forecast, airGrade: null, airStatus: 'unavailable', crowd: null },
    busStatus: 'none',
    buses: [],
    busesBack: [],
  });
  expect(screen.getByText('Clear 8° / -2°C')).toBeOnTheScreen();
  expect(screen.getByText('Air: Forecast unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/^Crowds/)).toBeNull();
  expect(screen.getByText('No direct bus; see Getting to the regions guide')).toBeOnTheScreen();
  await press('Open the guide');
  expect(screen).toHavePathname('/guide/regions');
});

test('an airport with no direct bus lists the runs from its city, and an unknown fare is not 0', async () => {
  const { buses } = await draftCourse();
  const viaHub = { names: { en: 'Busan' }, buses: [{ ...buses[0], fareKrw: null }] };
  await openCourse({ busStatus: 'none', buses: [], busesBack: [], viaHub });
  expect(screen.getByText('From Busan instead')).toBeOnTheScreen();
  expect(screen.getByTestId('bus')).toHaveTextContent(/Fare unknown/);
});

describe('the map', () => {
  const withMapsKey = () => (Constants.expoConfig.extra = { hasMapsKey: { ios: true, android: true } });
  afterEach(() => delete Constants.expoConfig.extra);

  test("is Google's with a key, where a pin opens its card", async () => {
    withMapsKey();
    const { stops } = await openCourse({}, '/map');
    expect(screen.getByTestId('google-map').props.provider).toBe('google');
    const pins = screen.getAllByLabelText(/^Stop \d: /);
    expect(pins.map(({ props }) => props.coordinate)).toEqual(
      stops.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
    );
    fireEvent.press(pins[2]);
    expect(screen.getByTestId('pin-card')).toHaveTextContent(new RegExp(stops[2].arrive));
    expect(screen.getByTestId('selected-stop')).toHaveTextContent(new RegExp(stops[2].arrive));
  });

  test('is drawn by the app offline', async () => {
    withMapsKey();
    const { stops } = await openCourse({}, '/map');
    await setOnline(false);
    expect(screen.queryByTestId('google-map')).toBeNull();
    fireEvent(screen.getByTestId('route-sketch'), 'layout', { nativeEvent: { layout: { width: 750, height: 1334 } } });
    expect(screen.getAllByLabelText(/^Stop \d: /)).toHaveLength(stops.length);
    expect(screen.getByTestId('scale-bar')).toBeOnTheScreen();
  });

  test('is drawn by the app with no key', async () => {
    await openCourse({}, '/map');
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(screen.getByTestId('route-sketch')).toBeOnTheScreen();
  });
});
