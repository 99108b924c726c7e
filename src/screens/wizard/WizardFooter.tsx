import { useTranslation } from 'react-i18next';
import { STEPS, type Step } from '../../core/setupDraft';
import { Button, IconButton } from '../../ui/Button';
import { Columns, Inline, Stack } from '../../ui/Layout';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

type Props = {
  form: DraftForm;
  busy: boolean;
  onGo: (step: Step) => void;
  onExit: () => void;
  onSave: () => void;
  onRecommend: () => void;
};

/** A saved setup can be saved again from any step, so that one change takes few taps. */
export function WizardFooter({
  form: { draft, complete, blockedAt },
  busy,
  onGo,
  onExit,
  onSave,
  onRecommend,
}: Props) {
  const { t } = useTranslation();
  const at = STEPS.indexOf(draft.step);
  const [previous, next] = [STEPS[at - 1], STEPS[at + 1]];
  const editing = draft.setupId !== null;
  const decided = editing || draft.origin !== null || draft.asReference || draft.asKnownGood;
  return (
    <Inline gap="xs">
      <IconButton
        icon="back"
        label={t('common.back')}
        onPress={previous ? () => onGo(previous) : onExit}
        testID="back"
      />
      <Stack grow>
        <Columns minWidth={100}>
          {(editing || !next) && (
            <Button
              kind={decided && !next ? 'primary' : 'secondary'}
              label={t(editing || draft.origin ? 'common.save' : 'wizard.saveManual')}
              disabled={busy || blockedAt !== null}
              onPress={onSave}
              testID="save-manual"
            />
          )}
          {next ? (
            <Button
              kind="primary"
              label={t('common.next')}
              disabled={!complete[draft.step]}
              onPress={() => onGo(next)}
              testID="next"
            />
          ) : (
            <Button
              kind={decided ? 'secondary' : 'primary'}
              label={t('wizard.recommend')}
              disabled={blockedAt !== null}
              onPress={onRecommend}
              testID="recommend"
            />
          )}
        </Columns>
      </Stack>
    </Inline>
  );
}
