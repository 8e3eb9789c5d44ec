import { TOURISM_CREDIT, type Photo, type Place } from '@kfan/core';

export function photoOf(name: string): Photo {
  return { url: `https://tong.visitkorea.or.kr/${name}.jpg`, credit: TOURISM_CREDIT, licence: null };
}

/** A made-up restaurant in Gangneung, near the Jumunjin breakwater. */
export function placeOf(contentId: string, more: Partial<Place> = {}): Place {
  return {
    ...{ contentId, contentTypeId: '39', cat3: null, kind: 'restaurant', name: `장소 ${contentId}`, names: {} },
    ...{ address: null, lat: 37.881, lng: 128.83, hours: null, restDays: null, photos: [] },
    ...more,
  };
}

/** The same restaurant as a row of the tourism service's list. */
export function listRowOf(contentId: string, more: object = {}) {
  const { name: title, lat: mapy, lng: mapx } = placeOf(contentId);
  const classes = { cat3: '', lclsSystm2: 'FD01', lclsSystm3: 'FD010100' };
  return { contentid: contentId, contenttypeid: '39', title, mapx, mapy, modifiedtime: '1', ...classes, ...more };
}
