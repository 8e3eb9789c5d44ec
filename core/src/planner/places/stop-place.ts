/** Fan spots and fillers in the one shape that a stop has. */
import { bundledPhotos } from '../../catalogue';
import type { FanSpot } from '../../model/catalogue';
import type { Photo } from '../../model/common';
import type { StopPlace } from '../../model/course';
import type { Place } from '../../model/place';
import { mergePhotos } from './place-index';
import { isMuseum } from './visitor-filter';

export function spotStopPlace(spot: FanSpot, storedPhotos: Photo[]): StopPlace {
  const { id, venue, names, lat, lng, address, hours, restDays, note, cautions, stampRadiusM, suggestedStayMin } = spot;
  const photos = mergePhotos(bundledPhotos(spot), storedPhotos);
  return {
    ...{ refType: 'fanspot', refId: id, kind: 'fanspot', names, lat, lng, address, hours, restDays, photos },
    ...{ note, cautions, stampRadiusM },
    ...(venue && { venue }),
    ...(suggestedStayMin && { suggestedStayMin }),
  };
}

const asStops = new WeakMap<Place, StopPlace>();

export function fillerStopPlace(place: Place): StopPlace {
  const known = asStops.get(place);
  if (known) return known;
  const { contentId, kind, lat, lng, address, hours, restDays, photos } = place;
  const names = { ...place.names, ko: place.name };
  const stop: StopPlace = {
    refType: 'place',
    refId: contentId,
    kind,
    names,
    lat,
    lng,
    address,
    hours,
    restDays,
    photos,
  };
  if (isMuseum(place)) stop.venue = 'museum';
  asStops.set(place, stop);
  return stop;
}
