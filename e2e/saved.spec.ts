import { buildCourse, button, shown, stopNames, stopsOf } from './support/app';
import { expect, expectAccessible, test } from './support/test';

async function openMyCourses(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'My Courses' }).click();
}

const loadedPhotos = (scope) =>
  scope.locator('img').evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).map(({ src }) => src));

test.describe('with live data', () => {
  test.use({ live: true });

  // The catalogue's own photos are on the tourism service's host, which is answered here without leaving the browser.
  test.beforeEach(({ context }) =>
    context.route('https://tong.visitkorea.or.kr/**', (route) =>
      route.fulfill({ path: 'assets/favicon.png', headers: { 'access-control-allow-origin': '*' } }),
    ),
  );

  test('acceptance 5: a saved course shows its stops, photos and forecast time with every host unreachable', async ({
    page,
    context,
  }) => {
    await buildCourse(page, 'winter-sonata');
    const names = await stopNames(page);
    await button(page, 'Save').click();
    await expect(shown(page, 'Saved and ready for offline')).toBeVisible();

    // A restart in which only the app itself loads, as it would from the phone's own storage.
    await context.route(/^http/, (route) =>
      ['document', 'script', 'stylesheet'].includes(route.request().resourceType()) ? route.continue() : route.abort(),
    );
    await openMyCourses(page);
    await context.setOffline(true);
    await page.getByTestId('saved-course').click();

    await expect.poll(() => stopNames(page)).toEqual(names);
    await expect(shown(page, 'Forecast as of Wed, Jan 6, 08:00 Korea time')).toBeVisible();
    await expect(page.getByTestId('bus').first()).toContainText(/₩[\d,]+ \(about \$[\d.]+\)/);
    const blob = expect.stringMatching(/^blob:/);
    await expect.poll(() => loadedPhotos(stopsOf(page).first())).toEqual([blob, blob, blob]);
    await expectAccessible(page);
  });

  test('a photo that fails to download does not fail the save, and is fetched on reconnect', async ({
    page,
    context,
  }) => {
    await buildCourse(page, 'winter-sonata');
    await context.route('**/sample-photos/**', (route) => route.abort());
    await button(page, 'Save').click();
    await expect(shown(page, /Saved, but \d+ photos aren't downloaded yet/)).toBeVisible();

    await context.setOffline(true);
    await context.unroute('**/sample-photos/**');
    await context.setOffline(false);
    await expect(shown(page, 'Saved and ready for offline')).toBeVisible();
  });
});

test('Reroll asks before it changes a saved course, and the change is kept', async ({ page }) => {
  await buildCourse(page, 'bts');
  const names = await stopNames(page);
  await button(page, 'Save').click();
  await button(page, 'Reroll').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await stopNames(page)).toEqual(names);

  await button(page, 'Reroll').click();
  await button(page, 'Rebuild').click();
  await expect.poll(() => stopNames(page)).not.toEqual(names);
  const rerolled = await stopNames(page);

  await openMyCourses(page);
  await expect(page.getByTestId('saved-course')).toHaveCount(1);
  await page.getByTestId('saved-course').click();
  await expect.poll(() => stopNames(page)).toEqual(rerolled);
});

test('a course is deleted by a swipe or a button, and Undo brings it back', async ({ page }) => {
  await buildCourse(page, 'goblin');
  await button(page, 'Save').click();
  await openMyCourses(page);
  const row = page.getByTestId('saved-course');
  await expect(row).toContainText(/Goblin.*Gangneung · Wed, Jan 6.*0 stamps/);
  await expectAccessible(page);

  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(shown(page, 'No saved courses yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row).toBeVisible();

  await page.getByRole('button', { name: /^Delete/ }).click();
  await page.reload();
  await expect(shown(page, 'No saved courses yet')).toBeVisible();
});

test('Clear saved data deletes the courses after confirmation, and keeps the settings', async ({ page }) => {
  await buildCourse(page, 'goblin');
  await button(page, 'Save').click();
  await page.goto('/settings');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Clear saved data/ }).click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'Saved data cleared')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['kfan\\settings/device']);
});
