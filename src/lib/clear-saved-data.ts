import { useDrafts } from '@/store/use-drafts';
import { COURSE_PHOTO_FOLDER } from './course-photos';
import { removeFolder } from './files';
import { savedCourses } from './saved-courses';

/** Deletes courses, stamps, cards, the photo queue and their files. Settings stay. */
export async function clearSavedData(): Promise<void> {
  savedCourses.clear();
  useDrafts.setState({}, true);
  await removeFolder(COURSE_PHOTO_FOLDER);
}
