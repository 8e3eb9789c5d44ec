// Spot photos on their way to review. They wait on disk until the server has them.
import { idSchema, instantSchema, type RefusalCode } from '@kfan/core';
import { randomUUID } from 'expo-crypto';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { create } from 'zustand';
import { i18n } from '@/locales';
import { plannerApi } from '@/services';
import { ApiError } from '@/services/planner-api';
import { changeSettings, useSettings } from '@/store/use-settings';
import { removeFile } from './files';
import { keepFileFor } from './keep-file-for';
import { isOnline } from './network';
import { createRecords } from './records';
import { tryStoring } from './try-storing';

export const QUEUE_FOLDER = 'photo-queue';
const MAX_RETRIES = 3;

/** Sending the same photo again would get the same answer. */
const FINAL_REFUSALS: RefusalCode[] = ['invalidRequest', 'unknownId', 'tooLarge', 'notAnImage', 'tooManyPixels'];

const submissionSchema = z.object({
  /** The server stores an id once, however often it arrives. */
  id: z.uuid(),
  spotId: idSchema,
  /** The photo's path among the app's files. The file is deleted once it is sent. */
  localUri: z.string(),
  status: z.enum(['queued', 'sent', 'failed']),
  failedSends: z.int().nonnegative(),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissions = createRecords('submission', submissionSchema);

/** By id: a send under way, or why the last one failed. It lasts until the app closes. */
export const useSends = create<Record<string, 'sending' | Error | undefined>>(() => ({}));

function isFinal(error: Error): boolean {
  return (
    error instanceof ApiError && error.failure.kind === 'refused' && FINAL_REFUSALS.includes(error.failure.refusal.code)
  );
}

async function upload({ id, spotId, localUri }: Submission): Promise<void> {
  // A new install's id is only in memory until the settings are first stored.
  changeSettings({});
  await plannerApi.sendPhoto({ id, spotId, installId: useSettings.getState().installId }, localUri);
}

async function recordSent(submission: Submission): Promise<void> {
  if (!tryStoring(() => submissions.put({ ...submission, status: 'sent', sentAt: new Date().toISOString() }))) return;
  toast.success(i18n.t('addPhoto.sent'), { id: 'photo-sent' });
  await removeFile(submission.localUri).catch(() => {});
}

function recordFailure(submission: Submission, error: Error): void {
  const failedSends = submission.failedSends + 1;
  const status = failedSends > MAX_RETRIES || isFinal(error) ? 'failed' : submission.status;
  tryStoring(() => submissions.put({ ...submission, failedSends, status }));
  if (status !== submission.status) toast.error(i18n.t('addPhoto.failed'), { id: 'photo-failed' });
}

/** One try, unless one is under way. Never rejects: the outcome is in the record. */
export async function sendPhoto(id: string): Promise<void> {
  const submission = submissions.get(id);
  if (!submission || submission.status === 'sent' || useSends.getState()[id] === 'sending') return;
  useSends.setState({ [id]: 'sending' });
  const error = await upload(submission).catch((failure: Error) => failure);
  useSends.setState({ [id]: error ?? undefined });
  // The fan may have cleared the saved data meanwhile.
  if (!submissions.get(id)) return;
  if (error) recordFailure(submission, error);
  else await recordSent(submission);
}

/** Gives each queued photo one try. Being offline uses up none. */
export async function sendQueuedPhotos(): Promise<void> {
  for (const { id } of submissions.all()) {
    if (isOnline() && submissions.get(id)?.status === 'queued') await sendPhoto(id);
  }
}

/** Keeps a picked photo, and sends it at once if there is a connection. Rejects when the disk is full. */
export async function queuePhoto(spotId: string, uri: string): Promise<void> {
  const id = randomUUID();
  const localUri = `${QUEUE_FOLDER}/${id}.jpg`;
  const createdAt = new Date().toISOString();
  await keepFileFor(uri, localUri, () =>
    submissions.put({ id, spotId, localUri, status: 'queued', failedSends: 0, createdAt, sentAt: null }),
  );
  if (isOnline()) void sendPhoto(id);
}

export async function removePhoto({ id, localUri }: Submission): Promise<void> {
  submissions.remove(id);
  await removeFile(localUri).catch(() => {});
}
