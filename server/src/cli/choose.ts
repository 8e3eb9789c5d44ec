import { pickText, type Names } from '@kfan/core';

interface Named {
  id: string;
  names: Names;
  aliases: string[];
}

const MAX_SUGGESTIONS = 8;

const collator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function listOf(items: Named[]): string {
  const shown = items.slice(0, MAX_SUGGESTIONS);
  const width = Math.max(...shown.map(({ id }) => id.length));
  const lines = shown.map(({ id, names }) => `  ${id.padEnd(width)}  ${pickText(names, 'en')}`);
  if (items.length > shown.length) lines.push(`  and ${items.length - shown.length} more`);
  return lines.join('\n');
}

/**
 * The one item that the typed text means: by id, by its whole name or nickname, or as the only match of the app's
 * search. Anything else throws with suggestions, since a guess could send a fan to the wrong city.
 */
export function choose<T extends Named>(what: string, typed: string, search: (query: string) => T[]): T {
  const query = typed.trim();
  if (!query) throw new Error(`The ${what} is blank.`);
  const all = search('');
  const found = search(query);
  const isQuery = (text: string): boolean => collator.compare(text, query) === 0;
  const [best, ...others] =
    [
      all.filter(({ id }) => id === query),
      found.filter(({ names }) => Object.values(names).some(isQuery)),
      found.filter(({ aliases }) => aliases.some(isQuery)),
      found,
    ].find((matches) => matches.length > 0) ?? [];

  if (best && others.length === 0) return best;
  if (best) throw new Error(`"${query}" matches more than one ${what}. Use one of these ids:\n${listOf(found)}`);

  const longestFirst = query.split(/\s+/).sort((a, b) => b.length - a.length);
  const near = [...new Set([...longestFirst, query.slice(0, 4)].flatMap((part) => search(part)))];
  const hint = near.length > 0 ? `Did you mean:\n${listOf(near)}` : `The catalogue has:\n${listOf(all)}`;
  throw new Error(`No ${what} matches "${query}". ${hint}`);
}
