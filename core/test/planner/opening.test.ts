import { describe, expect, it } from 'vitest';
import { beginAt, clip, openSpans, visitWindows } from '../../src/planner/opening';
import { ALWAYS, MONDAY, SEOLLAL, TUESDAY, open } from './support/world';

const UNKNOWN = { hours: null, restDays: null };

describe('openSpans', () => {
  it.each([
    ['fanspot', 9, 18],
    ['sight', 9, 18],
    ['restaurant', 11, 21],
    ['cafe', 10, 20],
  ] as const)('assumes hours for a %s that has none, and does not confirm them', (kind, from, to) => {
    expect(openSpans({ kind, ...UNKNOWN }, TUESDAY)).toEqual({
      spans: [{ from: from * 60, to: to * 60 }],
      confirmed: false,
    });
  });

  it('keeps a known rest day where the hours are unknown', () => {
    expect(openSpans({ kind: 'cafe', hours: null, restDays: '매주 화요일' }, TUESDAY).spans).toEqual([]);
  });

  it('takes a museum to be shut on Mondays only if its rest days are unknown', () => {
    const museum = { kind: 'sight', venue: 'museum', hours: '10:00~17:00', restDays: null } as const;
    expect(openSpans(museum, MONDAY)).toEqual({ spans: [], confirmed: false });
    expect(openSpans(museum, TUESDAY)).toEqual({ spans: [{ from: 600, to: 1020 }], confirmed: true });
    expect(openSpans({ ...museum, restDays: '연중무휴' }, MONDAY).spans).toHaveLength(1);
  });

  it.each(['입실 14:00 - 퇴실 11:00', '[숙박] 15:00~익일 11:00', '15:00~익일 11:00', '입실 12:00 / 퇴실 12:00'])(
    "takes a guest's hours for unknown: %s",
    (hours) => {
      for (const kind of ['sight', 'fanspot'] as const) {
        const door = { kind, hours, restDays: '매주 월요일' };
        expect(openSpans(door, TUESDAY)).toEqual({ spans: [{ from: 540, to: 1080 }], confirmed: false });
        expect(openSpans(door, MONDAY).spans).toEqual([]);
      }
    },
  );

  it('keeps the day hours of a place that also has beds', () => {
    expect(openSpans({ kind: 'sight', ...open('[숙박] 15:00~익일 11:00 [일일개장] 10:00~17:00') }, TUESDAY)).toEqual({
      spans: [{ from: 600, to: 1020 }],
      confirmed: true,
    });
  });

  it('believes a restaurant that is open from evening to morning, unless those are the hours of its rooms', () => {
    const on = (hours) => openSpans({ kind: 'restaurant', ...open(hours) }, TUESDAY);
    expect(on('17:00~익일 10:00')).toEqual({ spans: [{ from: 1020, to: 2040 }], confirmed: true });
    expect(on('체크인 17:00 / 체크아웃 10:00')).toEqual({ spans: [{ from: 660, to: 1260 }], confirmed: false });
  });

  it('confirms no hours at Seollal', () => {
    expect(openSpans({ kind: 'sight', ...open('09:00~18:00') }, SEOLLAL).confirmed).toBe(false);
  });

  it('shows an always-open sight as open all day', () => {
    expect(openSpans({ kind: 'sight', ...ALWAYS }, TUESDAY)).toEqual({
      spans: [{ from: 0, to: 1440 }],
      confirmed: true,
    });
  });
});

describe('visitWindows', () => {
  it('keeps an always-open sight to daylight, but not a fan spot', () => {
    expect(visitWindows({ kind: 'sight', ...ALWAYS }, TUESDAY, 60)).toEqual([{ from: 420, to: 1080 }]);
    expect(visitWindows({ kind: 'fanspot', ...ALWAYS }, TUESDAY, 30)).toEqual([{ from: 0, to: 1410 }]);
  });

  it('ends a stay before a break and begins it by last entry', () => {
    const door = { kind: 'restaurant', ...open('11:00~21:00 (준비시간 15:00~17:00) (마지막 주문 19:30)') } as const;
    expect(visitWindows(door, TUESDAY, 60)).toEqual([
      { from: 660, to: 840 },
      { from: 1020, to: 1170 },
    ]);
  });

  it('has none where the stay is longer than the opening', () => {
    expect(visitWindows({ kind: 'sight', ...open('10:00~10:50') }, TUESDAY, 60)).toEqual([]);
  });
});

const windows = [
  { from: 600, to: 700 },
  { from: 800, to: 900 },
];

it.each([
  [569, null],
  [570, 600],
  [700, 700],
  [701, null],
  [770, 800],
  [901, null],
])('a fan who gets there at minute %i begins at %s', (reach, begin) => {
  expect(beginAt(windows, reach)).toBe(begin);
});

it('clips windows to a limit', () => {
  expect(clip(windows, { from: 650, to: 790 })).toEqual([{ from: 650, to: 700 }]);
});
