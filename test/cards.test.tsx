import { emptyCache, library, ownFile, watchNetwork, willPick } from './cards-support';
import { requestPermissionsAsync } from 'expo-media-library';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { cards } from '@/lib/cards';
import { clearSavedData } from '@/lib/clear-saved-data';
import { captionLength } from '@/lib/four-cut';
import { openApp, press, settle } from './support';

async function fill(slot, count) {
  willPick(count);
  await press(`Add photo ${slot}`);
}

async function save() {
  await press('Save to photos');
  screen.getAllByTestId('card-photo', { includeHiddenElements: true }).forEach((photo) => fireEvent(photo, 'load'));
  await settle(500);
  await settle();
}

test('acceptance 11: Save needs four photos, and adds the card to the library with no request', async () => {
  await openApp('/four-cut');
  const network = watchNetwork();
  await fill(1, 3);
  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeDisabled();
  await fill(4, 1);
  await save();

  expect(library).toEqual(['rendered card']);
  network.forEach((call) => expect(call).not.toHaveBeenCalled());
  emptyCache();
  const file = ownFile(cards.all()[0].localUris[0]);
  expect(await file.text()).toBe('rendered card');

  screen.unmount();
  await clearSavedData();
  expect([cards.all(), file.exists]).toEqual([[], false]);
});

test('without permission for the library, the card is still kept and Settings is offered', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp('/four-cut');
  await fill(1, 4);
  await save();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
  expect([library.length, cards.all().length]).toEqual([0, 1]);
});

test.each([
  ['한국'.normalize('NFD'), 2],
  ['ที่นี่', 2],
  ['👩‍👩‍👧🇰🇷👍🏽', 3],
  ['  a \n b ', 3],
])('%j counts as %i characters', (caption, length) => {
  expect(captionLength(caption)).toBe(length);
});

test('on Android, the page ends where the keyboard begins, so the caption stays in view', async () => {
  await openApp('/four-cut');
  const [page] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  const event = Platform.OS === 'android' ? 'keyboardDidShow' : 'keyboardWillShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
  await settle();
  // On iOS the scroll view insets itself, and padding would count the keyboard twice.
  expect(page.children[0]).toHaveStyle({ paddingBottom: Platform.OS === 'android' ? 300 : 0 });
});
