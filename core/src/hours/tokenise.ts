import { DATE_LEXEMES } from './lexicon/dates';
import { TIME_LEXEMES } from './lexicon/times';
import { FILLER, WORD_LEXEMES } from './lexicon/words';
import type { Token } from './token';

const LEXEMES = [...TIME_LEXEMES, ...DATE_LEXEMES, ...WORD_LEXEMES];
/**
 * One group for each lexeme, in order: the earliest match wins, and then the first listed. Trying them all is most of
 * the cost of reading a text, so none is tried at a space, colon or full stop.
 */
const ANY_LEXEME = new RegExp(`(?![ :.])(?:${LEXEMES.map(([pattern]) => `(${pattern})`).join('|')})`, 'g');

const REWRITES: [RegExp, string][] = [
  [/<\/?(?:br|p|li|div)\b[^<>\n]*>|<br ?\/?|\r/g, '\n'],
  [/<\/?[a-z]+(?: [a-z]+=[^<>]*)?>|&nbsp;/g, ' '],
  [/&amp;/g, '&'],
  [/&lt;/g, '<'],
  [/&gt;/g, '>'],
  [/[∼〜`]/g, '~'],
  [/[‐-―−]/g, '-'],
  [/[\u119e・‧∙⋅]/g, '·'],
  [/[‘’]/g, "'"],
  [/[^\S\n ]|[\u200b\u2800]/g, ' '],
  [/  +/g, ' '],
  [/([:~]):+/g, '$1'],
  [/(\d\d:[0-5])(?:00|)(?![\d:])/g, '$010'],
  [/(\d일|\d\.\d\d?\.?) ?\([일월화수목금토]\)/g, '$1'],
  [/매 월/g, '매월'],
  [/(매주|매월|매달)(?=\S)/g, '$1 '],
  [/(\d:\d\d)(?=\d\d:\d\d)/g, '$1~'],
];

function normalise(text: string): string {
  return REWRITES.reduce((clean, [from, to]) => clean.replace(from, to), text.normalize('NFKC').toLowerCase());
}

function addWord(tokens: Token[], gap: string): void {
  const text = gap.trim() && gap.replace(FILLER, '');
  if (text) tokens.push({ kind: 'word', text });
}

export function tokenise(raw: string): Token[] {
  const text = normalise(raw);
  const tokens: Token[] = [];
  let end = 0;
  ANY_LEXEME.lastIndex = 0;
  for (let match = ANY_LEXEME.exec(text); match; match = ANY_LEXEME.exec(text)) {
    const read = LEXEMES[match.indexOf(match[0], 1) - 1]?.[1];
    addWord(tokens, text.slice(end, match.index));
    if (read) tokens.push(...read(match[0]));
    end = match.index + match[0].length;
  }
  addWord(tokens, text.slice(end));
  return tokens;
}
