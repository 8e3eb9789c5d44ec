import { readFileSync } from 'node:fs';
import { changeStay } from '@kfan/core';
import { Directory, File, Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { saveCourse, updateCourse } from '@/hooks/use-course';
import { clearSavedData } from '@/lib/clear-saved-data';
import { downloadCoursePhotos, removeDeletedCoursePhotos } from '@/lib/course-photos';
import { storage } from '@/lib/records';
import { missingPhotos, savedCourses, savedOutlines } from '@/lib/saved-courses';
import { setDraft } from '@/store/use-drafts';
import { draftCourse, fixture, openApp, press, setOnline, settle } from './support';

const sample = (name) => readFileSync(`test/samples/v1/${name}.json`, 'utf8');
const photos = (name, count) =>
  Array.from({ length: count }, (_, index) => ({
    url: `https://photos.example/${name}/${index}`,
    credit: 'Test',
    licence: null,
  }));
const filesOf = (id) =>
  new Directory(Paths.document, 'courses', id)
    .list()
    .map(({ name }) => `courses/${id}/${name}`)
    .sort();

async function courseWithPhotos() {
  const draft = await draftCourse();
  const course = {
    ...draft,
    stops: draft.stops.map((stop, index) => ({ ...stop, photos: photos(index, [5, 1][index] ?? 0) })),
  };
  setDraft(course);
  return course;
}

async function save(course) {
  saveCourse(course);
  await downloadCoursePhotos(course.id);
  return savedCourses.get(course.id);
}

test('acceptance 5: a saved course shows its stops, photos and forecast time offline', async () => {
  const course = await courseWithPhotos();
  const { photoFiles } = await save(course);
  expect(Object.keys(photoFiles).sort()).toEqual([...photos(0, 3), ...photos(1, 1)].map(({ url }) => url));
  expect(filesOf(course.id)).toEqual(Object.values(photoFiles).sort());
  expect(storage.getString(`course/${course.id}`)).not.toContain(Paths.document.uri);

  fixture.mode = 'unreachable';
  await setOnline(false);
  await openApp('/courses');
  await press(/Gangneung/);
  expect(screen.getAllByTestId('stop')).toHaveLength(course.stops.length);
  expect(screen.getByText('Forecast as of Wed, Jan 6, 08:00 Korea time')).toBeOnTheScreen();
  expect(screen.getByText('Saved and ready for offline')).toBeOnTheScreen();
  for (const strip of screen.getAllByLabelText(/^Photos of/)) {
    fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
  const sources = screen.UNSAFE_root.findAll(({ props }) => props.source?.uri).map(({ props }) => props.source.uri);
  expect(sources).toEqual(
    expect.arrayContaining(Object.values(photoFiles).map((path) => new File(Paths.document, path).uri)),
  );
});

test('a failed download leaves the course saved but not ready, until a reconnect fetches it', async () => {
  const course = await courseWithPhotos();
  await openApp(`/course/${course.id}`);
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('No signal'));
  await press('Save');
  expect(screen.getByText(/^Saved, but 4 photos aren't downloaded yet/)).toBeOnTheScreen();

  download.mockRestore();
  await setOnline(false);
  await setOnline(true);
  expect(screen.getByText('Saved and ready for offline')).toBeOnTheScreen();
});

describe('the next course, which is drawn ahead', () => {
  const drawnStops = () => screen.queryAllByTestId('stop', { includeHiddenElements: true });

  test('stays out of sight until it is opened, and then tries its missing photos again', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('No signal'));
    const { course } = await save(await courseWithPhotos());
    await openApp('/courses');
    expect(drawnStops()).toHaveLength(1);
    expect(screen.queryByTestId('stop')).toBeNull();
    expect(screen).toHavePathname('/courses');

    download.mockRestore();
    await press(/Gangneung/);
    expect(screen.getAllByTestId('stop')).toHaveLength(course.stops.length);
    expect(screen.getByText('Saved and ready for offline')).toBeOnTheScreen();
    await press('Back');
    expect(screen).toHavePathname('/courses');
  });

  test('never shows in place of another', async () => {
    await save(await draftCourse());
    const { course: later } = await save(await draftCourse({ titleId: 'winter-sonata', date: '2027-01-08' }));
    await openApp('/courses');
    fireEvent.press(screen.getByRole('button', { name: /Chuncheon/ }));
    expect(screen).toHavePathname(`/course/${later.id}`);
    expect(screen.getByRole('heading', { name: 'Winter Sonata' })).toBeOnTheScreen();
  });
});

test('an edit is stored, and the photos of a stop that left are deleted', async () => {
  const course = await courseWithPhotos();
  const { course: saved } = await save(course);
  updateCourse(changeStay({ ...saved, stops: saved.stops.slice(1) }, 1, 90));
  await downloadCoursePhotos(course.id);
  const { data } = JSON.parse(storage.getString(`course/${course.id}`));
  expect(data.course.stops[0].stayMin).toBe(90);
  expect(filesOf(course.id)).toEqual([data.photoFiles[photos(1, 1)[0].url]]);
});

test('a full disk gives a clear error, and loses neither the draft nor the saved course', async () => {
  const [draft, { course: saved }] = [await draftCourse(), await save(await draftCourse())];
  await openApp(`/course/${draft.id}`);
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });
  await press('Save');
  expect(screen.getByText(/Free some space on your phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();

  act(() => updateCourse(changeStay(saved, 1, 90)));
  expect(savedCourses.all().map(({ course }) => course)).toEqual([saved]);
});

test("a swipe deletes a course, Undo restores it whole, and the next launch removes a deleted one's photos", async () => {
  const saved = await save(await courseWithPhotos());
  await openApp('/courses');
  act(() => screen.getByTestId('swipeable').props.onSwipeableOpen());
  await settle();
  expect(screen.getByText('No saved courses yet')).toBeOnTheScreen();
  await press('Undo');
  expect(savedCourses.all()).toEqual([saved]);
  expect(filesOf(saved.id)).toHaveLength(4);

  await press(/^Delete/);
  await removeDeletedCoursePhotos();
  expect(new Directory(Paths.document, 'courses', saved.id).exists).toBe(false);
});

test('Clear saved data removes the records, those set aside, and the files', async () => {
  await save(await courseWithPhotos());
  storage.set('damaged/course/x', '{');
  await clearSavedData();
  expect(storage.getAllKeys()).toEqual(['settings/device']);
  expect(new Directory(Paths.document, 'courses').exists).toBe(false);
});

describe('stored records', () => {
  const { data } = JSON.parse(sample('course'));

  test('a version 1 course opens whole', async () => {
    storage.set(`course/${data.id}`, sample('course'));
    expect(savedCourses.get(data.id)).toEqual(data);
    expect(missingPhotos(data)).toEqual([]);
    await openApp(`/course/${data.id}`);
    expect(screen.getAllByTestId('stop')).toHaveLength(data.course.stops.length);
  });

  test('version 1 settings open whole', () => {
    jest.isolateModules(() => {
      jest.requireActual('@/lib/records').storage.set('settings/device', sample('settings'));
      expect(jest.requireActual('@/store/use-settings').useSettings.getState()).toEqual(
        JSON.parse(sample('settings')).data,
      );
    });
  });

  test('a course that is damaged only in its details leaves My Courses once its row is read', async () => {
    const id = 'c0a80101-0000-4000-8000-000000000001';
    const text = JSON.stringify({ version: 1, data: { ...data, id, course: { ...data.course, cityNames: 7 } } });
    storage.set(`course/${id}`, text);
    expect(savedOutlines.all().map((outline) => outline.id)).toEqual([id]);

    await openApp('/courses');
    expect(screen.getByText('No saved courses yet')).toBeOnTheScreen();
    expect(storage.getString(`damaged/course/${id}`)).toBe(text);
  });

  test('a damaged record is set aside and costs no other, and a newer one is left alone', () => {
    const broken = { cut: sample('course').slice(0, 200), wrong: '{"version":1,"data":{"id":"wrong"}}' };
    for (const [id, text] of Object.entries({
      ...broken,
      newer: '{"version":2,"data":{}}',
      [data.id]: sample('course'),
    })) {
      storage.set(`course/${id}`, text);
    }
    expect(savedCourses.all()).toEqual([data]);
    for (const [id, text] of Object.entries(broken)) expect(storage.getString(`damaged/course/${id}`)).toBe(text);
    expect(savedCourses.ids().sort()).toEqual([data.id, 'newer'].sort());
  });
});
