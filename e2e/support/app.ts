// What a fan does in the app, for the browser tests, the screenshots and the benchmark.
import { expect, type Page } from '@playwright/test';

/** 08:00 on Wednesday 6 January 2027 in Korea. */
export const NOW = '2027-01-06T08:00:00+09:00';

/** Skips the first launch's language choice, unless settings are already stored. */
export function presetSettings(page: Page, settings = {}) {
  const data = {
    id: 'device',
    language: 'en',
    units: 'km',
    theme: 'system',
    installId: crypto.randomUUID(),
    startPlaceId: 'seoul',
    ...settings,
  };
  return page.addInitScript(
    (record) => {
      if (location.protocol === 'http:') localStorage['kfan\\settings/device'] ??= record;
    },
    JSON.stringify({ version: 1, data }),
  );
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Screens behind the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const stopsOf = (page: Page) => page.getByTestId('stop');
export const stopNames = (page: Page) => stopsOf(page).getByTestId('place-name').allTextContents();
export const arrivals = (page: Page) => page.getByTestId('arrive').allTextContents();

export async function pickStartPlace(page: Page, query: string) {
  await page.getByRole('button', { name: /^Starting from/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', { name: query }).first().click();
  await expect(sheet).toBeHidden();
}

export async function tapBuild(page: Page) {
  await button(page, 'Build').click();
  await expect(page.getByTestId('timeline')).toHaveAttribute('aria-busy', 'false');
}

export async function buildCourse(
  page: Page,
  titleId: string,
  choices: { full?: boolean; from?: string; date?: string } = {},
) {
  await page.goto(`/title/${titleId}`);
  if (choices.full) await page.getByRole('radio', { name: /Full day/ }).click();
  if (choices.from) await pickStartPlace(page, choices.from);
  if (choices.date) await page.locator('input[type=date]').fill(choices.date);
  await tapBuild(page);
}
