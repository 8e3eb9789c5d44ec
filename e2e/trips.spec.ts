// Four trips, each read as the traveller would.
import { arrivals, buildCourse, button, shown, stopsOf, tapBuild } from './support/app';
import { expect, test } from './support/test';

const lunchOf = (page) => stopsOf(page).filter({ hasText: '· Lunch' });

async function expectFollowable(page) {
  await expect(lunchOf(page)).toHaveCount(1);
  const lunchtime = await lunchOf(page).getByTestId('arrive').textContent();
  expect(lunchtime >= '11:30' && lunchtime <= '14:00').toBe(true);
  await expect(shown(page, /Closed (on|for|at)|left out|last bus back leaves/)).toHaveCount(0);
}

test.describe('with buses', () => {
  test.use({ live: true });

  test('the BTS bus stop in Gangneung from Incheon Airport starts when a bus can get there', async ({ page }) => {
    await buildCourse(page, 'bts-you-never-walk-alone', { from: 'Incheon Airport Terminal 1', date: '2027-01-07' });
    await expect(shown(page, /^No bus gets you to the first stop by 10:00\. .* terminal is 09:\d\d/)).toBeVisible();
    const offer = page.getByRole('button', { name: /^Start at/ });
    const start = (await offer.textContent()).slice(-5);
    await offer.click();

    await expect(shown(page, 'No bus gets you')).toBeHidden();
    expect((await arrivals(page))[0]).toBe(start);
    await expect(stopsOf(page).first()).toContainText(/Fan spot.*Bus Stop/i);
    await expect(shown(page, /^About .* from Gangneung Bus Terminal/)).toBeVisible();
    await expect(page.getByTestId('bus').first()).toContainText(/^Incheon Airport Terminal \d → Gangneung/);
    await expect(page.getByTestId('bus').last()).toContainText(/^Gangneung → Incheon Airport.*Last \d\d:\d\d/);
    await expectFollowable(page);
  });

  test('Winter Sonata goes by way of Gapyeong, warns of the ferry and offers a longer stay', async ({ page }) => {
    await buildCourse(page, 'winter-sonata', { full: true, date: '2027-01-07' });
    await expect(page.getByTestId('bus').first()).toContainText('→ Gapyeong');
    await expect(shown(page, /^About .* from Gapyeong/)).toBeVisible();
    const island = stopsOf(page).filter({ hasText: 'Reached by ferry' });
    await expect(island).toContainText('ferry crossing not included');

    await expectFollowable(page);

    const before = await arrivals(page);
    await island.getByRole('button', { name: /^Large site/ }).click();
    await expect.poll(() => arrivals(page)).not.toEqual(before);
    await expect(lunchOf(page)).toHaveCount(1);
    await expect(shown(page, 'Later stops have a new order')).toBeVisible();
    await expect(shown(page, 'No restaurant fits at lunchtime')).toHaveCount(0);
  });
});

test('Hometown Cha-Cha-Cha on a Monday has open doors and lunch', async ({ page }) => {
  await buildCourse(page, 'hometown-cha-cha-cha', { full: true, date: '2027-01-11' });
  await expect(shown(page, 'Pohang · Mon, Jan 11')).toBeVisible();
  expect(await stopsOf(page).count()).toBeGreaterThanOrEqual(6);
  await expectFollowable(page);
});

test.describe('at 20:00 on 6 January in Los Angeles', () => {
  test.use({ now: '2027-01-06T20:00:00-08:00', timezoneId: 'America/Los_Angeles' });

  test("a Seoul artist's day is planned by Korea's date and clock", async ({ page }) => {
    await page.goto('/title/bts');
    const dates = page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio');
    await expect(dates).toHaveCount(11);
    await expect(dates.last()).toHaveAccessibleName('Sun, Jan 17');
    await expect(page.getByRole('radio', { name: 'Fri, Jan 8' })).toBeChecked();

    await page.getByRole('radio', { name: 'Today, Thu, Jan 7' }).click();
    await expect(shown(page, /It's already 13:0\d in Korea/)).toBeVisible();
    await button(page, /^Start now/).click();
    await tapBuild(page);
    await expect(shown(page, 'Seoul · Thu, Jan 7')).toBeVisible();
    expect((await arrivals(page))[0]).toMatch(/^13:0[05]$/);
    await expect(
      stopsOf(page)
        .first()
        .getByText(/^(Now|Next)$/),
    ).toBeVisible();
    await expect(shown(page, /Closed (on|for|at)/)).toHaveCount(0);
  });
});
