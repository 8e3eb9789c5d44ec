import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, spotById } from '@kfan/core';
import { buildCourse, button, shown, stopNames } from './support/app';
import { colourAt, plainPhoto, recordRequests, saveToPhotos } from './support/cards';
import { expect, expectAccessible, test } from './support/test';

const STAMP = 'Stamp Jumunjin Breakwater';
const STAMPED = /^Stamped: /;

async function stand(page, metres, { accuracy = 10, spotId = 'jumunjin-breakwater' } = {}) {
  const { lat, lng } = spotById(spotId);
  const latitude = lat + metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude: lng, accuracy });
  return latitude;
}

const photocard = (page) => page.getByRole('img', { name: /^Photocard of/ });
const stored = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

const fileCount = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
    const files = await result(indexedDB.open('keyval-store'));
    return result(files.transaction('keyval').objectStore('keyval').count());
  });

async function openTab(page, name) {
  await page.goto('/');
  await page.getByRole('tab', { name }).click();
}

test('acceptance 6: 50 m from a fan spot, offline, Stamp shows a photocard and is counted', async ({
  page,
  context,
}) => {
  await buildCourse(page, 'goblin');
  const latitude = await stand(page, 50);
  await context.setOffline(true);
  await button(page, STAMP).click();
  await expect(photocard(page)).toBeVisible();
  await expectAccessible(page);

  const { width, height } = await (await saveToPhotos(page)).metadata();
  expect(width).toBeGreaterThanOrEqual(1080);
  expect(width / height).toBeCloseTo(55 / 85, 3);
  expect(await stored(page)).toContain('distanceM\\":50');
  expect(await stored(page)).not.toContain(String(latitude).slice(0, 8));

  await button(page, 'Back').click();
  await expect(button(page, STAMP)).toBeHidden();
  await button(page, STAMPED).click();
  await expect(photocard(page)).toBeVisible();

  await context.setOffline(false);
  await openTab(page, 'My Courses');
  await expect(page.getByTestId('saved-course')).toContainText('1 stamp');
});

test('acceptance 7: 1 km away there is no stamp, and the position is neither sent nor stored', async ({ page }) => {
  await buildCourse(page, 'goblin');
  await page.waitForLoadState('networkidle');
  const before = await stored(page);
  const requests = recordRequests(page);
  await stand(page, 1000);
  await button(page, STAMP).click();

  await expect(page.getByRole('dialog')).toContainText("You're 1000 m away");
  await expectAccessible(page);
  expect(requests).toEqual([]);
  expect(await stored(page)).toBe(before);
  expect(await fileCount(page)).toBe(0);

  // The next try reads a new position.
  await button(page, 'Close').click();
  await stand(page, 20);
  await button(page, STAMP).click();
  await expect(photocard(page)).toBeVisible();
});

test('acceptance 8: with location denied, Stamp explains why and links to Settings', async ({ page, context }) => {
  await buildCourse(page, 'goblin');
  await context.grantPermissions([]);
  await button(page, STAMP).click();
  await expect(page.getByRole('dialog')).toContainText(/Allow location to stamp.*never stored or sent/);
  await button(page, 'Open Settings').click();
  await expect(shown(page, /browser's settings for this site/)).toBeVisible();
});

test('a reroll keeps the stamp, and deleting the course keeps the card', async ({ page }) => {
  await buildCourse(page, 'goblin');
  const names = await stopNames(page);
  await stand(page, 50);
  await button(page, STAMP).click();
  await expect(photocard(page)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Reroll').click();
  await button(page, 'Rebuild').click();
  await expect.poll(() => stopNames(page)).not.toEqual(names);
  await expect(button(page, STAMPED)).toBeVisible();

  await openTab(page, 'My Courses');
  await page.getByRole('button', { name: /^Delete/ }).click();
  await openTab(page, 'Cards');
  await page.getByTestId('card').click();
  await expect(photocard(page)).toBeVisible();
});

for (const [titleId, spotId, licence] of [
  ['bts', 'hakdong-park', 'Type1'],
  ['goblin', 'jumunjin-breakwater', null],
]) {
  test(`a photo with licence ${licence} is ${licence ? '' : 'not '}put on the photocard`, async ({ page, context }) => {
    const { photoUrls, photoLicence, names } = spotById(spotId);
    expect(photoLicence).toBe(licence);
    const body = await plainPhoto('#00ff00');
    await context.route(photoUrls[0], (route) =>
      route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } }),
    );
    await buildCourse(page, titleId);
    await stand(page, 50, { spotId });
    await button(page, `Stamp ${names.en}`).click();
    await expect(photocard(page)).toBeVisible();

    const green = expect(await colourAt(await saveToPhotos(page), 0.5, 0.4));
    (licence ? green : green.not).toEqual([0, 1, 0]);
  });
}
