import { orderByDistance } from 'geolib';

type Point = { lat: number; lon: number };

/** Kept beyond those asked for, because geolib rounds to the metre and so sees ties that the scan does not. */
const SPARE = 3;

function unitVector({ lat, lon }: Point): [number, number, number] {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

/**
 * Prepares a search for the nearest places, nearest first. On a sphere those have the largest dot product of
 * unit vectors, which takes no trigonometry per place and has no seam at the poles or the date line.
 */
export function nearestAmong<Place extends Point>(places: readonly Place[]) {
  const entries = places.map((place, index) => {
    const [x, y, z] = unitVector(place);
    return { place, index, x, y, z };
  });

  return (from: Point, count: number): Place[] => {
    const [x, y, z] = unitVector(from);
    const best: { place: Place; index: number; closeness: number }[] = [];
    let floor = -Infinity;
    for (const entry of entries) {
      const closeness = entry.x * x + entry.y * y + entry.z * z;
      if (!(closeness > floor)) continue;
      const rank = best.findIndex((other) => other.closeness < closeness);
      best.splice(rank === -1 ? best.length : rank, 0, { place: entry.place, index: entry.index, closeness });
      if (best.length > count + SPARE) best.pop();
      floor = best[count + SPARE - 1]?.closeness ?? -Infinity;
    }
    const candidates = best.sort((a, b) => a.index - b.index).map(({ place }) => place);
    const ordered = orderByDistance(from, candidates);
    return candidates.sort((a, b) => ordered.indexOf(a) - ordered.indexOf(b)).slice(0, count);
  };
}
