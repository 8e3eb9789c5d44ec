import { button, NOW, shown } from './support/app';
import { colourAt, pick, plainPhoto, recordRequests, saveToPhotos } from './support/cards';
import { expect, expectAccessible, test } from './support/test';

const photos = (...colours) => Promise.all(colours.map((colour) => plainPhoto(colour)));
const caption = (page) => page.getByRole('textbox', { name: 'Caption (optional)' });

async function openEditor(page) {
  await page.goto('/cards');
  await expect(shown(page, 'No cards yet')).toBeVisible();
  await button(page, 'New four-cut').click();
}

test('acceptance 11: Save needs all four photos, and saves the four-cut with no network request', async ({ page }) => {
  await openEditor(page);
  await page.waitForLoadState('networkidle');
  const requests = recordRequests(page);
  await pick(page, 'Add photo 1', ...(await photos('#ff0000', '#00ff00', '#0000ff')));
  await expect(shown(page, 'Add 1 more photo')).toBeVisible();
  await expect(button(page, 'Save to photos')).toBeDisabled();
  await expectAccessible(page);

  await pick(page, 'Add photo 4', await plainPhoto('#ffff00'));
  await page.getByRole('radio', { name: 'Black' }).click();
  await caption(page).fill('강릉 with Mina');
  const card = await saveToPhotos(page);

  expect(await card.metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1800 });
  const points = [
    [0.25, 0.2],
    [0.75, 0.2],
    [0.25, 0.6],
    [0.75, 0.6],
    [0.02, 0.5],
  ];
  const colours = await Promise.all(points.map(([x, y]) => colourAt(card, x, y)));
  expect(colours.map((colour) => colour.join(''))).toEqual(['100', '010', '001', '110', '000']);
  await expect(shown(page, 'Saved to your photos')).toBeVisible();
  // A browser's capture copies the page, which reads the app's own stylesheet again.
  expect(requests.filter((request) => !request.includes('/_expo/static/css/'))).toEqual([]);

  // Saving it again makes no second card, and the card outlives the picker's files.
  await saveToPhotos(page);
  await page.goto('/cards');
  await expect(page.getByTestId('card')).toHaveCount(1);
  await expectAccessible(page);
  await page.getByTestId('card').click();
  await expect(page.getByRole('img', { name: 'Four-cut: 강릉 with Mina' })).toBeVisible();
  expect(await colourAt(await saveToPhotos(page), 0.25, 0.2)).toEqual([1, 0, 0]);
});

test('a caption of 40 emoji is saved, and one of 41 is refused and kept', async ({ page }) => {
  await openEditor(page);
  await pick(page, 'Add photo 1', ...(await photos('red', 'red', 'red', 'red')));
  await caption(page).fill('👩‍👩‍👧'.repeat(40));
  await expect(button(page, 'Save to photos')).toBeEnabled();
  await caption(page).fill('👩‍👩‍👧'.repeat(41));
  await expect(shown(page, 'Shorten the caption to 40 characters.')).toBeVisible();
  await expect(button(page, 'Save to photos')).toBeDisabled();
  await expect(caption(page)).toHaveValue('👩‍👩‍👧'.repeat(41));
});

test('leaving an unsaved four-cut asks first', async ({ page }) => {
  await openEditor(page);
  await caption(page).fill('Day one');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(caption(page)).toHaveValue('Day one');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No cards yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'New four-cut').click();
  await expect(caption(page)).toHaveValue('');
});

test('a file that is not a photo is refused, and the others fill their slots', async ({ page }) => {
  await openEditor(page);
  await pick(page, 'Add photo 1', Buffer.from('not a photo'), await plainPhoto('red'));
  await expect(shown(page, "That photo couldn't be opened. Choose another.")).toBeVisible();
  await expect(shown(page, 'Add 3 more photos')).toBeVisible();
});

test('of 500 cards, only those near the screen are drawn, newest first', async ({ page }) => {
  await page.goto('/');
  await page.evaluate((now) => {
    for (let n = 1; n <= 500; n++) {
      const id = crypto.randomUUID();
      const createdAt = new Date(Date.parse(now) + n).toISOString();
      const data = { id, type: 'fourcut', caption: `Card ${n}`, localUris: [`cards/${id}.jpg`], createdAt };
      localStorage[`kfan\\card/${id}`] = JSON.stringify({ version: 1, data });
    }
  }, NOW);
  await page.goto('/cards');
  await expect(page.getByTestId('card').first()).toContainText('Card 500');
  expect(await page.getByTestId('card').count()).toBeLessThan(30);
});
