import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import MarkdownIt from 'markdown-it';
import { LANGUAGES } from '../core/src/model/common';
import titles from '../src/guides/titles.json';

const ROOT = join(__dirname, '../src/guides');
const IDS = [
  'airport',
  'transit-cards',
  'sims',
  'regions',
  'help-line',
  'birthday-cafes',
  'concerts',
  'merch',
  'etiquette',
  'maps-apps',
  'money',
  'eating-out',
] as const;

const markdown = new MarkdownIt({ html: true });
const read = (language: string, id: string) => readFileSync(join(ROOT, language, `${id}.md`), 'utf8');
const lines = (text: string) => text.split('\n').filter(Boolean);
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([match]) => match);

/** The checked date is left out of the body: its month is a word in some languages and a number in others. */
const body = (text: string) => lines(text).slice(0, -1);
const checkedLine = (text: string) => lines(text).at(-1) ?? '';

/** Sorted, since word order differs between languages. */
const figures = (line: string) => all(line.replace(/(?<=\d)[,.\s](?=\d{3}(?!\d))/g, ''), /\d+(?::\d\d)?/g).sort();
const outline = (text: string) => lines(text).map((line) => /^(#+|-) /.exec(line)?.[1] ?? 'paragraph');
const phoneLinks = (text: string) => all(text, /\[[^\]]+\]\(tel:[^)]+\)/g);
const hangul = (text: string) => all(text, /[가-힣]+/g);

/** Lines of a few words may be brand names, which stay as they are in every language. */
const sentences = (text: string) => lines(text).filter((line) => all(line, /\b[a-z]{2,}\b/g).length >= 3);

describe.each(LANGUAGES)('guides in %s', (language) => {
  test('are exactly the twelve, each with an entry in the list', () => {
    expect(readdirSync(join(ROOT, language)).sort()).toEqual(IDS.map((id) => `${id}.md`).sort());
    expect(Object.keys(titles[language])).toEqual(IDS);
  });

  describe.each(IDS)('%s', (id) => {
    test('has a title and a summary', () => {
      expect(titles[language][id]).toEqual({
        title: expect.stringMatching(/\S/),
        summary: expect.stringMatching(/\S/),
      });
    });

    test('renders as sections, lists and phone links, with no markup left showing', () => {
      const html = markdown.render(read(language, id));
      expect(html).toMatch(/^<p>/);
      expect(html).not.toMatch(/[*_#[\]]/);
      expect(all(html, /<(?!\/|(?:h2|p|ul|li|strong|em)>|a href="tel:)[^>]*>/g)).toEqual([]);
    });

    test('dials the number that each phone link shows', () => {
      const text = read(language, id);
      const links = [...text.matchAll(/\[([^\]]+)\]\(tel:([^)]+)\)/g)];
      expect(links.map(([, , dialled]) => dialled)).toEqual(links.map(([, shown]) => shown?.replaceAll('-', '')));
      expect(text.replace(/\[[^\]]+\]\([^)]+\)/g, '')).not.toMatch(/\b(1330|112|119)\b/);
    });

    test('ends with the day and year it was checked, in italics', () => {
      const line = checkedLine(read(language, id));
      expect(line).toMatch(/^_.*\d{4}.*_$/);
      expect(figures(line)).toEqual(expect.arrayContaining(figures(checkedLine(read('en', id)))));
    });
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  describe.each(IDS)('of %s', (id) => {
    test('leaves nothing in English', () => {
      const translated = lines(read(language, id));
      expect(sentences(read('en', id)).filter((line) => translated.includes(line))).toEqual([]);
      expect(titles[language][id].title).not.toBe(titles.en[id].title);
      expect(titles[language][id].summary).not.toBe(titles.en[id].summary);
    });

    test('has the headings, paragraphs and bullets of the English', () => {
      expect(outline(read(language, id))).toEqual(outline(read('en', id)));
    });

    test('has the same figures on each line', () => {
      expect(body(read(language, id)).map(figures)).toEqual(body(read('en', id)).map(figures));
    });

    test('has the same phone links', () => {
      expect(phoneLinks(read(language, id))).toEqual(phoneLinks(read('en', id)));
    });

    test('keeps every Korean word to show', () => {
      const translated = read(language, id);
      expect(hangul(read('en', id)).filter((word) => !translated.includes(word))).toEqual([]);
    });
  });
});
