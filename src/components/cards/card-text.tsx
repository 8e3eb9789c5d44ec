import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Txt } from '@/components/ui/txt';

/** The app's name, as it is printed on every card. */
export const CARD_MARK = 'K POP FAN TRAVEL';

/** Room for Thai and Vietnamese marks above and below the line. */
const LINE_HEIGHT = 1.35;

type Props = { size: number; color: string; bold?: boolean; align?: TextStyle['textAlign']; children: string };

/** Text that is part of an image, so it follows neither the theme nor the system's text size. */
export function CardText({ size, color, bold, align, children }: Props): ReactElement {
  return (
    <Txt
      allowFontScaling={false}
      fontSize={size}
      lineHeight={size * LINE_HEIGHT}
      fontWeight={bold ? '800' : '500'}
      lineBreakStrategyIOS="hangul-word"
      style={{ color, textAlign: align }}
    >
      {children}
    </Txt>
  );
}
