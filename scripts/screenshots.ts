// Takes the README's screenshots from the web build, against a server with no keys.
import { chromium } from '@playwright/test';
import { buildCourse, button, NOW, presetSettings } from '../e2e/support/app';
import { startBackend } from '../e2e/support/backend';
import { chromiumLaunch } from '../e2e/support/chromium';

const ANIMATION_MS = 1000;

async function main(): Promise<void> {
  const backend = await startBackend({ now: NOW, live: false });
  const browser = await chromium.launch(chromiumLaunch);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    baseURL: backend.url,
  });
  await page.clock.setSystemTime(NOW);
  await presetSettings(page);

  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.goto('/');
  await page.getByTestId('title-bts').waitFor();
  await shoot('discover');
  await buildCourse(page, 'bts', { date: '2027-01-07' });
  await shoot('course');
  await button(page, 'Map').click();
  await shoot('map');

  await browser.close();
  await backend.close();
}

void main();
