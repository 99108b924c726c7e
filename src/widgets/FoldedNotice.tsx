import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { useNotices } from '../state/actions/notices';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useNarrow, useTextScale } from '../ui/textScale';
import { COMPACT_CONTROL, RADIUS, SPACE } from '../ui/theme';
import { messageText } from './actions/messageText';

/** The last Undo, for a title bar that has room for it. It is always among the recent actions too. */
export function FoldedNotice() {
  const { t } = useTranslation();
  const notice = useNotices(({ notice }) => (notice?.folded ? notice : null));
  const narrow = useNarrow();
  const enlarged = useTextScale() > 1;
  if (!notice?.undo || narrow || enlarged) return null;
  return (
    <Tap onPress={notice.undo} testID="undo" style={styles.key}>
      <Text variant="smallStrong">{t('common.undo')}</Text>
      <Text variant="small" tone="quiet" numberOfLines={1}>
        {messageText(notice.message, t)}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: {
    maxWidth: 125,
    minHeight: COMPACT_CONTROL,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS,
  },
});
