import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/button';
import { useSubmissions } from '@/hooks/use-submissions';

const LOOKS = {
  failed: { icon: TriangleAlert, tone: 'filled', label: 'addPhoto.failedLabel' },
  queued: { icon: CloudUpload, tone: 'raised', label: 'addPhoto.waitingLabel' },
  idle: { icon: ImagePlus, tone: 'raised', label: 'addPhoto.title' },
} as const;

/** Opens Add photo, and shows when one of the spot's photos is still unsent. */
export function AddPhotoButton({ spotId }: { spotId: string }): ReactElement {
  const { t } = useTranslation();
  const statuses = useSubmissions(spotId).map(({ status }) => status);
  const { label, ...look } = LOOKS[(['failed', 'queued'] as const).find((it) => statuses.includes(it)) ?? 'idle'];
  return (
    <RoundButton
      {...look}
      label={t(label)}
      onPress={() => router.push({ pathname: '/add-photo', params: { spotId } })}
    />
  );
}
