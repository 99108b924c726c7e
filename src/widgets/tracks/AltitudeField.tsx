import { useState } from 'react';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Stack } from '../../ui/Layout';
import { QuantityField } from '../QuantityField';
import { useBusy } from '../useBusy';

type Props = { value: number | null; onChange: (altitudeM: number | null) => void; label?: string };

type Outcome = { altitudeM: number } | { failure: 'denied' | 'unavailable' | 'noAltitude' };

async function findAltitude(): Promise<Outcome> {
  const found = await services().location.current();
  if (!found.ok) return { failure: found.reason };
  const { altitudeM } = found.position;
  return altitudeM !== null && inRange('altitudeM', altitudeM)
    ? { altitudeM: Math.round(altitudeM) }
    : { failure: 'noAltitude' };
}

/** A track's altitude, which the phone's position can offer. */
export function AltitudeField({ value, onChange, label }: Props) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome>();
  const [busy, run] = useBusy();
  const locate = () =>
    run(async () => {
      const found = await findAltitude();
      setOutcome(found);
      if ('altitudeM' in found) onChange(found.altitudeM);
    });
  const isOffered = outcome && 'altitudeM' in outcome && outcome.altitudeM === value;
  return (
    <Stack gap="s">
      <QuantityField
        field="altitudeM"
        label={label}
        value={value}
        onChange={onChange}
        start={0}
        hint={isOffered ? t('tracks.fromPosition') : undefined}
      />
      <Button
        compact
        icon="location"
        label={t(busy ? 'tracks.locating' : 'tracks.usePosition')}
        disabled={busy}
        onPress={locate}
        testID="use-position"
      />
      {outcome && 'failure' in outcome && (
        <Flag tone="caution" text={t(`tracks.position.${outcome.failure}`)} testID="position-failed" />
      )}
    </Stack>
  );
}
