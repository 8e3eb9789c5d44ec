import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { title } from './app';

export function picture(width = 64, height = 48, background = 'pink') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Incompressible, so that it takes room on disk and time on the wire. */
export function noise(edge: number) {
  const create = { width: edge, height: edge, channels: 3, background: 'grey' } as const;
  return sharp({ create: { ...create, noise: { type: 'gaussian', mean: 128, sigma: 40 } } })
    .jpeg()
    .toBuffer();
}

/** The photo comes first, which the server must not mind. A field given as undefined is left out. */
export function photoForm(photo: Uint8Array | undefined, fields: Record<string, string | undefined> = {}) {
  const form = new FormData();
  if (photo) form.set('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  const all = { id: randomUUID(), installId: randomUUID(), spotId: title.spotIds[0], ...fields };
  for (const [name, value] of Object.entries(all)) if (value !== undefined) form.set(name, value);
  return form;
}

/** The form as the bytes and headers of a request. */
export async function upload(...args: Parameters<typeof photoForm>) {
  const encoded = new Response(photoForm(...args));
  const headers = { 'content-type': encoded.headers.get('content-type')! };
  return { method: 'POST' as const, url: '/photos', headers, body: Buffer.from(await encoded.arrayBuffer()) };
}
