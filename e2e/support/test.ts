import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { NOW, presetSettings } from './app';
import { startBackend } from './backend';

type Options = {
  /** The time on both the phone and the server. */
  now: string;
  /** Whether the server has keys, for the stand-in public services. */
  live: boolean;
  /** Stored settings to start with; null is a fresh install. */
  settings: object | null;
};

/** Each test gets a server of its own, and fails if the page throws. */
export const test = base.extend<Options & { backend: Awaited<ReturnType<typeof startBackend>> }>({
  now: [NOW, { option: true }],
  live: [false, { option: true }],
  settings: [{}, { option: true }],
  backend: async ({ now, live }, provide) => {
    const backend = await startBackend({ now, live });
    await provide(backend);
    await backend.close();
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  page: async ({ page, now, settings }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.clock.setSystemTime(now);
    if (settings) await presetSettings(page, settings);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => ({
      id,
      nodes: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
    })),
  ).toEqual([]);
}

export { expect };
