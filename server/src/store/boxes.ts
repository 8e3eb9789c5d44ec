import type { reachBoxes } from '@kfan/core';

export type Box = ReturnType<typeof reachBoxes>[number];

/** The same ground as strips that share only edges. In Seoul, dozens of boxes would each find the same place. */
export function withoutOverlap(boxes: Box[]): Box[] {
  const edges = [...new Set(boxes.flatMap(({ minLat, maxLat }) => [minLat, maxLat]))].sort((a, b) => a - b);
  const westFirst = boxes.toSorted((a, b) => a.minLng - b.minLng);
  return edges.slice(1).flatMap((maxLat, at) => {
    const minLat = edges[at]!;
    const strips: Box[] = [];
    for (const { minLng, maxLng } of westFirst.filter((box) => box.minLat <= minLat && box.maxLat >= maxLat)) {
      const last = strips.at(-1);
      if (last && minLng <= last.maxLng) last.maxLng = Math.max(last.maxLng, maxLng);
      else strips.push({ minLat, maxLat, minLng, maxLng });
    }
    return strips;
  });
}
