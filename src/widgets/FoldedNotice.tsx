import { use, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { foldNotice, useNotices } from '../state/actions/notices';
import { OnTop } from '../ui/onTop';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useNarrow, useTextScale } from '../ui/textScale';
import { COMPACT_CONTROL, RADIUS, SPACE } from '../ui/theme';
import { messageText } from './actions/messageText';

/** A longer notice says more than that the tap was taken. */
const SHORT_NOTICE = 55;

/**
 * The last Undo, for a title bar that has room for it. It is always among the recent actions too. On a screen that is
 * `crowded`, a short notice comes here at once.
 */
export function FoldedNotice({ crowded }: { crowded: boolean }) {
  const { t } = useTranslation();
  const notice = useNotices((state) => state.notice);
  const [narrow, scale, onTop] = [useNarrow(), useTextScale(), use(OnTop)];
  const hasRoom = !narrow && scale === 1;
  const text = notice ? messageText(notice.message, t) : '';
  const comesHere = crowded && hasRoom && onTop && text.length <= SHORT_NOTICE;
  useLayoutEffect(() => {
    if (notice && comesHere) foldNotice();
  }, [notice, comesHere]);
  if (!notice?.folded || !notice.undo || !hasRoom) return null;
  return (
    <Tap onPress={notice.undo} testID="undo" style={styles.key}>
      <Text variant="smallStrong">{t('common.undo')}</Text>
      <Text variant="small" tone="quiet" numberOfLines={1} aria-live="polite">
        {text}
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
