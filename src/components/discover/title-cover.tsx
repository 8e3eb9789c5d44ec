import { bundledPhotos, spotsOf, type Title } from '@kfan/core';
import type { ReactElement } from 'react';
import { DrawnCover } from '@/components/ui/drawn-cover';
import { PlacePhoto, ShortCredit } from '@/components/ui/place-photo';

/** Fills its parent: a fan spot's photo where one may be cropped, over a cover drawn from the Korean name. */
export function TitleCover({ title, textSize = 17 }: { title: Title; textSize?: number }): ReactElement {
  const photo = spotsOf(title)
    .flatMap(bundledPhotos)
    .find(({ licence }) => licence === 'Type1');
  return (
    <>
      <DrawnCover seed={title.id} motif={title.type} text={title.names.ko} textSize={textSize} />
      {photo && (
        <PlacePhoto key={photo.url} photo={photo} alt="">
          <ShortCredit photo={photo} />
        </PlacePhoto>
      )}
    </>
  );
}
