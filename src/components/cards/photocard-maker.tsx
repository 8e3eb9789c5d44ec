import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { creditOf } from '@/components/ui/place-photo';
import { keepCard, type Photocard } from '@/lib/cards';
import { useFileUri } from '@/lib/files';
import { findCardPhoto, type CardPhoto } from '@/lib/photocard-photo';
import { CardStage } from './card-stage';
import { PhotocardFace } from './photocard-face';

/** Renders a photocard's image and stores it. A photo that will not load gives way to the drawn card. */
export function PhotocardMaker({ card, onFailed }: { card: Photocard; onFailed: () => void }): ReactElement | null {
  const { t } = useTranslation();
  // Undefined while it is looked for.
  const [found, setFound] = useState<CardPhoto | null>();
  const uri = useFileUri(found?.path);

  useEffect(() => {
    void findCardPhoto(card).then(setFound);
  }, [card]);

  if (found === undefined || (found && !uri)) return null;
  const credit = found ? creditOf(found.photo, t) : undefined;
  return (
    <CardStage
      key={uri}
      type="photocard"
      photoUris={uri ? [uri] : []}
      draw={(width, [photo]) => <PhotocardFace card={card} width={width} photo={photo} credit={credit} />}
      onCaptured={(image) => void keepCard(card, image).catch(onFailed)}
      onFailed={found ? () => setFound(null) : onFailed}
    />
  );
}
