import { useTranslation } from '../i18n/useTranslation';
import { saveSettings } from '../state/preferences/preferences';
import { useStore } from '../state/store';
import { Strip } from '../ui/Strip';
import { moveText } from '../widgets/answer/moveText';

/** Names the karts whose answer an update of the app has moved, until the user has seen it. */
export function Upgraded() {
  const { t } = useTranslation();
  const moves = useStore(({ movedByUpgrade }) => movedByUpgrade);
  if (moves.length === 0) return null;
  const onPress = () => saveSettings({ movedByUpgrade: [] });
  return (
    <Strip
      title={t('upgrade.moved')}
      text={moves.map((move) => moveText(move, t)).join('\n')}
      action={{ label: t('upgrade.seen'), onPress, testID: 'moves-seen' }}
      testID="moved-by-upgrade"
    />
  );
}
