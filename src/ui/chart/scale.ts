type Span = readonly [from: number, to: number];

/** Maps one span onto another in proportion. */
export const linear =
  ([from, to]: Span, [start, end]: Span) =>
  (value: number) =>
    start + (end - start) * (to === from ? 0.5 : (value - from) / (to - from));

/** The same, but what lies beyond a rising span is put at its end. */
export const clamped = (span: Span, onto: Span) => (value: number) =>
  linear(span, onto)(Math.min(span[1], Math.max(span[0], value)));

/** About `count` round values within a rising span, in steps of 1, 2 or 5 times a power of ten. */
export function ticksIn([from, to]: Span, count: number): number[] {
  const wanted = (to - from) / count;
  const power = 10 ** Math.floor(Math.log10(wanted));
  const squared = (wanted / power) ** 2;
  const perUnit = 1 / power / (squared >= 50 ? 10 : squared >= 10 ? 5 : squared >= 2 ? 2 : 1);
  const first = Math.ceil(from * perUnit);
  return Array.from(
    { length: Math.floor(to * perUnit) - first + 1 },
    (_, index) => (first + index) / perUnit,
  );
}
