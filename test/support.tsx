import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { clearSavedData } from '@/lib/clear-saved-data';
import { plannerApi, queryClient } from '@/services';
import { setDraft } from '@/store/use-drafts';
import { changeSettings } from '@/store/use-settings';

/** 08:00 on Wednesday 6 January 2027 in Korea. */
export const NOW = new Date('2027-01-05T23:00:00Z');
export const THURSDAY = '2027-01-07';

/** The fixture PlannerApi: set `fixture.mode` to make it slow, unreachable or refusing. */
export const fixture: any = plannerApi;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  fixture.mode = 'ok';
  onlineManager.setOnline(true);
  queryClient.clear();
  await clearSavedData();
  changeSettings({ language: 'en', units: 'km', theme: 'system', startPlaceId: 'seoul' });
});

afterEach(() => jest.restoreAllMocks());

/** Lets promises finish and the clock run. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function openApp(initialUrl = '/') {
  const now = Date.now();
  renderRouter('src/app', { initialUrl });
  jest.setSystemTime(now);
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function setOnline(online) {
  act(() => onlineManager.setOnline(online));
  await settle();
}

/** A draft course from the fixture, ready for `openApp('/course/ID')`. */
export async function draftCourse(request = {}) {
  const course = await plannerApi.plan({
    titleId: 'goblin',
    length: 'half',
    startPlaceId: 'seoul',
    date: THURSDAY,
    ...request,
  });
  setDraft(course);
  return course;
}
