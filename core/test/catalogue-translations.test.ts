import { describe, expect, it } from 'vitest';
import { catalogue } from '../src/catalogue';
import { translations } from '../src/catalogue/translations';
import { LANGUAGES } from '../src/model/common';

const idsOf = (records: { id: string }[]) => records.map((record) => record.id);

describe.each(LANGUAGES)('the catalogue in %s', (language) => {
  it.each(['titles', 'cities', 'startPlaces', 'spots'] as const)('names all its %s', (section) => {
    const unnamed = catalogue[section].filter((record) => !record.names[language]?.trim());
    expect(idsOf(unnamed)).toEqual([]);
  });

  it('has a note for every spot', () => {
    expect(idsOf(catalogue.spots.filter((spot) => !spot.note[language]?.trim()))).toEqual([]);
  });
});

describe('the spot notes', () => {
  it.each(LANGUAGES.filter((language) => language !== 'en'))('are not left in English in %s', (language) => {
    expect(idsOf(catalogue.spots.filter((spot) => spot.note[language] === spot.note.en))).toEqual([]);
  });
});

describe.each(Object.entries(translations))('the %s translation file', (_language, translation) => {
  it.each(['titles', 'cities', 'startPlaces', 'spots'] as const)('holds no unknown id among its %s', (section) => {
    const known = new Set(idsOf(catalogue[section]));
    expect(Object.keys(translation[section]).filter((id) => !known.has(id))).toEqual([]);
  });
});
