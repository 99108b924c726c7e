import { memo } from 'react';
import { STEPS, type Step } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, IconButton } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns, Inline, Stack } from '../../ui/Layout';
import { blockerText } from '../../widgets/setup/blockerText';
import { carburetorName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { baselineJetIn } from './baselineJet';
import { useWizardForm } from './form';

export type FooterProps = {
  onGo: (step: Step) => void;
  onExit: () => void;
  onSave: () => void;
  onRecommend: () => void;
};

type KeysProps = FooterProps &
  Record<'editing' | 'decided' | 'stuck' | 'blocked', boolean> & {
    previous?: Step;
    next?: Step;
    saveLabel: string;
  };

const Keys = memo(function Keys(props: KeysProps) {
  const { previous, next, saveLabel, editing, decided, stuck, blocked } = props;
  const { onGo, onExit, onSave, onRecommend } = props;
  const { t } = useTranslation();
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
              label={saveLabel}
              disabled={blocked}
              onPress={onSave}
              testID="save-manual"
            />
          )}
          {next ? (
            <Button
              kind="primary"
              label={t('common.next')}
              disabled={stuck}
              onPress={() => onGo(next)}
              testID="next"
            />
          ) : (
            <Button
              kind={decided ? 'secondary' : 'primary'}
              label={t('wizard.recommend')}
              disabled={blocked}
              onPress={onRecommend}
              testID="recommend"
            />
          )}
        </Columns>
      </Stack>
    </Inline>
  );
});

/** A saved setup can be saved again from any step, so that one change takes few taps. */
export function WizardFooter(props: FooterProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useWizardForm();
  const { draft, blockedAt } = form;
  const at = STEPS.indexOf(draft.step);
  const [previous, next] = [STEPS[at - 1], STEPS[at + 1]];
  const editing = draft.setupId !== null;
  const decided = editing || draft.advised !== null || draft.asReference || draft.asKnownGood;
  const stuck = blockedAt !== null && STEPS.indexOf(blockedAt) <= at;
  const blocker = blockedAt && (stuck || editing) && blockerText(form, blockedAt, format, t);
  const saveLabel =
    !next && baselineJetIn(form) === 'untouched'
      ? t('wizard.saveFor', { carburetor: carburetorName(draft.evo, t) })
      : t(editing || draft.advised ? 'common.save' : 'wizard.saveManual');
  return (
    <>
      {blocker && (
        <>
          <Flag centred tone="caution" text={blocker} testID="blocker" />
          {blockedAt !== draft.step && (
            <Button
              compact
              icon="edit"
              label={t(`wizard.step.${blockedAt}`)}
              onPress={() => props.onGo(blockedAt)}
              testID="go-to-blocker"
            />
          )}
        </>
      )}
      <Keys
        {...props}
        previous={previous}
        next={next}
        saveLabel={saveLabel}
        editing={editing}
        decided={decided}
        stuck={stuck}
        blocked={blockedAt !== null}
      />
    </>
  );
}
