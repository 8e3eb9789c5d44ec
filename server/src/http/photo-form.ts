import { MAX_PHOTO_BYTES, Refusal } from '@kfan/core';
import type { FastifyError, FastifyRequest } from 'fastify';

/** Room for the text parts and the boundaries. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 16_384;

const FORM_OPTIONS = {
  isPartAFile: (name: string | undefined): boolean => name === 'photo',
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 200 },
};

function tooLarge(): Refusal {
  return new Refusal({ code: 'tooLarge', field: 'photo', message: `photo is over 2 MB (${MAX_PHOTO_BYTES} bytes).` });
}

function malformed(): Refusal {
  const message = 'body must be multipart/form-data with one each of id, installId, spotId and photo.';
  return new Refusal({ code: 'invalidRequest', field: 'body', message });
}

/** Reads a multipart upload into `request.body`, in any order of parts, for the route's schema to check. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts(FORM_OPTIONS)) {
      form.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    throw (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : malformed();
  }
  request.body = Object.fromEntries(form);
}
