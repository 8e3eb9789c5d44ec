// The app's own files. Paths are relative to the documents folder, which moves when iOS updates an app.
import { Directory, File, Paths } from 'expo-file-system';

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

/** Writes beside the target and then moves into place, so that a file that exists is whole. */
async function writeWhole(path: string, write: (partial: File) => Promise<unknown>): Promise<void> {
  const partial = fileAt(`${path}.part`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  await write(partial);
  await partial.move(fileAt(path), { overwrite: true });
}

export function downloadFile(url: string, path: string, signal: AbortSignal): Promise<void> {
  return writeWhole(path, (partial) => File.downloadFileAsync(url, partial, { idempotent: true, signal }));
}

/** Copies a temporary file (a picker's, a capture) to where it lasts. */
export function keepFile(uri: string, path: string): Promise<void> {
  return writeWhole(path, (partial) => new File(uri).copy(partial, { overwrite: true }));
}

/** The names of the files and folders in a folder. */
export async function listFolder(path: string): Promise<string[]> {
  const folder = new Directory(Paths.document, path);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export async function removeFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

export async function removeFolder(path: string): Promise<void> {
  const folder = new Directory(Paths.document, path);
  if (folder.exists) folder.delete();
}

/** What an image can load the file from. The web twin answers a moment later. */
export function useFileUri(path: string | undefined): string | undefined {
  return path && fileAt(path).uri;
}

/** A JPEG as a part of a form. React Native's XMLHttpRequest streams it from its address. */
export async function formPart(path: string): Promise<Blob> {
  return { uri: fileAt(path).uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
