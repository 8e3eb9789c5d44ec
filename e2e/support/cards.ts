// Photos to pick, and what the stamp, card and photo tests watch.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './app';

export const plainPhoto = (background: string, width = 1200, height = 900) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Taps a control that opens the picker, and picks the photos. */
export async function pick(page: Page, control: string, ...photos: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles(photos.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** In a browser, Save to photos is a download. */
export async function saveToPhotos(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save to photos').click();
  return sharp(await (await download).path());
}

/** The colour at a point, given as shares of the width and height. */
export async function colourAt(image: sharp.Sharp, x: number, y: number) {
  const { width, height } = await image.metadata();
  const pixel = { left: Math.round(width * x), top: Math.round(height * y), width: 1, height: 1 };
  return [...(await image.clone().extract(pixel).raw().toBuffer())].map((level) => Math.round(level / 255));
}

/** Every network request from now on, as text. */
export function recordRequests(page: Page) {
  const requests: string[] = [];
  page.context().on('request', (request) => {
    if (request.url().startsWith('http')) requests.push(`${request.url()} ${request.postData() ?? ''}`);
  });
  return requests;
}
