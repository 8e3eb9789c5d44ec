import { describe, expect, test } from 'vitest';
import { fetchDistrict, fetchOpening, fetchPhotos } from '../../src/sources/tourism';
import { noRecordings, recordedRows, recording, serving, setUp } from './harness';

describe.skipIf(noRecordings).concurrent('recorded tourism replies of ../shared', () => {
  test('list rows: the new class stands in for a blank category, lodging is no stop, photos are https', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const rows = [...recordedRows('tourism-keyword'), ...recording('tourism-nearby-cafes.rows')];
    standIn.setFault('tourism', serving(rows));
    const listings = await fetchDistrict(gateway, '51150');
    expect(listings.map(({ kind }) => kind)).toEqual(['sight', null, null, 'sight', 'cafe', 'cafe', 'cafe']);
    expect(listings[0]).toMatchObject({
      contentId: '125790',
      cat3: 'HS011200',
      title: '강릉 경포대',
      point: { lat: 37.7955136762197, lng: 128.896483966593 },
      photo: { licence: 'Type1', credit: 'Korea Tourism Organization' },
    });
    expect(listings[3]).toMatchObject({
      cat3: 'A02040800',
      photo: { url: 'https://tong.visitkorea.or.kr/cms/resource/41/3464341_image2_1.jpg', licence: 'Type3' },
    });
    expect(listings[4]?.photo).toBeNull();
  });

  test.for([
    ['sight', '12', '[1월~2월/11월~12월]09:00~17:00', '매주 화요일 ※'],
    ['culture', '14', '매표시간 09:00~17:00', '연중무휴(1월 1일'],
    ['food', '39', '[월요일]- 07:40~16:00', '매주 화요일 / 설·추석 당일'],
  ] as const)('the hours of a %s place are in fields of its own', async ([name, type, hours, restDays], t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('tourism', () => ({ body: recording(`tourism-intro-${name}`) }));
    expect(await fetchOpening(gateway, '1', type)).toEqual({
      hours: expect.stringContaining(hours),
      restDays: expect.stringContaining(restDays),
    });
  });

  test('each photo of a place keeps its own licence', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('tourism', serving(recordedRows('tourism-images')));
    const photos = await fetchPhotos(gateway, '126833');
    expect(photos.map(({ licence }) => licence)).toEqual([...Array(4).fill('Type1'), ...Array(6).fill('Type3')]);
    expect(standIn.calls[0]?.query).not.toHaveProperty('subImageYN');
  });
});

describe.concurrent('the tourism list (made-up rows)', () => {
  test.for([
    ['51150', '51', '150'],
    ['12110', '12', '110'],
    ['36110', '36110', '36110'],
  ] as const)('district %s is asked for by its legal codes', async ([code, lDongRegnCd, lDongSignguCd], t) => {
    const { gateway, standIn } = await setUp(t);
    await fetchDistrict(gateway, code);
    expect(standIn.calls).toMatchObject([{ query: { lDongRegnCd, lDongSignguCd, numOfRows: '1000' } }]);
  });

  test('tells cafes, restaurants and sights from what is no stop', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const cases = [
      [{ contenttypeid: '39', lclsSystm2: 'FD05' }, 'cafe'],
      [{ contenttypeid: '39', lclsSystm2: '', cat3: 'A05020900' }, 'cafe'],
      [{ contenttypeid: '39', lclsSystm2: 'FD01', cat3: 'A05020900' }, 'restaurant'],
      [{ contenttypeid: '39', lclsSystm2: 'FD03', lclsSystm3: 'FD030100' }, 'cafe'],
      [{ contenttypeid: '39', lclsSystm2: 'FD04' }, null],
      [{ contenttypeid: '12', lclsSystm3: 'EX050800' }, null],
      [{ contenttypeid: '38', title: '강릉 중앙시장' }, 'sight'],
      [{ contenttypeid: '38', title: '올리브영 중앙시장점' }, null],
      [{ contenttypeid: '15' }, null],
    ] as const;
    standIn.setFault('tourism', serving(cases.map(([row]) => ({ contentid: '1', ...row }))));
    expect((await fetchDistrict(gateway, '51150')).map(({ kind }) => kind)).toEqual(cases.map(([, kind]) => kind));
  });

  test('coordinates that are missing or outside Korea are dropped', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const points = [
      { mapx: '', mapy: '' },
      { mapx: '117.99', mapy: '19.69' },
      { mapx: '37.7', mapy: '128.9' },
    ];
    standIn.setFault('tourism', serving(points.map((point) => ({ contentid: '1', ...point }))));
    expect((await fetchDistrict(gateway, '51150')).map(({ point }) => point)).toEqual([null, null, null]);
  });
});
