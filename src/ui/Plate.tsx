import { View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

type Props = {
  value: string;
  /** A word above the number, such as "Fit". */
  caption?: string;
  size?: 'small' | 'large';
  /** Yellow asks for attention; plain only states. */
  plain?: boolean;
  /** Goes on the number alone. */
  testID?: string;
};

/** A number shown as on a kart's number plate. */
export function Plate({ value, caption, size = 'large', plain, testID }: Props) {
  const styles = useStyles();
  const tone = plain ? 'ink' : 'onAccent';
  return (
    <View style={[styles.plate, styles[size], plain && styles.plain]}>
      {caption ? (
        <Text variant="label" tone={tone} centred maxScale={1.3} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      <Text
        variant={size === 'large' ? 'plate' : 'bigFigure'}
        tone={tone}
        testID={testID}
        style={size === 'large' && styles.tight}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
    borderColor: colours.onAccent,
  },
  large: {
    minWidth: 132,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: 2 * RADIUS,
    borderWidth: 3,
  },
  small: {
    minWidth: 68,
    paddingHorizontal: SPACE.xs,
    paddingBottom: 2,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  plain: { backgroundColor: colours.panel, borderColor: colours.ink },
  caption: { paddingTop: SPACE.xs },
  tight: { marginTop: -10, marginBottom: -4 },
}));
