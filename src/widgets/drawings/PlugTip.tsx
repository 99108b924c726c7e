import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { Verdict } from '../../core/records/run';
import { COLOURS } from '../../ui/theme';

const DEPOSITS = {
  lean: { nose: '#FFFFFF', metal: '#D5D5D0', specks: '#55585C' },
  right: { nose: '#B98249', metal: '#8A7560', specks: '#96622F' },
  rich: { nose: '#1B1917', metal: '#2B2825', specks: '#9A9A9A' },
};

const STEEL = '#AAB2BD';
const THREAD = `M26 64h48${'l3 3-3 3'.repeat(6)}H26${'l-3-3 3-3'.repeat(6)}z`;

/** A plug's firing end. It stands on the same grey in both themes, since its colour is what is read. */
export function PlugTip({ verdict, size }: { verdict: Verdict; size: number }) {
  const { nose, metal, specks } = DEPOSITS[verdict];
  const { hairline, ink } = COLOURS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={6} fill={hairline} />
        <G stroke={ink} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M47 23h6v10h-6z" fill={metal} />
          <Path d="M36 58l4-23q1-5 6-5h8q5 0 6 5l4 23z" fill={nose} />
          <Path d="M67 58V28q0-11-11-11H44V9h13q17 0 17 19v30z" fill={metal} />
          <Path d={THREAD} fill={STEEL} />
          <Path d="M26 57h48v8H26z" fill={metal} />
          <Path d={`M24 73${'l50-3m-50 9'.repeat(4)}l50-3`} fill="none" strokeWidth={1} />
          <Path d="M45 38v1M54 42v1M43 49v1M50 47v1M57 51v1" stroke={specks} />
        </G>
      </Svg>
    </View>
  );
}
