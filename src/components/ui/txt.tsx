import { styled, Text } from '@tamagui/core';

/** All text. `kind` picks its size and weight from the type scale. */
export const Txt = styled(Text, {
  fontFamily: '$body',
  color: '$color',
  // A browser would centre the text of a button.
  text: 'left',
  variants: {
    kind: {
      display: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
      page: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
      heading: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
      row: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
      body: { fontSize: 14, lineHeight: 21 },
      small: { fontSize: 12, lineHeight: 17, color: '$muted' },
      tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
    },
  } as const,
  defaultVariants: { kind: 'body' },
});
