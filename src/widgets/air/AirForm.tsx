import { useTranslation } from 'react-i18next';
import { localFromSeaLevel, STANDARD_PRESSURE_HPA } from '../../core/air/pressure';
import {
  type AirDraft,
  type AirField,
  airDraftFrom,
  atPlace,
  hasNoReading,
  pressureKindOf,
  withValue,
} from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Track } from '../../core/records/track';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { QuantityField } from '../QuantityField';
import { AirSources } from './AirSources';
import { AirValues } from './AirValues';
import { EarlierAir } from './EarlierAir';
import { PressureKindField } from './PressureKindField';
import { TrackButton } from './TrackButton';

type Props = {
  draft: AirDraft;
  onChange: (draft: AirDraft) => void;
  trackId?: string | null;
  /** Offers the known tracks. It is called after `onChange` has been given the track's altitude. */
  onTrack?: (track: Track) => void;
  /** Shows each blank field as an error, once the user has tried to go on. */
  showMissing?: boolean;
  /** Starts in the temperature field, which saves a tap where typing the air is all there is to do. */
  autoFocus?: boolean;
};

/** Where a stepper starts in a blank field. */
const STARTS = {
  temperatureC: 20,
  humidityPct: 50,
  dewPointC: 10,
  altitudeM: 0,
  relativeAirDensityPct: 100,
  densityAltitudeM: 0,
};

function pressureStart(draft: AirDraft): number {
  const altitudeM = pressureKindOf(draft) === 'local' ? draft.values.altitudeM : 0;
  return Math.round(localFromSeaLevel(STANDARD_PRESSURE_HPA, altitudeM || 0));
}

/** Today's air, from wherever the tuner has it. `resolveAir` turns its draft into a `Weather`. */
export function AirForm({ draft, onChange, trackId, onTrack, showMissing, autoFocus }: Props) {
  const { t } = useTranslation();
  const track = useStore((state) => state.tracks.find(({ id }) => id === trackId));
  const resolved = resolveAir(draft, timestamp());
  const problems = resolved.ok ? [] : resolved.problems;

  function errorOf(field: AirField): string | undefined {
    if (field === 'dewPointC') {
      return problems.some(({ code }) => code === 'dewPointAboveTemperature')
        ? t('air.dewPointAbove')
        : undefined;
    }
    if (field === 'relativeAirDensityPct' || field === 'densityAltitudeM') return undefined;
    const { filled, values } = draft;
    const lacking = filled?.provenance.source === 'metar' && filled.values[field] === null;
    return lacking && values[field] === null ? t(`air.metar.lacks.${field}`) : undefined;
  }

  const input = (field: AirField, hint?: string) => (
    <QuantityField
      key={field}
      field={field}
      value={draft.values[field]}
      onChange={(value) => onChange(withValue(draft, field, value))}
      start={field === 'pressureHpa' ? pressureStart(draft) : STARTS[field]}
      required={showMissing}
      error={errorOf(field)}
      hint={hint}
      autoFocus={autoFocus && field === 'temperatureC'}
    />
  );

  function pickTrack(picked: Track) {
    if (picked.altitudeM !== null) onChange(atPlace(draft, picked));
    onTrack?.(picked);
  }

  return (
    <Stack testID="air-form">
      <Stack gap="s">
        <AirSources draft={draft} onChange={onChange} />
        {onTrack && <TrackButton track={track} onPick={pickTrack} />}
      </Stack>
      {draft.mode === 'relativeAirDensityPct' && input(draft.mode, t('air.relativeHint'))}
      {draft.mode === 'densityAltitudeM' && input(draft.mode, t('air.densityAltitudeHint'))}
      {(draft.mode === 'humidityPct' || draft.mode === 'dewPointC') && (
        <>
          {input('temperatureC')}
          {input(draft.mode)}
          {input('pressureHpa')}
          {input('altitudeM')}
          <PressureKindField draft={draft} onChange={onChange} problems={problems} />
        </>
      )}
      {hasNoReading(draft) && (
        <EarlierAir track={track} onUse={(weather) => onChange(airDraftFrom(weather, draft))} />
      )}
      {resolved.ok && (
        <Panel>
          <AirValues brief weather={resolved.weather} />
        </Panel>
      )}
    </Stack>
  );
}
