export { findAlternatives } from './alternatives';
export {
  MAX_STAY_MIN,
  MIN_STAY_MIN,
  changeStay,
  isLastFanSpot,
  rerollRequestFor,
  swapRequestFor,
  swapStop,
  takeSuggestedStay,
} from './edit';
export { canVisit } from './open-dates';
export { openSpans } from './opening';
export { buildPlaceIndex, type PlaceIndex } from './places/place-index';
export { likelyStops, reachBoxes } from './places/sync-hints';
export { planDay } from './plan-day';
export { rehearse } from './rehearse';
export { dayTotals, retime } from './retime';
export { DEFAULT_START, SWAP_REACH_M } from './rules';
