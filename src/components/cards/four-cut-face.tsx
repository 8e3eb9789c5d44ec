import type { ReactElement } from 'react';
import { View } from 'react-native';
import { captionLength, FRAMES, tidyCaption, type FourCut } from '@/lib/four-cut';
import { CARD_MARK, CardText } from './card-text';

/** Up to this many of the widest characters (Hangul, emoji) fit two lines at the large size. */
const SHORT_CAPTION = 22;

type Props = Pick<FourCut, 'frame' | 'caption'> & { width: number; photos: ReactElement[] };

/** Fills its parent, in the editor and in the image alike. Every length is in hundredths of the width. */
export function FourCutFace({ frame, caption, width, photos }: Props): ReactElement {
  const { ground, ink } = FRAMES[frame];
  const unit = width / 100;
  const text = tidyCaption(caption);
  const slot = { flex: 1, borderRadius: 1.5 * unit, overflow: 'hidden' } as const;

  return (
    <View style={{ flex: 1, padding: 5 * unit, paddingBottom: 0, gap: 2.5 * unit, backgroundColor: ground }}>
      {[0, 2].map((first) => (
        <View key={first} style={{ flex: 1, flexDirection: 'row', gap: 2.5 * unit }}>
          <View style={slot}>{photos[first]}</View>
          <View style={slot}>{photos[first + 1]}</View>
        </View>
      ))}
      <View
        style={{
          height: 26 * unit,
          paddingBottom: 2.5 * unit,
          gap: unit,
          justifyContent: 'center',
          overflow: 'hidden',
        }}
      >
        {text !== '' && (
          <CardText bold align="center" size={(captionLength(text) > SHORT_CAPTION ? 4.4 : 6.4) * unit} color={ink}>
            {text}
          </CardText>
        )}
        <CardText bold align="center" size={(text ? 2.4 : 4) * unit} color={ink}>
          {CARD_MARK}
        </CardText>
      </View>
    </View>
  );
}
