import type { Token } from './token';

// Names arrive without their filler syllables, so 물놀이장 is 물놀장 and 프로그램 is 프그램.

/** What a place runs on the side: shops, offices, pitches, programmes, halls for hire and a library's lesser rooms. */
export const SIDELINE =
  /매점|판매|[샵숍]|포장|배달|브런치|사무|업무|상담|[구골]프?장|물놀|체험|프그램|해설|공연장|대관|주차|화장실|조명|점등|어린(?:자료|실|공간)|열람실|학습실|shop|parking|office|program/;
/** A building, a room or a ground by name. A bare 전관, 매장 or 시설 is the whole place. */
const PREMISES = /^(?!전체|모든|전시설).+(?:.[관원실터]|[^개폐]장|시설|hall|museum)$/;

/** The parts of a place that a clause names. */
export const partsNamed = (tokens: Token[]): string[] =>
  tokens.flatMap((token) =>
    token.kind === 'word' && (SIDELINE.test(token.text) || PREMISES.test(token.text)) ? token.text : [],
  );
