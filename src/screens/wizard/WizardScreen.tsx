import { useEffect, useState } from 'react';
import type { Setup } from '../../core/records/setup';
import type { RouteParams } from '../../core/routes';
import { draftOfSetup, type SetupDraft, SetupDraftSchema } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { discardDraft, loadDraft, surelyNoDraft } from '../../state/setups/draft';
import { newSetupDraft } from '../../state/setups/newSetup';
import { loadSetup, setupAtHand } from '../../state/setups/queries';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Page } from '../../widgets/Page';
import { MissingSetup } from '../../widgets/setup/MissingSetup';
import { setupName } from '../../widgets/setup/setupName';
import { Wizard } from './Wizard';

type Start = { draft: SetupDraft; saved: Setup | null };

/** `fresh` is what was asked for, and null if that setup is gone. `unfinished` was left from last time. */
type Opening = { fresh: Start | null; unfinished: Start | null };

const editOf = (saved: Setup): Start => ({ saved, draft: draftOfSetup(saved) });

async function freshStart({ setupId, kartId }: RouteParams['wizard']): Promise<Start | null> {
  if (!setupId) return { draft: await newSetupDraft(kartId), saved: null };
  const saved = await loadSetup(setupId);
  return saved && editOf(saved);
}

async function unfinishedStart(): Promise<Start | null> {
  const draft = await loadDraft(SetupDraftSchema);
  const saved = draft?.setupId ? await loadSetup(draft.setupId) : null;
  // Edits to a setup that has since been deleted can still be saved, as a new one.
  return draft && { saved, draft: { ...draft, setupId: saved?.id ?? null } };
}

/** Null where the database has to be asked. */
function openingAtHand(setupId?: string): Opening | null {
  const saved = setupId && surelyNoDraft() && setupAtHand(setupId);
  return saved ? { fresh: editOf(saved), unfinished: null } : null;
}

/** Decides where the wizard starts. There is one draft, so another is never begun without asking. */
export function WizardScreen({ setupId, kartId }: RouteParams['wizard']) {
  const { t } = useTranslation();
  const [opening, setOpening] = useState(() => openingAtHand(setupId));
  const [resuming, setResuming] = useState(false);

  useEffect(() => {
    if (opening) return;
    Promise.all([freshStart({ setupId, kartId }), unfinishedStart()]).then(
      ([fresh, unfinished]) => setOpening({ fresh, unfinished }),
      () => setOpening({ fresh: null, unfinished: null }),
    );
  }, [opening, setupId, kartId]);

  if (!opening) return <MissingSetup loading />;
  const { fresh, unfinished } = opening;
  if (!fresh) return <MissingSetup loading={false} />;
  if (!unfinished) return <Wizard key="fresh" {...fresh} />;

  const startOver = async () => (await discardDraft()) && setOpening({ fresh, unfinished: null });
  const sameWork =
    unfinished.draft.setupId === fresh.draft.setupId && (!kartId || unfinished.draft.kartId === kartId);
  if (sameWork || resuming) return <Wizard key="unfinished" {...unfinished} onStartOver={startOver} />;
  return (
    <Page title={t('setup.title')} exit="close">
      <Message
        icon="edit"
        title={t('wizard.unfinished')}
        text={t('wizard.unfinishedDetail', { name: setupName(unfinished.draft, t) })}
      >
        <Button
          kind="primary"
          label={t('wizard.resume')}
          onPress={() => setResuming(true)}
          testID="resume-draft"
        />
        <Button kind="danger" label={t('wizard.discard')} onPress={startOver} testID="discard-draft" />
      </Message>
    </Page>
  );
}
