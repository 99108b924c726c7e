import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** The margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** One rectangle for each run of dark modules, which leaves no hairlines between neighbours. */
function outline(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map(
        ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
      ),
    )
    .join('');
}

/** The most bytes that a QR code holds. */
export const QR_CAPACITY = 2953;

/** Black on white in both themes, since many cameras cannot read it inverted. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const code = encode(text, { border: QUIET_ZONE });
    return { size: code.size, path: outline(code.data) };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame} testID="qr-code">
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 380, aspectRatio: 1 },
});
