import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blankAirDraft, placeOfReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Reading } from '../../core/records/reading';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { AirForm } from '../../widgets/air/AirForm';
import { Page } from '../../widgets/Page';

type Props = { shown: Reading | undefined; onDone: (weather: Reading | null) => void };

/** Takes today's air for the chart. A page and not a dialog, so that the station sheet can rise over it. */
export function AirPage({ shown, onDone }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => blankAirDraft(placeOfReading(shown, false)));
  const air = resolveAir(draft, timestamp());
  const weather = air.ok && air.weather.kind === 'measured' ? air.weather : null;
  return (
    <Page
      title={t('chart.changeAir')}
      help="weather"
      exit="close"
      onExit={() => onDone(null)}
      footer={
        <Button
          kind="primary"
          label={t(air.ok && !weather ? 'chart.needsReading' : 'chart.useAir')}
          disabled={!weather}
          onPress={() => onDone(weather)}
          testID="confirm"
        />
      }
    >
      <AirForm autoFocus draft={draft} onChange={setDraft} />
    </Page>
  );
}
