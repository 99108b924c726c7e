import { View } from 'react-native';
import { Button } from './Button';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { COLUMN_WIDTH, SPACE, themedStyles } from './theme';

type Props = {
  title: string;
  text?: string;
  action: { label: string; onPress: () => void; disabled?: boolean; testID: string };
  testID: string;
};

/** A caution that stays in view above the tab bar, with the one thing to do about it. */
export function Strip({ title, text, action, testID }: Props) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.strip} testID={testID}>
      <View style={styles.column}>
        <View style={styles.line}>
          <Text variant="smallStrong" maxScale={1.3} style={styles.title}>
            {title}
          </Text>
          <View>
            <Button compact {...action} />
          </View>
        </View>
        {text ? (
          <Scroller style={styles.text} contentStyle={null}>
            <Text variant="small">{text}</Text>
          </Scroller>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { backgroundColor: colours.cautionWash, borderTopWidth: 1, borderColor: colours.hairline },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1 },
  text: { maxHeight: 130 },
}));
