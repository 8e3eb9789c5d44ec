import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DrawnCover } from '@/components/ui/drawn-cover';
import { Panel } from '@/components/ui/panel';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useCardLabel } from '@/hooks/use-card-label';
import { useFormat } from '@/hooks/use-format';
import { cardAspect, cardDate, type Card } from '@/lib/cards';
import { useFileUri } from '@/lib/files';

export const TILE_MARGIN = 6;

export function CardTile({ card }: { card: Card }): ReactElement {
  const { name, spoken } = useCardLabel(card);
  const date = useFormat().dateWithYear(cardDate(card));
  const [path] = card.localUris;
  const uri = useFileUri(path);
  return (
    <Tap
      testID="card"
      aria-label={`${spoken}, ${date}`}
      onPress={() => router.push(`/card/${card.id}`)}
      style={{ marginHorizontal: TILE_MARGIN, marginBottom: 16 }}
    >
      <Panel aspectRatio={cardAspect('photocard')} rounded={12} mb={6} overflow="hidden">
        {uri && <Image source={{ uri }} recyclingKey={card.id} accessibilityLabel="" style={{ flex: 1 }} />}
        {!path && card.type === 'photocard' && <DrawnCover seed={card.spotId} motif="fanspot" text={card.names.ko} />}
      </Panel>
      <Txt kind="row" numberOfLines={1}>
        {name}
      </Txt>
      <Txt kind="small">{date}</Txt>
    </Tap>
  );
}
