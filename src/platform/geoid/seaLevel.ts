import heights from './heights.json';

function between(position: number, valueAt: (index: number) => number): number {
  const below = valueAt(Math.floor(position));
  return below + (valueAt(Math.ceil(position)) - below) * (position % 1);
}

/** How far the sea lies above the ellipsoid that satellites measure from. `scripts/make-geoid.ts` writes the table. */
export const seaLevelM = (lat: number, lon: number): number =>
  between((lat + 90) / heights.stepDegrees, (row) =>
    between((lon + 180) / heights.stepDegrees, (column) => heights.rows[row]?.[column] ?? 0),
  );
