import { readFileSync } from 'node:fs';
import { LANGUAGES } from '../core/src/model/common';
import { buildCourse, button, shown } from './support/app';
import { expect, expectAccessible, test } from './support/test';

const read = (path) => readFileSync(`src/${path}`, 'utf8');
const texts = (language) => JSON.parse(read(`locales/${language}.json`));
const guideTitles = JSON.parse(read('guides/titles.json'));

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ settings: { language } });

    test('acceptance 10: all 12 guides open offline in the chosen language', async ({ page, context }) => {
      const { tabs, common } = texts(language);
      await page.goto('/');
      await expect(page.getByRole('tablist')).toBeVisible();
      await context.setOffline(true);
      await page.getByRole('tab', { name: tabs.guides }).click();

      const guides = Object.entries(guideTitles[language]);
      expect(guides).toHaveLength(12);
      for (const [id, { title, summary }] of guides) {
        await page.getByRole('button', { name: summary }).click();
        await expect(page.getByRole('heading', { name: title, exact: true }).first()).toBeVisible();
        const lastHeading = read(`guides/${language}/${id}.md`)
          .match(/(?<=^## ).*/gm)
          .at(-1);
        await expect(page.getByTestId('guide').getByRole('heading').last()).toHaveText(
          lastHeading.replaceAll("'", '’'),
        );
        await button(page, common.back).click();
      }
    });
  });
}

test('a guide has tappable phone numbers and is accessible', async ({ page }) => {
  await page.goto('/guide/help-line');
  await expect(page.getByRole('link', { name: '1330', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test.describe('first launch in Taiwan', () => {
  test.use({ settings: null, locale: 'zh-TW' });

  test('offers Traditional Chinese, and does not ask again', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('radio')).toHaveCount(12);
    await page.getByRole('radio', { name: '繁體中文', checked: true }).click();
    await page.reload();
    await expect(page.getByRole('tab', { name: texts('zh-Hant').tabs.discover })).toBeVisible();
  });
});

test('a change of language, units or theme applies at once, to a saved course too', async ({ page }) => {
  await buildCourse(page, 'winter-sonata');
  await button(page, 'Save').click();
  await page.goto('/courses');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  const ja = texts('ja');
  await button(page, ja.common.back).click();
  await button(page, ja.common.back).click();
  await page
    .getByRole('button', { name: /^冬のソナタ/ })
    .first()
    .click();
  await expect(shown(page, ja.cautions.ferry)).toBeVisible();
  await expect(page.getByRole('heading', { name: '冬のソナタ' })).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
  await button(page, ja.course.map).click();
  await expect(page.getByTestId('scale-bar')).toContainText(ja.units.mi.replace('{{value}}', '').trim());
});
