import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '../../core/ports/device';
import { OBSERVATION_LIMITS } from '../../core/weather/fileLimits';
import { useTranslation } from '../../i18n/useTranslation';
import { type ImportOutcome, importObservations } from '../../state/stations/observations';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { OtherFile, useFilePicker } from '../files/OtherFile';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';

/** `file` is one that was picked somewhere else. */
type Props = { label?: string; file?: PickedFile; onImported?: () => void; testID: string };

/** The button, and what came of the last file. */
export function ImportObservations({ label, file, onImported, testID }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [busy, run] = useBusy();
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const picker = useFilePicker('stations');

  async function take(picked: PickedFile | null) {
    const result = picked && (await importObservations(picked));
    setOutcome(result);
    if (result?.ok) onImported?.();
  }
  const pickFile = () => picker.pick().then(take, () => setOutcome({ ok: false, reason: 'unreadable' }));
  const takeHanded = useEffectEvent((handed: PickedFile) => run(() => take(handed)));
  useEffect(() => {
    if (file) takeHanded(file);
  }, [file]);

  return (
    <Stack gap="s">
      <Button
        compact
        icon="upload"
        label={busy ? t('air.import.busy') : (label ?? t('air.import.action'))}
        onPress={() => run(pickFile)}
        testID={testID}
      />
      <OtherFile {...picker} />
      {outcome?.ok && (
        <Banner
          tone="right"
          text={
            'named' in outcome
              ? t('air.import.named', { named: format.number(outcome.named) })
              : t('air.import.done', {
                  kept: format.number(outcome.kept),
                  dropped: format.number(outcome.dropped),
                })
          }
          testID="observations-imported"
        />
      )}
      {outcome && !outcome.ok && (
        <Banner
          tone="lean"
          title={t('air.import.failed')}
          text={t(`air.import.refused.${outcome.reason}`, {
            megabytes: OBSERVATION_LIMITS.megabytes,
            rows: format.number(OBSERVATION_LIMITS.rows),
          })}
          testID="observations-refused"
        />
      )}
    </Stack>
  );
}
