// Whether the fan is at a spot. The position never leaves this module: only a distance does.
import { distanceM, type Point } from '@kfan/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObjectCoords,
} from 'expo-location';
import { within } from './within';

const FIX_TIMEOUT_MS = 15_000;

/** A fix is seldom better than this, so the distance that the fan reads is no finer. */
const SHOWN_STEP_M = 10;

/** Without `maximumAge`, a browser answers with the page's first fix again. Phones ignore it. */
const FRESH_FIX = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

export type Absence = { kind: 'far'; distanceM: number } | { kind: 'denied' | 'off' | 'noFix' | 'vague' };
export type Presence = { kind: 'there'; distanceM: number } | Absence;

function judge({ latitude, longitude, accuracy }: LocationObjectCoords, spot: Point, radiusM: number): Presence {
  const metres = Math.round(distanceM({ lat: latitude, lng: longitude }, spot));
  const errorM = accuracy ?? 0;
  const surelyOutside = metres - errorM > radiusM;
  if (errorM > radiusM && !surelyOutside) return { kind: 'vague' };
  if (metres <= radiusM) return { kind: 'there', distanceM: metres };
  const rounded = Math.round(metres / SHOWN_STEP_M) * SHOWN_STEP_M;
  return { kind: 'far', distanceM: Math.max(rounded, radiusM + SHOWN_STEP_M) };
}

/** Reads one fresh fix, asking for permission the first time. Never rejects. */
export async function checkPresence(spot: Point, radiusM: number): Promise<Presence> {
  try {
    // This comes first because iOS also reports "denied" while location is off for the whole phone.
    if (!(await hasServicesEnabledAsync())) return { kind: 'off' };
    if ((await requestForegroundPermissionsAsync()).status !== 'granted') return { kind: 'denied' };
    const fix = await within(FIX_TIMEOUT_MS, getCurrentPositionAsync(FRESH_FIX));
    return fix ? judge(fix.coords, spot, radiusM) : { kind: 'noFix' };
  } catch {
    return { kind: 'noFix' };
  }
}
