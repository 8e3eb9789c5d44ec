import { useDrafts } from '@/store/use-drafts';
import { CARD_FOLDER, cards } from './cards';
import { COURSE_PHOTO_FOLDER } from './course-photos';
import { removeFolder } from './files';
import { QUEUE_FOLDER, submissions } from './photo-queue';
import { savedCourses } from './saved-courses';
import { stamps } from './stamps';

/** Deletes courses, stamps, cards, the photo queue and their files. Settings stay. */
export async function clearSavedData(): Promise<void> {
  [savedCourses, stamps, cards, submissions].forEach((records) => records.clear());
  useDrafts.setState({}, true);
  await Promise.all([COURSE_PHOTO_FOLDER, CARD_FOLDER, QUEUE_FOLDER].map(removeFolder));
}
