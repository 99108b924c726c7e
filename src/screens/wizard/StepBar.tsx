import { memo } from 'react';
import { View } from 'react-native';
import { STEPS, type Step } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { COMPACT_CONTROL, SPACE, themedStyles, useWide } from '../../ui/theme';

const STEP_ICONS: Record<Step, IconName> = {
  engine: 'recommend',
  carburetor: 'parts',
  weather: 'air',
  track: 'track',
  review: 'check',
};

type Props = { step: Step; blockedAt: Step | null; onGo: (step: Step) => void };

/** Shows the way through, and jumps to any step that the ones before it allow. */
export const StepBar = memo(function StepBar({ step: current, blockedAt, onGo }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const reach = Math.max(blockedAt ? STEPS.indexOf(blockedAt) : STEPS.length, STEPS.indexOf(current));
  return (
    <View role="tablist" style={styles.bar}>
      {STEPS.map((step, index) => (
        <Tap
          key={step}
          role="tab"
          aria-label={t(`wizard.step.${step}`)}
          aria-selected={step === current}
          disabled={index > reach}
          onPress={() => onGo(step)}
          testID={`step-${step}`}
          style={[
            styles.step,
            index <= STEPS.indexOf(current) && styles.reached,
            step === current && styles.current,
            index > reach && styles.ahead,
          ]}
        >
          <Icon name={STEP_ICONS[step]} tone={step === current ? 'ground' : 'ink'} size={20} />
          {wide && (
            <Text variant="smallStrong" tone={step === current ? 'ground' : 'ink'} maxScale={1.3}>
              {t(`wizard.step.${step}`)}
            </Text>
          )}
        </Tap>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.m },
  step: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.s,
    height: COMPACT_CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
    borderColor: colours.hairline,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  reached: { borderColor: colours.ink },
  current: { backgroundColor: colours.ink },
  ahead: { opacity: 0.4 },
}));
