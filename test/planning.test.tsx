import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import * as progress from '@/lib/progress';
import { changeSettings, useSettings } from '@/store/use-settings';
import { draftCourse, fixture, openApp, press, setOnline, settle } from './support';

async function pickWithSystemPicker(label, picked) {
  if (Platform.OS === 'android') await press(new RegExp(`^${label}: `));
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getAllByLabelText(label)[0].props;
  act(() => picker.onValueChange({}, picked));
  return picker;
}

test('first launch asks for a language, then a drama builds a timed course', async () => {
  changeSettings({ language: null });
  await openApp();
  await press('English', 'radio');
  expect(useSettings.getState().language).toBe('en');

  fireEvent.changeText(screen.getByPlaceholderText('Artist, drama, film or city'), 'gobiln');
  await settle();
  await press(/Goblin/);
  await press('Build');
  expect([4, 5]).toContain(screen.getAllByTestId('stop').length);
  expect(screen.getAllByTestId('arrive')[0]).toHaveTextContent('10:00');
  expect(screen.getAllByText(/min by (walk|bus)/)).toHaveLength(screen.getAllByTestId('stop').length - 1);
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});

test("the system's pickers give Korea's date and time, from today to ten days ahead", async () => {
  const plan = jest.spyOn(fixture, 'plan');
  await openApp('/title/goblin');
  const { minimumDate, maximumDate } = await pickWithSystemPicker('Date', new Date(2027, 0, 9, 12));
  expect([minimumDate.getDate(), maximumDate.getDate()]).toEqual([6, 16]);

  await pickWithSystemPicker('First stop at', new Date(2000, 0, 15, 16, 0));
  expect(screen.getByText('Choose a time from 07:00 to 15:00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();

  await pickWithSystemPicker('First stop at', new Date(2000, 0, 15, 11, 15));
  await press('Build');
  expect(plan).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-01-09', startTime: '11:15' }));
});

test.each([
  ['unreachable', /couldn't reach the server/],
  ['refusing', /server is busy/],
])('a backend that is %s says so, and the retry builds what was chosen', async (mode, message) => {
  await openApp('/title/goblin');
  await press(/Full day/, 'radio');
  fixture.mode = mode;
  await press('Build');
  await settle(1000);
  expect(screen.getByText(message)).toBeOnTheScreen();

  fixture.mode = 'ok';
  await press('Try again');
  expect(screen.getAllByTestId('stop').length).toBeGreaterThanOrEqual(6);
});

test('a slow backend shows that it is building, then the course', async () => {
  await openApp('/title/goblin');
  fixture.mode = 'slow';
  await press('Build');
  expect(screen.getByText('Building…')).toBeOnTheScreen();
  await settle(5000);
  expect(screen.getByTestId('timeline')).toBeOnTheScreen();
});

test('offline, Build is blocked and the guides still open', async () => {
  await openApp('/title/goblin');
  await setOnline(false);
  expect(screen.getByText('Connect to build a new course')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();

  await press('Back');
  await press('Guides', 'tab');
  await press(/Help line/);
  expect(screen.getByRole('link', { name: '1330' })).toBeOnTheScreen();
});

test('a crash in one screen shows a way back', async () => {
  const course = await draftCourse();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(progress, 'progressAt').mockImplementation(() => {
    throw new Error('A fault in the timeline');
  });
  await openApp(`/course/${course.id}`);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Go to Discover');
  expect(screen.getByTestId('title-bts')).toBeOnTheScreen();
});
