import { emptyCache, library, ownFile, watchNetwork } from './cards-support';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, spotById } from '@kfan/core';
import * as Location from 'expo-location';
import { requestPermissionsAsync } from 'expo-media-library';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { cards } from '@/lib/cards';
import { checkPresence } from '@/lib/presence';
import { storage } from '@/lib/records';
import { savedCourses } from '@/lib/saved-courses';
import { addStamp, stamps } from '@/lib/stamps';
import { changeSettings } from '@/store/use-settings';
import { draftCourse, openApp, press, setOnline, settle } from './support';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const spot = spotById('jumunjin-breakwater');
const everythingStored = () => storage.getAllKeys().map((key) => storage.getString(key));

function stand(metres, accuracy = 10) {
  const latitude = spot.lat + metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude: spot.lng, accuracy } });
}

async function openCourse() {
  const course = await draftCourse();
  await openApp(`/course/${course.id}`);
  return course;
}

const tapStamp = () => press('Stamp Jumunjin Breakwater');

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('acceptance 6: at 50 m, offline, the draft is saved and stamped, and its card can be saved and shared', async () => {
  stand(50);
  const course = await openCourse();
  await setOnline(false);
  await tapStamp();
  await settle(500);
  await settle(500);

  expect(savedCourses.get(course.id)).toBeDefined();
  expect(stamps.all()).toEqual([
    { id: expect.any(String), spotId: spot.id, courseId: course.id, stampedAt: expect.any(String), distanceM: 50 },
  ]);
  expect(screen.getByLabelText('Photocard of Jumunjin Breakwater')).toBeTruthy();

  emptyCache();
  await press('Save to photos');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(library).toEqual(['rendered card']);
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(ownFile(cards.all()[0].localUris[0]).uri, expect.anything());
});

test.each([
  ['km', "You're 1000 m away"],
  ['mi', "You're 0.6 mi away"],
])('acceptance 7: at 1 km nothing is stamped, stored or sent (%s)', async (units, message) => {
  changeSettings({ units });
  stand(1000);
  await openCourse();
  const before = everythingStored();
  const network = watchNetwork();
  await tapStamp();

  expect(screen.getByText(message)).toBeTruthy();
  expect(everythingStored()).toEqual(before);
  network.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('acceptance 8: denied location is explained, with a link to Settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openCourse();
  await tapStamp();
  expect(screen.getByText(/never stored or sent/)).toBeTruthy();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('location switched off and no fix in 15 s each get their own message', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await openCourse();
  await tapStamp();
  expect(screen.getByText('Location is switched off')).toBeTruthy();
  await press('Close');

  await tapStamp();
  await settle(14_000);
  expect(screen.getByText('Locating…')).toBeTruthy();
  await settle(1000);
  expect(screen.getByText("Your position couldn't be found")).toBeTruthy();
});

test.each([
  [200, 10, { kind: 'there', distanceM: 200 }],
  [201, 10, { kind: 'far', distanceM: 210 }],
  [50, 1500, { kind: 'vague' }],
  [1000, 1500, { kind: 'vague' }],
  [9000, 1500, { kind: 'far', distanceM: 9000 }],
])('%i m away with an error of %i m is %j', async (metres, accuracy, presence) => {
  stand(metres, accuracy);
  expect(await checkPresence(spot, 200)).toEqual(presence);
});

test('a spot is stamped once per course', async () => {
  const [first, second] = [await draftCourse(), await draftCourse()];
  const stop = first.stops.find(({ refId }) => refId === spot.id);
  [first, first, second].forEach((course) => addStamp(course, stop, 50));
  expect([stamps.all().length, cards.all().length]).toEqual([2, 2]);
});
