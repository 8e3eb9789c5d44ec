import { screen } from 'expo-router/testing-library';
import * as guides from '@/guides';
import { openApp, press } from './support';

function breakGuides() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(guides, 'guideHeading').mockImplementation(() => {
    throw new Error('A fault in the guides');
  });
}

test.each(['/guides', '/guide/money'])('a crash at %s leads back to Discover', async (url) => {
  breakGuides();
  await openApp(url);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Go to Discover');
  expect(screen.getByTestId('title-bts')).toBeOnTheScreen();
});

test('a crashed tab leaves the others working, and can be tried again', async () => {
  const fault = breakGuides();
  await openApp();
  await press('Guides', 'tab');
  await press('Cards', 'tab');
  expect(screen.getByText('No cards yet')).toBeOnTheScreen();

  fault.mockRestore();
  await press('Guides', 'tab');
  await press('Try again');
  expect(screen.getByText('Transit cards')).toBeOnTheScreen();
});
