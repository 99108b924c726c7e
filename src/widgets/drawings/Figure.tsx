import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { FONTS, RADIUS, themedStyles, useColours } from '../../ui/theme';

const WIDTH = 360;

/** A picture 360 units wide, outlined in ink. Its words stand in a legend, where they wrap and scale. */
export function Figure({ label, height, children }: { label: string; height: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <View style={[styles.picture, { aspectRatio: WIDTH / height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          <G
            fill="none"
            stroke={useColours().ink}
            strokeWidth={1.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          >
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}

type Point = readonly [x: number, y: number];

type MarkingProps = { at: Point; size: number; fill?: string; children: string };

/** A figure or a single word, centred on a point. */
export function Marking({ at: [x, y], size, fill, children }: MarkingProps) {
  const { ink } = useColours();
  return (
    <Text
      x={x}
      y={y + 0.35 * size}
      fontFamily={FONTS.bold}
      fontSize={size}
      textAnchor="middle"
      fill={fill ?? ink}
      stroke="none"
    >
      {children}
    </Text>
  );
}

export type Leader = { at: Point; to?: Point };

/** A number of the legend, with a line to what it names. */
export function CallOut({ number, at, to, picked }: Leader & { number: number; picked?: boolean }) {
  const { ink, panel, accent, onAccent } = useColours();
  const [x, y] = at;
  return (
    <>
      {to && <Line x1={x} y1={y} x2={to[0]} y2={to[1]} stroke={panel} strokeWidth={3.5} />}
      {to && <Line x1={x} y1={y} x2={to[0]} y2={to[1]} strokeWidth={1.2} />}
      {to && <Circle cx={to[0]} cy={to[1]} r={1.3} fill={ink} />}
      <Circle cx={x} cy={y} r={12} fill={picked ? accent : ink} />
      <Marking at={at} size={16} fill={picked ? onAccent : panel}>
        {String(number)}
      </Marking>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: {
    alignItems: 'center',
    backgroundColor: colours.panel,
    borderColor: colours.hairline,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  picture: { width: '100%', maxWidth: 420 },
}));
