import { FAN_CREDIT, TOURISM_CREDIT, type Photo } from '@kfan/core';
import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUri } from '@/lib/files';
import { photoAddress } from '@/services/backend-url';
import { CornerLabel } from './corner-label';

export function creditOf({ credit }: Photo, t: TFunction): string {
  if (credit === FAN_CREDIT) return t('photos.fanCredit');
  return credit === TOURISM_CREDIT ? t('photos.tourismCredit') : credit;
}

/** The credit at a size that fits a small picture. Settings spells the tourism organisation out. */
export function ShortCredit({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  return <CornerLabel corner="topRight" text={photo.credit === TOURISM_CREDIT ? '© KTO' : creditOf(photo, t)} />;
}

type Props = PropsWithChildren<{
  photo: Photo;
  /** The downloaded copy, if there is one. */
  path?: string;
  alt: string;
  onFail?: () => void;
}>;

/**
 * Fills its parent once the photo has loaded, and until then lets the drawn cover beneath show. The children (its
 * credit) appear with it. Only a Type 1 photo may be cropped.
 */
export function PlacePhoto({ photo, path, alt, onFail, children }: Props): ReactElement {
  const local = useFileUri(path);
  const uri = path ? local : photoAddress(photo.url);
  const [loaded, setLoaded] = useState(false);
  return (
    <View position="absolute" inset={0} opacity={loaded ? 1 : 0} bg="$inset" aria-hidden={!loaded}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={alt}
          contentFit={photo.licence === 'Type1' ? 'cover' : 'contain'}
          style={{ flex: 1 }}
          onLoad={() => setLoaded(true)}
          onError={onFail}
        />
      )}
      {loaded && children}
    </View>
  );
}
