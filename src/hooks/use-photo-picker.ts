import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { pickPhotos } from '@/lib/pick-photos';

/** `pick` answers with the photos that could be read, and tells the fan if any could not. */
export function usePhotoPicker(): { picking: boolean; pick: (limit: number) => Promise<string[]> } {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);

  async function pick(limit: number): Promise<string[]> {
    setPicking(true);
    const photos = await pickPhotos(limit).catch((): (string | undefined)[] => [undefined]);
    setPicking(false);
    if (photos.includes(undefined)) toast.error(t('picker.unreadable'));
    return photos.filter((uri) => uri !== undefined);
  }

  return { picking, pick };
}
