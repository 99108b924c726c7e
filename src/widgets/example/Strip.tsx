import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { leaveExample } from '../../state/example/example';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { COLUMN_WIDTH, SPACE, themedStyles } from '../../ui/theme';
import { useBusy } from '../useBusy';

export default function Strip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [busy, run] = useBusy();
  return (
    <View role="region" aria-label={t('example.banner')} style={styles.strip} testID="example">
      <View style={styles.line}>
        <Text variant="smallStrong" maxScale={1.3} style={styles.words}>
          {t('example.banner')}
        </Text>
        <Button
          compact
          label={t('example.leave')}
          disabled={busy}
          onPress={() => run(leaveExample)}
          testID="remove-example"
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { backgroundColor: colours.cautionWash, borderTopWidth: 1, borderColor: colours.hairline },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
}));
