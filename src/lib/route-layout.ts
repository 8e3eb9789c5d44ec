// Where the drawn map puts a course's pins, and its scale bar.
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@kfan/core';

export type Margin = { top: number; right: number; bottom: number; left: number };
export type Frame = { width: number; height: number; margin: Margin };
export type Pixel = { x: number; y: number };

/** A lone stop, or stops in one block, are drawn as if the route were this wide. */
const SMALLEST_SPAN_M = 300;
const SPREAD_ROUNDS = 40;

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Pushes apart pins that would cover each other, keeping them in the frame. */
function spread(places: Pixel[], gap: number, { width, height, margin }: Frame): Pixel[] {
  // The nudge gives pins on one point a direction to part in.
  const pins = places.map(({ x, y }, index) => ({ x: x + Math.cos(index) / 100, y: y + Math.sin(index) / 100 }));
  for (let round = 0; round < SPREAD_ROUNDS; round++) {
    for (const a of pins) {
      for (const b of pins) {
        const apart = Math.hypot(a.x - b.x, a.y - b.y);
        if (apart === 0 || apart >= gap) continue;
        const push = (gap - apart) / apart / 2;
        a.x = clamp(a.x + (a.x - b.x) * push, margin.left, width - margin.right);
        a.y = clamp(a.y + (a.y - b.y) * push, margin.top, height - margin.bottom);
      }
    }
  }
  return pins;
}

/** Fits the points in the frame, north up and to one scale. `places` are true; `pins` keep `gap` pixels apart. */
export function layOutRoute(
  points: Point[],
  frame: Frame,
  gap: number,
): { places: Pixel[]; pins: Pixel[]; metresPerPixel: number } {
  const { width, height, margin } = frame;
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const squeeze = Math.cos((points[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const ground = points.map(({ lat, lng }) => ({ x: lng * metresPerDegree * squeeze, y: -lat * metresPerDegree }));

  function axis(
    key: keyof Pixel,
    from: number,
    to: number,
  ): { scale: number; place: (value: number, scale: number) => number } {
    const values = ground.map((point) => point[key]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return {
      scale: Math.max(high - low, SMALLEST_SPAN_M) / Math.max(1, to - from),
      place: (value, scale) => (from + to) / 2 + (value - (low + high) / 2) / scale,
    };
  }

  const across = axis('x', margin.left, width - margin.right);
  const down = axis('y', margin.top, height - margin.bottom);
  const metresPerPixel = Math.max(across.scale, down.scale);
  const places = ground.map(({ x, y }) => ({ x: across.place(x, metresPerPixel), y: down.place(y, metresPerPixel) }));
  return { places, pins: spread(places, gap, frame), metresPerPixel };
}

const ROUND_LENGTHS_M = {
  km: [20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000],
  // 100, 200, 500 and 1,000 feet, then half a mile to 5 miles.
  mi: [30.48, 60.96, 152.4, 304.8, 804.672, 1609.344, 3218.688, 8046.72],
};

/** The longest round length that fits in `maxPixels`. */
export function scaleBarMetres(metresPerPixel: number, maxPixels: number, units: 'km' | 'mi'): number {
  return ROUND_LENGTHS_M[units].reduce((best, metres) => (metres <= maxPixels * metresPerPixel ? metres : best));
}
