import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { changesRun, importFiles } from '../../state/loggers/importFiles';
import type { OpenedFiles } from '../../state/loggers/open';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns } from '../../ui/Layout';
import { Moves } from '../../widgets/answer/Moves';
import { AddKartButton } from '../../widgets/karts/AddKartButton';
import { WasItLean } from '../../widgets/runs/WasItLean';
import { useBusy } from '../../widgets/useBusy';
import { FileCard } from './FileCard';
import { ChooseFiles, LoggerPage } from './LoggerPage';
import { Refused } from './Refused';
import { useImport } from './useImport';

export function Preview({ files, refused }: OpenedFiles) {
  const { t } = useTranslation();
  const needsKart = useStore(({ karts }) => karts.length === 0) && files.length > 0;
  const { batch, plan, isCurrent, answer, settle } = useImport(files);
  const [imports, setImports] = useState(0);
  const [busy, run] = useBusy();
  const plans = plan?.files ?? [];
  const count = plans.filter(changesRun).length;
  const waiting = plans.filter(({ state }) => state === 'waiting').length;
  const { back } = services().navigator;

  const confirm = () =>
    run(async () => {
      if (!(await importFiles(batch, { text: t('loggers.imported', { count }) }))) return;
      if (waiting === 0 && !plan?.raisesDoubt) return back();
      settle();
      setImports(imports + 1);
    });

  function mainAction() {
    if (files.length === 0 || plan === null) return <ChooseFiles kind="primary" />;
    if (needsKart) return <AddKartButton kind="primary" />;
    if (plan && count + waiting === 0) {
      return (
        <Columns>
          <ChooseFiles />
          <Button kind="primary" label={t('common.done')} onPress={back} testID="done" />
        </Columns>
      );
    }
    return (
      <>
        {waiting > 0 && (
          <Flag
            centred
            tone="caution"
            text={t('loggers.waiting', { count: waiting })}
            testID="files-waiting"
          />
        )}
        <Button
          kind="primary"
          icon="check"
          label={t('loggers.confirm', { count: count || waiting || files.length })}
          disabled={busy || !isCurrent || count === 0}
          onPress={confirm}
          testID="confirm"
        />
      </>
    );
  }

  return (
    <LoggerPage footer={mainAction()} scrollKey={String(imports)}>
      <WasItLean about={({ runId }) => plans.some(({ holder }) => holder?.id === runId)} />
      {needsKart && <Banner text={t('run.needsKart')} />}
      {refused.map((file, index) => (
        <Refused key={index} file={file} />
      ))}
      <Moves moves={plan?.moves ?? []} />
      {plans.map((each) => (
        <FileCard key={each.file.contentId} plan={each} answer={answer} />
      ))}
    </LoggerPage>
  );
}
