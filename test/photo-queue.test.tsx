import { emptyCache, ownFile, willPick } from './cards-support';
import { fireEvent, screen } from 'expo-router/testing-library';
import { submissions } from '@/lib/photo-queue';
import { storage } from '@/lib/records';
import { ApiError } from '@/services/planner-api';
import { fixture, openApp, press, setOnline, settle } from './support';

const spotId = 'jumunjin-breakwater';
const status = () => screen.getByTestId('submission');

async function submit({ online }) {
  await openApp(`/add-photo?spotId=${spotId}`);
  // Past the try that follows a launch.
  await settle(5000);
  await setOnline(online);
  willPick(1);
  await press('Choose a photo');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Send');
}

test('acceptance 12: offline, the resized photo is queued, then sent on reconnect under the stored installId', async () => {
  const send = jest.spyOn(fixture, 'sendPhoto');
  await submit({ online: false });
  emptyCache();
  const [{ id, localUri }] = submissions.all();
  expect(status()).toHaveTextContent(/^Queued/);
  expect(JSON.parse(await ownFile(localUri).text())).toEqual({ height: 1600, format: 'jpeg' });
  expect(send).not.toHaveBeenCalled();

  storage.remove('settings/device');
  await setOnline(true);
  const { installId } = JSON.parse(storage.getString('settings/device')).data;
  expect(send.mock.calls).toEqual([[{ id, spotId, installId }, localUri]]);
  expect(status()).toHaveTextContent('Sent for review');
  expect(ownFile(localUri).exists).toBe(false);
});

test('a failed send is retried on 3 reconnects, and then only by the fan', async () => {
  const send = jest.spyOn(fixture, 'sendPhoto');
  fixture.mode = 'unreachable';
  await submit({ online: true });
  for (let reconnects = 0; reconnects < 5; reconnects++) {
    await setOnline(false);
    await setOnline(true);
  }
  expect(send).toHaveBeenCalledTimes(4);
  expect(status()).toHaveTextContent("Your photo couldn't be sent");

  fixture.mode = 'ok';
  await press('Try again');
  expect(status()).toHaveTextContent('Sent for review');
});

test('a refusal that would only repeat fails at once, and the photo can be removed', async () => {
  const refusal = { code: 'unknownId', message: 'Unknown spot.' };
  jest.spyOn(fixture, 'sendPhoto').mockRejectedValue(new ApiError({ kind: 'refused', refusal }));
  await submit({ online: true });
  const [{ status: stored, localUri }] = submissions.all();
  expect(stored).toBe('failed');
  await press('Remove');
  expect([submissions.all(), ownFile(localUri).exists]).toEqual([[], false]);
});
