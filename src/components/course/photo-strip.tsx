import type { Photo, StopPlace } from '@kfan/core';
import { View } from '@tamagui/core';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CornerLabel } from '@/components/ui/corner-label';
import { DrawnCover } from '@/components/ui/drawn-cover';
import { creditOf, PlacePhoto, ShortCredit } from '@/components/ui/place-photo';
import { useFormat } from '@/hooks/use-format';
import type { SavedCourse } from '@/lib/saved-courses';

export type PhotoFiles = SavedCourse['photoFiles'] | undefined;
type Pictured = Pick<StopPlace, 'refId' | 'kind' | 'names' | 'photos'>;
type Props = { place: Pictured; photoFiles?: PhotoFiles };

/** A place's first photo as a small square, over its drawn cover. */
export function Thumbnail({ place, photoFiles, size = 64 }: Props & { size?: number }): ReactElement {
  const [photo] = place.photos;
  return (
    <View width={size} height={size} rounded={12} overflow="hidden" shrink={0}>
      <DrawnCover seed={place.refId} motif={place.kind} />
      {photo && (
        <PlacePhoto key={photo.url} photo={photo} path={photoFiles?.[photo.url]} alt="">
          <ShortCredit photo={photo} />
        </PlacePhoto>
      )}
    </View>
  );
}

/** A place's photos, one to a swipe, each labelled with the name and credit. The children sit at the top right. */
export function PhotoStrip({ place, photoFiles, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().name(place.names);
  const [width, setWidth] = useState(0);
  const [failed, setFailed] = useState<string[]>([]);
  const sourceOf = ({ url }: Photo): string => photoFiles?.[url] ?? url;
  const photos = place.photos.filter((photo) => !failed.includes(sourceOf(photo)));
  const height = photos.length > 0 ? 168 : 96;

  return (
    <View height={height}>
      <DrawnCover seed={place.refId} motif={place.kind} text={place.names.ko} textSize={24} />
      {photos.length > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          role="group"
          tabIndex={0}
          aria-label={t('photos.strip', { name })}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {photos.map((photo, index) => (
            <View key={photo.url} width={width} height={height}>
              <PlacePhoto
                photo={photo}
                path={photoFiles?.[photo.url]}
                alt={name}
                onFail={() => setFailed((sources) => [...sources, sourceOf(photo)])}
              >
                {photos.length > 1 && <CornerLabel corner="topLeft" text={`${index + 1}/${photos.length}`} />}
                <CornerLabel corner="bottomLeft" text={name} detail={creditOf(photo, t)} />
              </PlacePhoto>
            </View>
          ))}
        </ScrollView>
      )}
      <View position="absolute" t={4} r={4}>
        {children}
      </View>
    </View>
  );
}
