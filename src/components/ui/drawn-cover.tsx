import type { StopKind, TitleType } from '@kfan/core';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COVER_COLORS } from '@/tamagui.config';
import { Txt } from './txt';

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const rings = (x: number, y: number, radii: number[]): string => radii.map((r) => disc(x, y, r)).join('');
const sprockets = (x: number): string =>
  Array.from({ length: 9 }, (_, index) => `M${x} ${index * 12 - 1}h7v6h-7z`).join('');
const HILLS = 'M-500 100V90L-330 72-260 88-170 66-110 86-50 68-10 86 24 68 48 84 72 72 100 86V100z';

/** Two layers of shapes in a 100 × 100 box, which sits at the right edge of a wide cover. */
const MOTIFS: Record<TitleType | StopKind, [string, string]> = {
  artist: [rings(84, 82, [62, 54, 46, 38, 30, 22]), rings(84, 82, [13, 3])],
  drama: [HILLS, 'M80 38A15 15 0 1 0 92 60A13 13 0 0 1 80 38zM44 46l2 5 5 2-5 2-2 5-2-5-5-2 5-2z'],
  film: [`M78 0h22v100H78z${sprockets(86)}`, 'M78 72L20 100H78z'],
  fanspot: [
    rings(66, 50, [70, 58, 44, 34]),
    'M66 68C58 62 47 55 47 45A10 10 0 0 1 66 41A10 10 0 0 1 85 45C85 55 74 62 66 68z',
  ],
  sight: [HILLS, disc(58, 38, 15)],
  restaurant: [rings(62, 58, [52, 44]), 'M38 54h48a24 22 0 0 1-48 0zM52 48l38-24 2 3zM58 50l38-18 1 3z'],
  cafe: [rings(62, 52, [50, 40]), `${rings(62, 52, [24, 18, 13])}M85 47h11v10H85z`],
};

function colorsOf(seed: string): (typeof COVER_COLORS)[number] {
  const sum = [...seed].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return COVER_COLORS[sum % COVER_COLORS.length] ?? COVER_COLORS[0];
}

type Props = { seed: string; motif: keyof typeof MOTIFS; text?: string; textSize?: number };

/** Fills its parent with a cover drawn from a name, for a slot that has no photo. */
export function DrawnCover({ seed, motif, text, textSize = 20 }: Props): ReactElement {
  const [ground, tint] = colorsOf(seed);
  const [wash, mark] = MOTIFS[motif];
  return (
    <View aria-hidden position="absolute" inset={0} overflow="hidden" style={{ backgroundColor: ground }}>
      <Svg width="100%" height="100%" viewBox="-500 0 600 100" preserveAspectRatio="xMaxYMid slice">
        <Path d={wash} fill={tint} fillOpacity={0.18} fillRule="evenodd" />
        <Path d={mark} fill={tint} fillOpacity={0.5} fillRule="evenodd" />
      </Svg>
      {text ? (
        <Txt
          position="absolute"
          t={textSize / 2}
          l={textSize / 2}
          r={textSize / 2}
          fontSize={textSize}
          lineHeight={Math.round(textSize * 1.25)}
          fontWeight="800"
          color="$onScrim"
          numberOfLines={3}
          allowFontScaling={false}
          lineBreakStrategyIOS="hangul-word"
          $platform-web={{ wordBreak: 'keep-all' }}
        >
          {text}
        </Txt>
      ) : null}
    </View>
  );
}
