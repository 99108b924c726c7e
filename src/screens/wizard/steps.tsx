import { useTranslation } from 'react-i18next';
import { averageSpeedKmh } from '../../core/lap';
import { Text } from '../../ui/Text';
import { AirForm } from '../../widgets/air/AirForm';
import { QuantityField } from '../../widgets/QuantityField';
import { TrackNameField } from '../../widgets/setup/TrackNameField';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { EngineFields } from '../../widgets/tune/EngineFields';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { JettingFields } from '../../widgets/tune/JettingFields';
import { engineName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

type Props = { form: DraftForm };

export function EngineStep({ form: { draft, update, setEngine } }: Props) {
  return (
    <>
      <EngineFields engine={draft} onChange={setEngine} />
      <FuelFields fuel={draft} onChange={update} />
    </>
  );
}

export function CarburetorStep({ form: { draft, update } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" tone="quiet">
        {t('wizard.carburetorOf', { engine: engineName(draft, t) })}
      </Text>
      <JettingFields setup={draft} onChange={update} />
    </>
  );
}

export function WeatherStep({ form: { draft, track, update, setTrack } }: Props) {
  return (
    <AirForm
      draft={draft.air}
      onChange={(air) => update({ air })}
      trackId={track?.id ?? null}
      onTrack={setTrack}
    />
  );
}

export function TrackStep({ form }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, complete, update } = form;
  const { lengthM, lapTimeS, maxSpeedKmh } = draft;
  const average =
    complete.track && lengthM && lapTimeS
      ? format.quantity('maxSpeedKmh', averageSpeedKmh(lengthM, lapTimeS))
      : null;
  return (
    <>
      <Text tone="quiet">{t('wizard.trackOptional')}</Text>
      <TrackNameField form={form} />
      <QuantityField
        field="lengthM"
        value={lengthM}
        onChange={(value) => update({ lengthM: value })}
        error={lengthM !== null && !draft.trackName.trim() ? t('wizard.lengthNeedsName') : undefined}
      />
      <QuantityField
        field="lapTimeS"
        value={lapTimeS}
        onChange={(value) => update({ lapTimeS: value })}
        hint={average ? t('wizard.average', { speed: average }) : t('wizard.lapHint')}
      />
      <QuantityField
        field="maxSpeedKmh"
        value={maxSpeedKmh}
        onChange={(value) => update({ maxSpeedKmh: value })}
      />
    </>
  );
}
