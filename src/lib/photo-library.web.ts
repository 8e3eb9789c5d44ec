// The web twin of photo-library.ts: saving is a download.
const FILE_NAME = 'k-pop-fan-travel.jpg';

export async function saveToLibrary(uri: string): Promise<boolean> {
  Object.assign(document.createElement('a'), { href: uri, download: FILE_NAME }).click();
  return true;
}

export async function shareImage(uri: string): Promise<void> {
  const image = new File([await (await fetch(uri)).blob()], FILE_NAME, { type: 'image/jpeg' });
  await navigator.share({ files: [image] }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
