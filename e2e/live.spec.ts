import { buildCourse, button, shown, stopsOf } from './support/app';
import { expect, test } from './support/test';

test.use({ live: true });

test('acceptance 9: an airport start lists buses with runs, first and last departure, and fare', async ({ page }) => {
  await buildCourse(page, 'goblin', { from: 'Incheon Airport Terminal 2' });
  const bus = page.getByTestId('bus').first();
  await expect(bus).toContainText(/\d+ runs a day/);
  await expect(bus).toContainText(/First \d\d:\d\dLast \d\d:\d\d₩[\d,]+/);
  await expect(bus).toContainText('강릉');
  await expect(shown(page, 'The way back')).toBeVisible();
  await expect(shown(page, 'Sample data')).toBeVisible();
});

test('the header has the weather, air and crowds, and a later date labels its timetable', async ({ page }) => {
  await buildCourse(page, 'goblin', { date: '2027-01-07' });
  for (const part of [/-?\d+° \/ -?\d+°C/, /^Precipitation \d+%/, /^Air: (good|normal|bad|very bad)/, /^Crowds: /]) {
    await expect(shown(page, part)).toBeVisible();
  }
  await buildCourse(page, 'goblin', { date: '2027-01-15' });
  await expect(shown(page, /°C/)).toBeVisible();
  await expect(shown(page, /^Air/)).toBeHidden();
  await expect(page.getByTestId('bus').first()).toContainText(/Timetable of \w+, Jan [678]\./);
});

test('a synced spot shows three swipeable photos, each labelled', async ({ page }) => {
  await buildCourse(page, 'winter-sonata');
  const strip = stopsOf(page).getByRole('group', { name: 'Photos of Nami Island' });
  await strip.scrollIntoViewIfNeeded();
  await expect(strip.getByText('1/3')).toBeInViewport();
  await expect(strip.getByText('3/3')).not.toBeInViewport();
  await strip.hover();
  await page.mouse.wheel(1000, 0);
  await expect(strip.getByText('3/3')).toBeInViewport();
  await expect(strip.getByText('Nami Island', { exact: true })).toHaveCount(3);
});

test('the same city and Jeju each get their own sentence, with a link to a guide', async ({ page }) => {
  await buildCourse(page, 'bts');
  await expect(shown(page, 'You start in the same area, so there is no intercity bus to take')).toBeVisible();
  await buildCourse(page, 'when-life-gives-you-tangerines');
  await expect(shown(page, 'No bus reaches Jeju from the mainland')).toBeVisible();
  await button(page, 'Open the guide').click();
  await expect(page.getByRole('heading', { name: 'Getting to the regions' })).toBeVisible();
});

test.describe('in a region whose currency the bank does not quote', () => {
  test.use({ locale: 'vi-VN' });

  test('fares are in won only', async ({ page }) => {
    await buildCourse(page, 'goblin');
    await expect(shown(page, /^Bus from ₩[\d,]+$/)).toBeVisible();
    await expect(shown(page, 'Exchange rate')).toBeHidden();
  });
});
