import { scaleLinear } from 'd3-scale';
import { Fragment, memo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Line as SvgLine, Path as SvgPath, Rect as SvgRect, Text } from 'react-native-svg';
import { FONTS, useColours } from '../theme';
import { type Pen, strokeOf } from './lines';
import { spread } from './spread';

// Their props are all plain values, so a shape that has not moved is not drawn again.
const [Line, Path, Rect, SvgText] = [memo(SvgLine), memo(SvgPath), memo(SvgRect), memo(Text)];

export type Point = { x: number; y: number };

export type ChartLine = { key: string; points: readonly Point[]; pen: Pen; tag?: string; testID?: string };

type Props = {
  /** The graph in words. */
  label: string;
  lines: readonly ChartLine[];
  /** Single points, each with a letter or a sign in it. */
  marks?: readonly (Point & { key: string; colour: string; tag: string; hollow?: boolean })[];
  /** Shaded stretches of one axis. */
  zones?: readonly { axis: 'x' | 'y'; from: number; to: number; colour?: string }[];
  xDomain: readonly [number, number];
  xTicks: readonly { at: number; text: string }[];
  /** The least that the y axis spans, so that a tiny difference looks tiny. */
  minSpan: number;
  formatY: (value: number) => string;
  height: number;
  /** The x that is being read out. */
  probe?: number | null;
  onProbe?: (x: number) => void;
};

export const CHART_INSET = { left: 36, right: 28, top: 8, bottom: 20 };

/** Letters make room for each other, so a stroke this long ties each to the end of its line. */
const LEADER = 16;

const tenths = (pixels: number) => Math.round(pixels * 10) / 10;

export function LineChart(props: Props) {
  const {
    label,
    lines,
    marks = [],
    zones = [],
    xDomain,
    xTicks,
    minSpan,
    formatY,
    height,
    probe,
    onProbe,
  } = props;
  const colours = useColours();
  const [width, setWidth] = useState(300);
  const [left, right] = [CHART_INSET.left, width - CHART_INSET.right];
  const [top, bottom] = [CHART_INSET.top, height - CHART_INSET.bottom];

  const values = [...lines.flatMap(({ points }) => points), ...marks].map((point) => point.y);
  for (const zone of zones) if (zone.axis === 'y') values.push(zone.from, zone.to);
  const [low, high] = values.length ? [Math.min(...values), Math.max(...values)] : [1, 1];
  const margin = Math.max((minSpan - (high - low)) / 2, (high - low) * 0.1);
  const x = scaleLinear(xDomain, [left, right]).clamp(true);
  const yDomain = [low - margin, high + margin] as const;
  const y = scaleLinear(yDomain, [bottom, top]);
  const path = (points: readonly Point[]) =>
    points.map((point, index) => `${index ? 'L' : 'M'}${tenths(x(point.x))},${tenths(y(point.y))}`).join('');
  const yTicks = y.ticks(Math.round(height / 50));
  const ends = lines.map(({ points }) => y(points.at(-1)?.y ?? low));
  const tagHeights = spread(ends, 13, top + 4, bottom);
  const lettering = { fontFamily: FONTS.bold, fontSize: 12, fill: colours.quiet };
  const touch = (event: GestureResponderEvent) => onProbe?.(x.invert(event.nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="graph"
      style={{ height, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onProbe !== undefined}
      onResponderGrant={(event) => void touch(event)}
      onResponderMove={touch}
    >
      <View style={{ pointerEvents: 'none' }}>
        <Svg width={width} height={height}>
          {zones.map(({ axis, from, to, colour }) => (
            <Rect
              key={`${axis}${from}`}
              fill={colour ?? colours.sunken}
              opacity={colour ? 0.18 : 0.55}
              {...(axis === 'x'
                ? { x: x(from), width: x(to) - x(from), y: top, height: bottom - top }
                : { x: left, width: right - left, y: y(to), height: y(from) - y(to) })}
            />
          ))}
          <Path
            d={yTicks.map((tick) => `M${left},${tenths(y(tick))}H${right}`).join('')}
            fill="none"
            stroke={colours.hairline}
          />
          {yTicks.map((tick) => (
            <SvgText key={tick} x={left - 5} y={y(tick) + 4} textAnchor="end" {...lettering}>
              {formatY(tick)}
            </SvgText>
          ))}
          <Path d={`M${left},${top}V${bottom}H${right}`} fill="none" stroke={colours.outline} />
          {xTicks.map(({ at, text }) => (
            <SvgText key={at} x={x(at)} y={height - 5} textAnchor="middle" {...lettering}>
              {text}
            </SvgText>
          ))}
          {lines.map(({ key, points, pen, tag, testID }, index) => (
            <Fragment key={key}>
              <Path
                d={path(points)}
                fill="none"
                strokeLinejoin="round"
                testID={testID}
                {...strokeOf(pen, colours)}
              />
              {tag && (
                <>
                  <Line
                    x1={right + 2}
                    y1={ends[index]}
                    x2={right + LEADER}
                    y2={tagHeights[index]}
                    stroke={strokeOf(pen, colours).stroke}
                    strokeWidth={1.5}
                    testID="graph-leader"
                  />
                  <SvgText
                    x={right + LEADER + 2}
                    y={(tagHeights[index] ?? 0) + 4}
                    {...lettering}
                    fill={strokeOf(pen, colours).stroke}
                  >
                    {tag}
                  </SvgText>
                </>
              )}
            </Fragment>
          ))}
          {marks.map(({ key, colour, tag, hollow, ...at }) => (
            <Fragment key={key}>
              <Circle
                cx={x(at.x)}
                cy={y(at.y)}
                r={10}
                stroke={colour}
                strokeWidth={2}
                fill={hollow ? colours.panel : colour}
              />
              <SvgText
                x={x(at.x)}
                y={y(at.y) + 6.5}
                textAnchor="middle"
                {...lettering}
                fontSize={19}
                fill={hollow ? colour : colours.panel}
              >
                {tag}
              </SvgText>
            </Fragment>
          ))}
          {probe != null && (
            <Line x1={x(probe)} x2={x(probe)} y1={top} y2={bottom} stroke={colours.ink} strokeWidth={1.5} />
          )}
        </Svg>
      </View>
    </View>
  );
}
