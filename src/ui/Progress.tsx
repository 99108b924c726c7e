import { View } from 'react-native';
import { themedStyles } from './theme';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: 8, borderRadius: 2, backgroundColor: colours.hairline, overflow: 'hidden' },
  bar: { height: 8, backgroundColor: colours.ink },
}));
