import { arrivals, buildCourse, button, shown, stopNames, stopsOf } from './support/app';
import { expect, expectAccessible, test } from './support/test';

const minutes = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
const swapButton = (page, index) => stopsOf(page).nth(index).getByRole('button', { name: /^Swap/ });

test('acceptance 3: swapping stop 2 replaces it and recalculates the later times', async ({ page }) => {
  await buildCourse(page, 'goblin', { full: true });
  const [names, times] = [await stopNames(page), await arrivals(page)];
  await swapButton(page, 1).click();

  const alternatives = page.getByTestId('alternative');
  await expect(alternatives.first()).toContainText(/\d k?m away/);
  expect(await alternatives.count()).toBeLessThanOrEqual(5);
  await expectAccessible(page);
  const choice = alternatives.filter({ hasText: /Ends .* (later|earlier)/ }).first();
  const chosen = await choice.getByTestId('place-name').textContent();
  await choice.click();

  await expect.poll(() => stopNames(page)).toEqual(names.with(1, chosen));
  const after = await arrivals(page);
  expect(after[0]).toBe(times[0]);
  expect(after.at(-1)).not.toBe(times.at(-1));
  const leg = await stopsOf(page)
    .nth(0)
    .getByText(/min by/)
    .textContent();
  expect(minutes(after[1]) - minutes(after[0])).toBeGreaterThanOrEqual(30 + parseInt(leg));
});

test('acceptance 4: the only fan spot cannot be swapped away, and the course says why', async ({ page }) => {
  await buildCourse(page, 'winter-sonata');
  const fanSpot = stopsOf(page).filter({ has: page.getByRole('button', { name: /^Stamp/ }) });
  await expect(fanSpot).toHaveCount(1);
  await expect(fanSpot.getByRole('button', { name: /^Swap/ })).toBeDisabled();
  await expect(fanSpot).toContainText("This is the course's only fan spot");
});

test('a longer stay moves the later stops at once, and flags those that it shuts', async ({ page }) => {
  await buildCourse(page, 'bts', { full: true });
  const before = await arrivals(page);
  await stopsOf(page)
    .nth(-2)
    .getByRole('button', { name: /^Time at/ })
    .click();
  await button(page, 'Stay longer').click();
  await expect.poll(async () => (await arrivals(page)).at(-1) > before.at(-1)).toBe(true);
  await expectAccessible(page);
  while (await button(page, 'Stay longer').isEnabled()) await button(page, 'Stay longer').click();
  await expect(page.getByRole('dialog')).toContainText('Closed at the planned time');
  await button(page, 'Done').click();
  await expect(shown(page, 'Closed for all or part of this visit').first()).toBeVisible();
});

test('a failing backend leaves the course as it was during Swap and Reroll, with a retry', async ({ page }) => {
  await buildCourse(page, 'bts');
  const names = await stopNames(page);
  const refusal = { status: 429, json: { error: { code: 'tooManyRequests', message: 'Slow down.' } } };

  await page.route('**/swap?*', (route) => route.fulfill(refusal), { times: 1 });
  await swapButton(page, -1).click();
  await expect(shown(page, 'The server is busy')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(shown(page, 'The server is busy')).toBeHidden();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.route('**/plan', (route) => route.fulfill({ body: '<html>Hotel Wi-Fi</html>' }), { times: 1 });
  await button(page, 'Reroll').click();
  await expect(shown(page, "The server's answer couldn't be read")).toBeVisible();
  expect(await stopNames(page)).toEqual(names);
  await button(page, 'Try again').click();
  await expect.poll(() => stopNames(page)).not.toEqual(names);
});

test('two quick rerolls show the later answer, whichever comes first', async ({ page }) => {
  await buildCourse(page, 'bts');
  const held = [];
  await page.route('**/plan', async (route) => {
    const json = await (await route.fetch()).json();
    json.titleNames = { en: `Answer to seed ${json.seed}` };
    held[json.seed] = () => route.fulfill({ json });
  });
  await button(page, 'Reroll').click();
  await button(page, 'Reroll').click();
  await expect.poll(() => held.filter(Boolean).length).toBe(2);

  await held[2]();
  await expect(shown(page, 'Answer to seed 2')).toBeVisible();
  const late = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/plan'));
  await held[1]();
  await late;
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved/)).toBeVisible();
  await expect(shown(page, 'Answer to seed 2')).toBeVisible();
});

test('a stop shows its Korean name and address to a driver, and copies them', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await buildCourse(page, 'winter-sonata');
  await button(page, 'Address of Nami Island').click();
  await expect(page.getByRole('dialog')).toContainText('여기로 가 주세요남이섬');
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/춘천시 .* 남이섬$/);
});

test('the map draws every pin and a scale; a pin opens its card and the list follows', async ({ page }) => {
  await buildCourse(page, 'goblin', { full: true });
  const names = await stopNames(page);
  await button(page, 'Map').click();
  await expect(page.getByRole('button', { name: /^Stop \d: / })).toHaveCount(names.length);
  await expect(page.getByTestId('scale-bar')).toContainText(/\d k?m/);

  await button(page, `Stop ${names.length}: ${names.at(-1)}`).click();
  await expect(page.getByTestId('pin-card')).toContainText(names.at(-1));
  await expect(page.getByTestId('selected-stop')).toContainText(names.at(-1));
  await expect(page.getByTestId('selected-stop')).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('timeline')).toBeVisible();
});
