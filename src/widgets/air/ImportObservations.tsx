import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OBSERVATION_LIMITS } from '../../core/weather/fileLimits';
import { type ImportOutcome, importObservations } from '../../state/stations/observations';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';

type Props = { label?: string; onImported: () => void; testID: string };

/** The button, and what came of the last file. */
export function ImportObservations({ label, onImported, testID }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [busy, run] = useBusy();
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  async function pickFile() {
    const result = await importObservations();
    setOutcome(result);
    if (result?.ok) onImported();
  }

  return (
    <Stack gap="s">
      <Button
        compact
        icon="upload"
        label={busy ? t('air.import.busy') : (label ?? t('air.import.action'))}
        onPress={() => run(pickFile)}
        testID={testID}
      />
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
