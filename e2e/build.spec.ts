import { arrivals, buildCourse, button, pickStartPlace, shown, stopsOf, tapBuild } from './support/app';
import { expect, expectAccessible, test } from './support/test';

test.describe('fresh install', () => {
  test.use({ settings: null });

  test('acceptance 1: a drama builds a half day of timed stops with a fan spot', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'English' }).click();
    await page.getByRole('radio', { name: 'Dramas' }).click();
    await page.getByRole('searchbox').fill('hometown chachacha');
    await page.getByRole('button', { name: /Hometown Cha-Cha-Cha/ }).click();
    await page.getByRole('radio', { name: /Half day/ }).click();
    await tapBuild(page);

    const times = await arrivals(page);
    expect([4, 5]).toContain(times.length);
    expect(times[0]).toBe('10:00');
    expect(times).toEqual([...new Set(times)].sort());
    await expect(stopsOf(page).filter({ hasText: 'Fan spot' }).first()).toBeVisible();
    await expect(stopsOf(page).filter({ hasText: /\d+ min by (walk|bus)/ })).toHaveCount(times.length - 1);
    await expect(shown(page, 'Forecast unavailable')).toBeVisible();
    await expect(shown(page, 'Bus times unavailable')).toBeVisible();
  });
});

test('acceptance 2: a full day has 6 to 8 stops from 09:00', async ({ page }) => {
  await buildCourse(page, 'goblin', { full: true });
  const times = await arrivals(page);
  expect([6, 7, 8]).toContain(times.length);
  expect(times[0]).toBe('09:00');
});

test('Discover filters, says when nothing matches, and is accessible', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('title-bts')).toBeVisible();
  await expect(page.getByTestId('title-goblin')).toContainText('Outside Seoul');
  await expect(page.getByTestId('title-bts')).not.toContainText('Outside Seoul');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Films' }).click();
  await expect(page.getByTestId('title-parasite')).toBeVisible();
  await expect(page.getByTestId('title-bts')).toBeHidden();

  await page.getByRole('searchbox').fill('zzzzqq');
  await expect(shown(page, 'No matching title')).toBeVisible();
  await button(page, 'Show all titles').click();
  await expect(page.getByTestId('title-bts')).toBeVisible();
});

test('offline, the catalogue shows and Build is blocked until the connection returns', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByTestId('title-goblin')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, 'Connect to build a new course')).toBeVisible();
  await page.getByTestId('title-goblin').click();
  await expect(button(page, 'Build')).toBeDisabled();
  await expect(shown(page, 'Connect to build a new course')).toBeVisible();
  await context.setOffline(false);
  await tapBuild(page);
});

test('a failed Build keeps the choices, and the retry sends them', async ({ page }) => {
  await page.goto('/title/goblin');
  await page.getByRole('radio', { name: /Full day/ }).click();
  await pickStartPlace(page, 'Gimpo Airport');
  await page.getByRole('radio', { name: 'Sat, Jan 9' }).click();
  await page.locator('input[type=time]').fill('08:30');
  await expectAccessible(page);

  await page.route('**/plan', (route) => route.abort());
  await button(page, 'Build').click();
  await expect(shown(page, "We couldn't reach the server")).toBeVisible();
  await page.unroute('**/plan');

  const request = page.waitForRequest('**/plan');
  await button(page, 'Try again').click();
  expect((await request).postDataJSON()).toEqual({
    titleId: 'goblin',
    length: 'full',
    startPlaceId: 'gimpo-airport',
    date: '2027-01-09',
    startTime: '08:30',
  });
  await expect(page.getByTestId('day-span')).toContainText('08:30');
});

test('a date on which the only fan spot is shut is marked, with the next one offered', async ({ page }) => {
  await page.goto('/title/hotel-del-luna');
  await page.getByRole('radio', { name: 'Mon, Jan 11, Closed' }).click();
  await expect(button(page, 'Build')).toBeDisabled();
  await button(page, 'Go on Tue, Jan 12').click();
  await tapBuild(page);
  await expect(shown(page, /· Tue, Jan 12/)).toBeVisible();
});

test('a link to nothing offers a way back', async ({ page }) => {
  await page.goto('/course/no-such-course');
  await button(page, 'Go to Discover').click();
  await expect(page.getByTestId('title-bts')).toBeVisible();
});
