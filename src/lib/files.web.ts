// The web twin of files.ts: each file is a blob in IndexedDB, under its path.
import { del, delMany, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

export async function downloadFile(url: string, path: string, signal?: AbortSignal): Promise<void> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  await set(path, await response.blob());
}

export function keepFile(uri: string, path: string): Promise<void> {
  return downloadFile(uri, path);
}

async function pathsUnder(folder: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));
}

export async function listFolder(path: string): Promise<string[]> {
  return [...new Set((await pathsUnder(path)).flatMap((entry) => entry.slice(path.length + 1).split('/', 1)))];
}

export function removeFile(path: string): Promise<void> {
  return del(path);
}

export async function removeFolder(path: string): Promise<void> {
  await delMany(await pathsUnder(path));
}

export function useFileUri(path: string | undefined): string | undefined {
  const [loaded, setLoaded] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    if (!path) return;
    const loading = get<Blob>(path).then((blob) => blob && URL.createObjectURL(blob));
    void loading.then((uri) => uri && setLoaded({ path, uri }));
    return () => void loading.then((uri) => uri && URL.revokeObjectURL(uri));
  }, [path]);
  return loaded?.path === path ? loaded?.uri : undefined;
}

export async function formPart(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}
