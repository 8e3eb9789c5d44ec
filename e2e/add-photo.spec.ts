import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { MAX_PHOTO_BYTES } from '@kfan/core';
import sharp from 'sharp';
import { openDatabase } from '../server/src/store/database';
import { createPhotoStore } from '../server/src/store/photos';
import { buildCourse, button } from './support/app';
import { colourAt, pick, plainPhoto } from './support/cards';
import { expect, expectAccessible, test } from './support/test';

// Playwright loads the server as CommonJS, where its lazy import of the image code fails. So it runs on its own here.
test.use({
  backend: async ({ now }, provide) => {
    const server = fork('e2e/support/backend-process.ts', [now], { execArgv: ['--import', 'tsx'] });
    const [backend] = await once(server, 'message');
    await provide(backend);
    server.disconnect();
    await once(server, 'exit');
  },
});

const ADD_PHOTO = '/add-photo?spotId=jumunjin-breakwater';
const status = (page) => page.getByTestId('submission');

function withPhotos(backend, work) {
  const db = openDatabase(backend.dataDir);
  try {
    return work(createPhotoStore(db));
  } finally {
    db.close();
  }
}

async function submit(page, photo) {
  await pick(page, 'Choose a photo', photo);
  await page.getByRole('checkbox').click();
  await button(page, 'Send').click();
}

/** Playwright does not show a multipart body's files, so the page keeps what it sends. */
async function watchUploads(page) {
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) globalThis.upload = body;
      send.call(this, body);
    };
  });
  return async () => {
    const { parts, address } = await page.evaluate(async () => {
      const reader = new FileReader();
      reader.readAsDataURL(globalThis.upload.get('photo'));
      await new Promise((done) => (reader.onload = done));
      return { parts: [...globalThis.upload.keys()].sort(), address: reader.result };
    });
    return { parts, jpeg: Buffer.from(address.split(',')[1], 'base64') };
  };
}

test('acceptance 12: a photo sent offline is queued, then sent on reconnect', async ({ page, context, backend }) => {
  await buildCourse(page, 'goblin');
  await context.setOffline(true);
  await button(page, 'Add photo').click();
  await pick(page, 'Choose a photo', await plainPhoto('teal'));
  await expect(page.getByRole('img', { name: 'The photo that you chose' })).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('checkbox').click();
  await button(page, 'Send').click();
  await expect(status(page)).toHaveText(/^Queued/);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(status(page)).toHaveText('Sent for review');
  expect(withPhotos(backend, (photos) => photos.list('pending'))).toMatchObject([{ spotId: 'jumunjin-breakwater' }]);
});

test('a sideways photo with GPS tags leaves upright and without tags, and shows once approved', async ({
  page,
  backend,
}) => {
  // Red on the left of the stored pixels, which orientation 6 turns to the top.
  const red = { input: await plainPhoto('#ff0000', 2000, 3000), left: 0, top: 0 };
  const photo = await sharp(await plainPhoto('#0000ff', 4000, 3000))
    .composite([red])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 52/1 47/1' } })
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const lastUpload = await watchUploads(page);
  await page.goto(ADD_PHOTO);
  await submit(page, photo);
  await expect(status(page)).toHaveText('Sent for review');

  const { parts, jpeg } = await lastUpload();
  const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
  expect(parts).toEqual(['id', 'installId', 'photo', 'spotId']);
  expect([format, width, height, exif, xmp]).toEqual(['jpeg', 1200, 1600, undefined, undefined]);
  expect(await colourAt(sharp(jpeg), 0.9, 0.1)).toEqual([1, 0, 0]);

  withPhotos(backend, (photos) => photos.approve(photos.list('pending')[0].id));
  await buildCourse(page, 'goblin');
  await expect(page.getByText('Photo by a fan').first()).toBeAttached();
});

test('a photo of pure noise, which compresses worst, still leaves under 2 MB', async ({ page }) => {
  const raw = { width: 1600, height: 1600, channels: 3 } as const;
  const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
    .threshold(128, { greyscale: false })
    .png()
    .toBuffer();
  const lastUpload = await watchUploads(page);
  await page.goto(ADD_PHOTO);
  await submit(page, noise);
  await expect(status(page)).toHaveText('Sent for review');
  expect((await lastUpload()).jpeg.length).toBeLessThan(MAX_PHOTO_BYTES);
});

test('a failed send shows why, and the photo is sent after a restart', async ({ page, context }) => {
  await context.route('**/photos', (route) => route.abort());
  await page.goto(ADD_PHOTO);
  await submit(page, await plainPhoto('teal'));
  await expect(page.getByRole('alert')).toContainText("We couldn't reach the server");
  await expect(button(page, 'Try again')).toBeVisible();
  await expectAccessible(page);

  await context.unroute('**/photos');
  await page.reload();
  await expect(status(page)).toHaveText('Sent for review');
});

test('leaving with an unsent photo asks first', async ({ page }) => {
  await buildCourse(page, 'goblin');
  await button(page, 'Add photo').click();
  await pick(page, 'Choose a photo', await plainPhoto('teal'));
  await expect(page.getByRole('checkbox')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard this photo?');
  await button(page, 'Discard').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
});
