import { memo } from 'react';
import { View } from 'react-native';
import { VERDICTS, type Verdict } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { memoControl } from '../../ui/memoControl';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { COMPACT_CONTROL, RADIUS, SPACE, themedStyles } from '../../ui/theme';
import { carburetorName } from '../../widgets/tune/names';
import type { Gist } from './gist';

export type RowAction = 'open' | 'fitted' | 'notSure' | Verdict;
export type OnRowAction = (id: string, action: RowAction) => void;

type KeyProps = {
  kind: Exclude<RowAction, 'open'>;
  label: string;
  offered: boolean;
  chosen?: boolean;
  onPress: () => void;
  testID: string;
};

/** Narrower than a button, so that four stand beside a plate. */
const Key = memoControl(function Key({ kind, label, offered, chosen, onPress, testID }: KeyProps) {
  const styles = useStyles();
  return (
    <Tap
      onPress={onPress}
      {...(offered ? { testID } : { disabled: true, 'aria-hidden': true })}
      aria-current={chosen || undefined}
      style={[styles.key, styles[kind], chosen && styles.chosen, !offered && styles.gap]}
    >
      <Text variant="smallStrong" tone={kind === 'fitted' || kind === 'notSure' ? 'ink' : kind} centred>
        {label}
      </Text>
    </Tap>
  );
});

type Props = Pick<Gist, 'id' | 'canFit' | 'canJudge' | 'evo' | 'verdict'> & {
  roomy: boolean;
  onAction: OnRowAction;
};

/** A key that is not offered leaves its gap, so that no verdict moves to where Fitted was. */
export const RowKeys = memo(function RowKeys({
  id,
  canFit,
  canJudge,
  evo,
  verdict: given,
  roomy,
  onAction,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {roomy && canJudge && !canFit ? (
        <Key
          kind="notSure"
          label={t('notSure.title')}
          offered
          onPress={() => onAction(id, 'notSure')}
          testID="row-not-sure"
        />
      ) : (
        <Key
          kind="fitted"
          label={
            evo === null ? t('today.fitted') : t('today.fittedIn', { carburetor: carburetorName(evo, t) })
          }
          offered={canFit}
          onPress={() => onAction(id, 'fitted')}
          testID="fitted"
        />
      )}
      {evo === null &&
        VERDICTS.map((verdict) => (
          <Key
            key={verdict}
            kind={verdict}
            label={t(`terms.verdict.${verdict}`)}
            offered={canJudge}
            chosen={verdict === given}
            onPress={() => onAction(id, verdict)}
            testID={`verdict-${verdict}`}
          />
        ))}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  key: {
    minHeight: COMPACT_CONTROL,
    minWidth: COMPACT_CONTROL,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  fitted: { backgroundColor: colours.panel, borderColor: colours.ink },
  lean: { backgroundColor: colours.leanWash, borderColor: colours.leanWash },
  right: { backgroundColor: colours.rightWash, borderColor: colours.rightWash },
  rich: { backgroundColor: colours.richWash, borderColor: colours.richWash },
  notSure: { borderColor: 'transparent' },
  chosen: { borderColor: colours.ink },
  gap: { opacity: 0 },
}));
