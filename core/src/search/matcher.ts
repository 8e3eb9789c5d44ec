import uFuzzy from '@leeoniya/ufuzzy';
import { disassemble, getChoseong } from 'es-hangul';

/** What an item is called, what else fans call it, and where it is, in falling rank. */
type Terms = { names: string[]; aliases: string[]; places: string[] };

type Key = { item: number; text: string; initials: string; penalty: number };

const MAX_QUERY_LENGTH = 80;
const MIN_TYPO_LENGTH = 4;
const ALIAS_PENALTY = 0.5;
const PLACE_PENALTY = 2;

/** Drops case, accents, width, spacing and punctuation. Hangul becomes letters, so a half-typed syllable matches. */
function fold(text: string): string {
  return disassemble(text.normalize('NFC'))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function initialsOf(text: string): string {
  return /[가-힣]/.test(text) ? fold(getChoseong(text)) : '';
}

/** Lower is better. One or two Latin letters are found inside almost any name, so they must start it. */
function rank(key: string, query: string): number {
  if (key === query) return 0;
  if (key.startsWith(query)) return 1;
  return !/^[a-z]{1,2}$/.test(query) && key.includes(query) ? 4 : Infinity;
}

const oneTypo = new uFuzzy({
  unicode: true,
  interSplit: ' ',
  intraSplit: '',
  intraChars: '[^ ]',
  intraMode: 1,
  intraRules: () => ({ intraSlice: [0, Infinity], intraIns: 1, intraSub: 1, intraTrn: 1, intraDel: 1 }),
});

/** Builds a search over items. It answers best first, and tries one typo only when nothing matches as typed. */
export function createMatcher<T>(items: T[], termsOf: (item: T) => Terms): (query: string) => T[] {
  const keys: Key[] = items.flatMap((entry, item) => {
    const { names, aliases, places } = termsOf(entry);
    const keysOf = (texts: string[], penalty: number): Key[] =>
      [...new Set(texts)].map((text) => ({ item, text: fold(text), initials: initialsOf(text), penalty }));
    // "V (BTS)" is also called "V".
    const spoken = names.flatMap((name) => [name, name.replace(/[(（].*/, '')]);
    return [...keysOf(spoken, 0), ...keysOf(aliases, ALIAS_PENALTY), ...keysOf(places, PLACE_PENALTY)];
  });
  const texts = keys.map((key) => key.text);

  function bestFirst(candidates: Key[], rankOf: (key: Key) => number): number[] {
    const ranked = candidates
      .map((key) => ({ item: key.item, rank: rankOf(key) + key.penalty }))
      .filter((hit) => hit.rank < Infinity)
      .sort((a, b) => a.rank - b.rank || a.item - b.item);
    return [...new Set(ranked.map((hit) => hit.item))];
  }

  function asTyped(query: string): number[] {
    return bestFirst(keys, (key) => Math.min(rank(key.text, query), rank(key.initials, query)));
  }

  function withTypo(query: string): number[] {
    if (query.length < MIN_TYPO_LENGTH) return [];
    const near = (oneTypo.filter(texts, query) ?? []).flatMap((index) => keys[index] ?? []);
    return bestFirst(near, (key) => Math.abs(key.text.length - query.length));
  }

  function find(query: string): number[] {
    const found = asTyped(query);
    return found.length > 0 ? found : withTypo(query);
  }

  return (query) => {
    const words = query.slice(0, MAX_QUERY_LENGTH).split(/\s+/).map(fold).filter(Boolean);
    if (words.length === 0) return [];
    const whole = find(words.join(''));
    // "gangneung bts": each word may name something else about the item.
    const found = whole.length > 0 ? whole : words.map(find).reduce((a, b) => a.filter((item) => b.includes(item)));
    return found.flatMap((item) => items[item] ?? []);
  };
}
