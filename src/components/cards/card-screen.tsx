import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { useCardLabel } from '@/hooks/use-card-label';
import { useCardWidth } from '@/hooks/use-card-width';
import { cardAspect, type Card } from '@/lib/cards';
import { useFileUri } from '@/lib/files';
import { CardActions } from './card-actions';
import { PhotocardMaker } from './photocard-maker';

/** A card with Share and Save. A new photocard is rendered here, the first time that it is opened. */
export function CardScreen({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const { spoken } = useCardLabel(card);
  const width = useCardWidth(card.type, 0.7);
  const [path] = card.localUris;
  const uri = useFileUri(path);
  const [failed, setFailed] = useState(false);
  const making = !path && !failed;

  return (
    <>
      {making && card.type === 'photocard' && <PhotocardMaker card={card} onFailed={() => setFailed(true)} />}
      <StackPage title={t(`cards.${card.type}`)} footer={<CardActions disabled={!uri} getImage={async () => uri} />}>
        {failed ? (
          <Notice text={t('cards.notMade')}>
            <Button small tone="raised" icon={RotateCw} label={t('common.retry')} onPress={() => setFailed(false)} />
          </Notice>
        ) : (
          <Panel
            width={width}
            aspectRatio={cardAspect(card.type)}
            mt={8}
            self="center"
            justify="center"
            overflow="hidden"
          >
            {uri && <Image source={{ uri }} accessible accessibilityLabel={spoken} style={{ flex: 1 }} />}
            {making && (
              <Txt color="$muted" text="center" aria-live="polite">
                {t('cards.making')}
              </Txt>
            )}
          </Panel>
        )}
      </StackPage>
    </>
  );
}
