import type { Photo, StopPlace } from '@kfan/core';
import { View } from '@tamagui/core';
import { memo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CornerLabel } from '@/components/ui/corner-label';
import { DrawnCover } from '@/components/ui/drawn-cover';
import { creditOf, PlacePhoto, ShortCredit } from '@/components/ui/place-photo';
import { useFormat } from '@/hooks/use-format';
import type { SavedCourse } from '@/lib/saved-courses';

/** Later photos are not fetched until the fan swipes. */
const PHOTOS_BEFORE_SWIPE = 3;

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

type SlideProps = { photo: Photo; path?: string; name: string; position?: string; onFail: (source: string) => void };

const Slide = memo(function Slide({ photo, path, name, position, onFail }: SlideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlacePhoto photo={photo} path={path} alt={name} onFail={() => onFail(path ?? photo.url)}>
      {position && <CornerLabel corner="topLeft" text={position} />}
      <CornerLabel corner="bottomLeft" text={name} detail={creditOf(photo, t)} />
    </PlacePhoto>
  );
});

/** A place's photos, one to a swipe, each labelled with the name and credit. The children sit at the top right. */
export function PhotoStrip({ place, photoFiles, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().name(place.names);
  const [width, setWidth] = useState(0);
  const [swiped, setSwiped] = useState(false);
  const [failed, setFailed] = useState<string[]>([]);
  const photos = place.photos.filter(({ url }) => !failed.includes(photoFiles?.[url] ?? url));
  const height = photos.length > 0 ? 168 : 96;
  const fail = (source: string): void => setFailed((sources) => [...sources, source]);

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
          // In a browser, a screen behind another has no width.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          onScroll={() => setSwiped(true)}
        >
          {photos.map((photo, index) => (
            <View key={photo.url} width={width} height={height}>
              {width > 0 && (swiped || index < PHOTOS_BEFORE_SWIPE) && (
                <Slide
                  photo={photo}
                  path={photoFiles?.[photo.url]}
                  name={name}
                  position={photos.length > 1 ? `${index + 1}/${photos.length}` : undefined}
                  onFail={fail}
                />
              )}
            </View>
          ))}
        </ScrollView>
      )}
      {children ? (
        <View position="absolute" t={4} r={4}>
          {children}
        </View>
      ) : null}
    </View>
  );
}
