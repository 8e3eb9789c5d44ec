// Stand-ins for the picker, the manipulator and the capture, which write files as the real ones do. Import it first.
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef } from 'react-native-view-shot';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const temporary = new Directory(Paths.cache, 'temporary');

function temporaryFile(content) {
  const file = new File(temporary, `${Math.random()}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

/** A 3000 × 4000 photo, whose saved file says what was done to it. */
function manipulate() {
  let resized;
  const context = {
    resize: (size) => ((resized = size), context),
    release() {},
    renderAsync: async () => ({
      width: 3000,
      height: 4000,
      release() {},
      saveAsync: async ({ format }) => ({ uri: temporaryFile(JSON.stringify({ ...resized, format })), base64: 'AAAA' }),
    }),
  };
  return context;
}

/** The contents of the files that were added to the photo library. */
export const library = [];

export const emptyCache = () => temporary.delete();
export const ownFile = (path) => new File(Paths.document, path);

export function willPick(count) {
  const assets = Array.from({ length: count }, () => ({ uri: temporaryFile('original') }));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

export function watchNetwork() {
  return [jest.spyOn(globalThis, 'fetch'), jest.spyOn(File, 'downloadFileAsync')];
}

beforeEach(() => {
  library.length = 0;
  ImageManipulator.manipulate.mockImplementation(manipulate);
  captureRef.mockImplementation(async () => temporaryFile('rendered card'));
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Asset.create.mockImplementation(async (uri) => library.push(await new File(uri).text()));
});
