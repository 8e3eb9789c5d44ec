import { SIDELINE } from './part-names';
import { isOvernightStay } from './ranges';
import type { Block, Schedule } from './schedule';
import { LISTED, LODGING, STAY } from './statements';

const isLodging = (facility: string): boolean => facility === STAY || facility.includes(LODGING);

/** The place itself comes first, then its named parts, then its sidelines, and last a night's stay. */
function rankOf({ facility }: Block): number {
  if (isLodging(facility)) return 3;
  const [firstListed = ''] = facility.split(LISTED);
  return SIDELINE.test(firstListed) ? 2 : Number(facility !== '');
}

/** The main facility is the first of the highest rank. */
export function byFacility(blocks: Block[]): Pick<Schedule, 'main' | 'others'> {
  const top = Math.min(...blocks.map(rankOf));
  const name = blocks.find((block) => rankOf(block) === top)?.facility ?? '';
  return {
    main: blocks.filter((block) => block.facility === name),
    others: blocks.filter((block) => block.facility !== name && !isLodging(block.facility)),
  };
}

export function nightStayOf(main: Block[], namesStay: boolean): Schedule['nightStay'] {
  const name = main[0]?.facility;
  if (name === undefined) return null;
  if (name === STAY ? namesStay : isLodging(name)) return 'named';
  return main.every(({ ranges }) => ranges.every(isOvernightStay)) ? 'bare' : null;
}
