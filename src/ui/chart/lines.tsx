import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../Text';
import { type Colours, useColours } from '../theme';

/** `bold` is the line that others are judged against; a number picks a colour and a dash. */
export type Pen = 'bold' | number;

const DASHES = [undefined, '9 5', '2 5', '12 4 2 4', '5 5', '16 6', '9 4 2 4 2 4'];

export const PEN_COUNT = DASHES.length;

export function strokeOf(pen: Pen, colours: Colours) {
  if (pen === 'bold') return { stroke: colours.ink, strokeWidth: 5 };
  return {
    stroke: colours.series[pen % PEN_COUNT],
    strokeWidth: 2.5,
    strokeDasharray: DASHES[pen % PEN_COUNT],
  };
}

/** A piece of a graph's line with its letter, to show which row it belongs to. */
export const LineSample = memo(function LineSample({ pen, tag }: { pen: Pen; tag?: string }) {
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'center', gap: 4 }}>
      <Svg width={26} height={8}>
        <Line x1={0} x2={26} y1={4} y2={4} {...strokeOf(pen, useColours())} />
      </Svg>
      {tag ? <Text variant="smallStrong">{tag}</Text> : null}
    </View>
  );
});
