import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from '@/components/ui/notice';
import { useOnceDrawn } from '@/hooks/use-once-drawn';
import { downloadCoursePhotos, usePhotoDownloads } from '@/lib/course-photos';
import { missingPhotos, type SavedCourse } from '@/lib/saved-courses';

/** Whether a saved course is whole on the phone. Opening it tries its missing photos again. */
export function OfflineStatus({ saved }: { saved: SavedCourse }): ReactElement {
  const { t } = useTranslation();
  const downloading = usePhotoDownloads((downloads) => downloads[saved.id] !== undefined);
  const count = missingPhotos(saved).length;
  useOnceDrawn(useCallback(() => void downloadCoursePhotos(saved.id), [saved.id]));

  if (count === 0) return <Line icon={CircleCheck} text={t('course.readyOffline')} />;
  return (
    <Line
      icon={Download}
      warning={!downloading}
      text={downloading ? t('course.savingPhotos') : t('course.missingPhotos', { count })}
    />
  );
}
