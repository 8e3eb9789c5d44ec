import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { DrawnCover } from '@/components/ui/drawn-cover';
import { useFormat } from '@/hooks/use-format';
import { cardDate, type Photocard } from '@/lib/cards';
import config from '@/tamagui.config';
import { CARD_MARK, CardText } from './card-text';

/** "Been here", as a Korean visitor's seal says it. */
const SEAL_TEXT = '다녀감';
const { card: paper, color: ink, muted, accent, scrim, onScrim } = config.themes.light;

/** A longer name is set smaller. Past that, the picture gives way, so no name is ever cut. */
function nameSize(name: string): number {
  return Math.max(4.6, Math.min(8, 36 / Math.sqrt(countGraphemes(name))));
}

function Seal({ unit, date }: { unit: number; date: string }): ReactElement {
  const ring = { flex: 1, borderRadius: 14 * unit, borderColor: accent.val, backgroundColor: paper.val };
  return (
    <View
      style={{
        position: 'absolute',
        right: 4 * unit,
        bottom: -5 * unit,
        width: 26 * unit,
        height: 26 * unit,
        transform: [{ rotate: '-12deg' }],
      }}
    >
      <View style={[ring, { borderWidth: 0.8 * unit, padding: 0.8 * unit }]}>
        <View style={[ring, { borderWidth: 0.3 * unit, alignItems: 'center', justifyContent: 'center' }]}>
          <CardText bold size={5.8 * unit} color={accent.val}>
            {SEAL_TEXT}
          </CardText>
          <CardText bold size={2.7 * unit} color={accent.val}>
            {date.replaceAll('-', '.')}
          </CardText>
        </View>
      </View>
    </View>
  );
}

type Props = { card: Photocard; width: number; photo?: ReactElement; credit?: string };

/** Fills its parent. Every length is in hundredths of the width. */
export function PhotocardFace({ card, width, photo, credit }: Props): ReactElement {
  const format = useFormat();
  const unit = width / 100;
  const name = format.name(card.names);
  const korean = format.korean(card.names);
  const date = cardDate(card);

  return (
    <View style={{ flex: 1, padding: 4.5 * unit, backgroundColor: paper.val }}>
      <View style={{ flex: 1 }}>
        <View style={{ flex: 1, borderRadius: 4 * unit, overflow: 'hidden' }}>
          {photo ?? <DrawnCover seed={card.spotId} motif="fanspot" text={card.names.ko} textSize={10 * unit} />}
          {credit && (
            <View
              style={{
                position: 'absolute',
                left: 0,
                bottom: 0,
                maxWidth: '64%',
                paddingVertical: unit,
                paddingHorizontal: 3 * unit,
                borderTopRightRadius: 2 * unit,
                backgroundColor: scrim.val,
              }}
            >
              <CardText size={2.4 * unit} color={onScrim.val}>
                {credit}
              </CardText>
            </View>
          )}
        </View>
        <Seal unit={unit} date={date} />
      </View>
      <View style={{ paddingTop: 6 * unit, paddingHorizontal: 2 * unit, paddingBottom: unit, gap: 0.6 * unit }}>
        <CardText bold size={4.2 * unit} color={accent.val}>
          {format.text(card.titleNames)}
        </CardText>
        <CardText bold size={nameSize(name) * unit} color={ink.val}>
          {name}
        </CardText>
        {photo && korean && (
          <CardText size={3.8 * unit} color={muted.val}>
            {korean}
          </CardText>
        )}
        <View
          style={{
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            marginTop: 3 * unit,
          }}
        >
          <CardText size={3.6 * unit} color={muted.val}>
            {`${format.text(card.cityNames)} · ${format.dateWithYear(date)}`}
          </CardText>
          <CardText bold size={2.4 * unit} color={accent.val}>
            {CARD_MARK}
          </CardText>
        </View>
      </View>
    </View>
  );
}
