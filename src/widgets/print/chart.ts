import { scaleLinear } from 'd3-scale';
import escapeHtml from 'escape-html';
import type { ChartLine } from '../../ui/chart/LineChart';
import { strokeOf } from '../../ui/chart/lines';
import { spread } from '../../ui/chart/spread';
import { COLOURS } from '../../ui/theme';

/** Paper has room for each line's name at its end. `height` is in the units of `CHART_WIDTH`. */
export type Chart = {
  label: string;
  lines: readonly (ChartLine & { name?: string })[];
  zones: readonly { from: number; to: number }[];
  xDomain: readonly [number, number];
  xTicks: readonly { at: number; text: string }[];
  minSpan: number;
  formatY: (value: number) => string;
  height: number;
};

export const CHART_WIDTH = 1000;
const [LEFT, RIGHT, TOP, LETTER] = [50, 840, 26, 16];
const colours = COLOURS.light;

const text = (words: string, x: number, y: number, anchor = 'start', fill = colours.ink) =>
  `<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}" fill="${fill}">${escapeHtml(words)}</text>`;

export function chartHtml({ label, lines, zones, xDomain, xTicks, minSpan, formatY, height }: Chart): string {
  const bottom = height - LETTER - 4;
  const values = lines.flatMap(({ points }) => points.map((point) => point.y));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const half = Math.max(minSpan, (high - low) * 1.2) / 2;
  const ySpan = [(low + high) / 2 - half, (low + high) / 2 + half] as const;
  const x = scaleLinear(xDomain, [LEFT, RIGHT]).clamp(true);
  const y = scaleLinear(ySpan, [bottom, TOP]);
  const ends = spread(
    lines.map(({ points }) => y(points.at(-1)?.y ?? low)),
    LETTER,
    TOP,
    bottom,
  );
  return [
    `<svg viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="${LETTER}" role="img" aria-label="${escapeHtml(label)}">`,
    text(label, 0, TOP / 2),
    ...zones.map(
      ({ from, to }) =>
        `<path d="M${x(from)},${TOP}H${x(to)}V${bottom}H${x(from)}" fill="${colours.ground}"/>`,
    ),
    ...y
      .ticks(Math.round(height / 50))
      .flatMap((tick) => [
        `<path d="M${LEFT},${y(tick)}H${RIGHT}" stroke="${colours.hairline}"/>`,
        text(formatY(tick), LEFT - 6, y(tick), 'end'),
      ]),
    ...xTicks.map((tick) => text(tick.text, x(tick.at), height - LETTER / 2, 'middle')),
    ...lines.flatMap(({ points, pen, name = '' }, at) => {
      const { stroke, strokeWidth, strokeDasharray = 'none' } = strokeOf(pen, colours);
      const corners = points.map((point) => `${x(point.x)},${y(point.y)}`).join(' ');
      return [
        `<polyline points="${corners}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`,
        text(name, RIGHT + 8, ends[at] ?? TOP, 'start', stroke),
      ];
    }),
    '</svg>',
  ].join('\n');
}
