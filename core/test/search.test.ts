import { describe, expect, it } from 'vitest';
import { catalogue, searchStartPlaces, searchTitles } from '../src';

const ids = (found) => found.map(({ id }) => id);

describe('searchTitles', () => {
  it.each([
    ['bts', 'bts'],
    ['  B.T.S ', 'bts'],
    ['ＢＴＳ', 'bts'],
    ['방탄', 'bts'],
    ['방탄'.normalize('NFD'), 'bts'],
    ['방ㅌ', 'bts'],
    ['ㅂㅌ', 'bts'],
    ['cloy', 'crash-landing-on-you'],
    ['愛の不時着', 'crash-landing-on-you'],
    ['hometown chachacha', 'hometown-cha-cha-cha'],
    ['갯마을차차차', 'hometown-cha-cha-cha'],
    ['gobiln', 'goblin'],
    ['도께비', 'goblin'],
    ['twcie', 'twice'],
    ['black pink', 'blackpink'],
    ['girls’ generation', 'girls-generation'],
    ['parasitos', 'parasite'],
    ['jungkook', 'jung-kook'],
    ['v', 'v'],
    ['iu', 'iu'],
    ['gangneung bts', 'bts-you-never-walk-alone'],
  ])('%j finds %s first', (query, id) => {
    expect(searchTitles(query)[0]?.id).toBe(id);
  });

  it('finds members by their group', () => {
    expect(ids(searchTitles('bts'))).toEqual(expect.arrayContaining(['jimin', 'suga', 'v', 'rm']));
  });

  it('finds every title of a city, in any language', () => {
    const inPohang = ids(catalogue.titles.filter(({ cityId }) => cityId === 'pohang'));
    expect(inPohang).toContain('hometown-cha-cha-cha');
    for (const query of ['Pohang', '포항', '浦項']) expect(ids(searchTitles(query))).toEqual(inPohang);
  });

  it('finds every title by each of its names', () => {
    const missed = catalogue.titles.flatMap((title) =>
      Object.values(title.names).filter((name) => !searchTitles(name).slice(0, 3).includes(title)),
    );
    expect(missed).toEqual([]);
  });

  it('gives all for a blank query, and none for nonsense of any length', () => {
    expect(searchTitles(' ')).toEqual(catalogue.titles);
    for (const query of ['zzzzqq', '(.*', '💜', 'x'.repeat(10_000)]) expect(searchTitles(query)).toEqual([]);
  });
});

describe('searchStartPlaces', () => {
  it('lists the airports, then Seoul, before anything is typed', () => {
    const places = searchStartPlaces('');
    expect(places.findIndex(({ kind }) => kind !== 'airport')).toBe(7);
    expect(places[7].id).toBe('seoul');
  });

  it.each([
    ['icn', 'incheon-airport-t1'],
    ['incheon airport terminal 2', 'incheon-airport-t2'],
    ['ㅂㅅ', 'busan'],
    ['busna', 'busan'],
  ])('%j finds %s first', (query, id) => {
    expect(searchStartPlaces(query)[0]?.id).toBe(id);
  });
});
