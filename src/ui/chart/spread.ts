/** Moves labels as little as it can so that they stand `gap` apart within `from`–`to`, in the same order. */
export function spread(positions: readonly number[], gap: number, from: number, to: number): number[] {
  const labels = positions.map((at, index) => ({ at, index })).sort((a, b) => a.at - b.at);
  let floor = from;
  for (const label of labels) {
    label.at = Math.max(label.at, floor);
    floor = label.at + gap;
  }
  let ceiling = to;
  for (const label of labels.reverse()) {
    label.at = Math.min(label.at, ceiling);
    ceiling = label.at - gap;
  }
  return labels.sort((a, b) => a.index - b.index).map(({ at }) => at);
}
