import {
  AIR_MODE_FIELDS,
  type AirDraft,
  type AirField,
  hasNoReading,
  isDensityField,
  trackIdOf,
} from '../../core/airDraft/draft';
import { withAltitude, withValue } from '../../core/airDraft/edit';
import { shownDraft } from '../../core/airDraft/fromReading';
import { withRestAssumed } from '../../core/airDraft/kept';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Reading } from '../../core/records/reading';
import type { Track } from '../../core/records/track';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { QuantityField } from '../QuantityField';
import { useFormat } from '../useFormat';
import { AirSources } from './AirSources';
import { AirValues } from './AirValues';
import { type AirProps, airInput, type OnElsewhere, standInFor } from './airInput';
import { PlaceFields } from './PlaceFields';
import { PressureDoubt, PressureKindField } from './PressureKindField';
import { ReportElsewhere } from './ReportElsewhere';
import { TodaysAir } from './TodaysAir';

type Props = AirProps & {
  /** Lets the user choose another track, or none. The draft comes with it, since both can change at once. */
  onPlace?: (track: Track | null, draft: AirDraft) => void;
  /** Today's reading at this same place. It is offered, and kept from when the rest is assumed. */
  today?: Reading | null;
  /** Shows each blank field as an error, once the user has tried to go on. */
  showMissing?: boolean;
  /** Starts in the temperature field, which saves a tap where typing the air is all there is to do. */
  autoFocus?: boolean;
};

/** The air of a setup or a run, from wherever the tuner has it. `resolveAir` turns its draft into a reading. */
export function AirForm({ onPlace, today = null, showMissing, autoFocus, ...air }: Props) {
  const { draft, place, onChange } = air;
  const { t } = useTranslation();
  const format = useFormat();
  const resolved = resolveAir(draft, place);
  const problems = resolved.ok ? [] : resolved.problems;
  const missing = problems.flatMap((problem) => (problem.code === 'missing' ? problem.field : []));
  const onElsewhere: OnElsewhere | undefined =
    onPlace && ((altitudeM, next) => onPlace(null, withAltitude(next, null, altitudeM)));

  function hintOf(field: AirField): string | undefined {
    if (isDensityField(field)) return t(`air.hint.${field}`);
    const standIn = draft.assumes && draft.entries[field].value === null && standInFor(air, field);
    if (!standIn) return undefined;
    const value = format.quantity(field, standIn.value);
    if (standIn.keptFrom)
      return t('air.hint.kept', { value, age: format.age(standIn.keptFrom, timestamp()) });
    return t(field === 'pressureHpa' ? 'air.hint.assumedPressure' : 'air.hint.assumed', { value });
  }

  const [first, ...rest] = AIR_MODE_FIELDS[draft.mode].map((field) => (
    <QuantityField
      key={field}
      {...airInput(air, field, problems, t)}
      onChange={(value) => onChange(withValue(draft, field, value, timestamp()))}
      required={showMissing && missing.includes(field)}
      hint={hintOf(field)}
      autoFocus={autoFocus && field === 'temperatureC'}
    />
  ));

  return (
    <Stack testID="air-form">
      <AirSources {...air} onElsewhere={onElsewhere} />
      <ReportElsewhere {...air} problems={problems} onElsewhere={onElsewhere} />
      {first}
      <PlaceFields {...air} onPlace={onPlace} showMissing={showMissing} />
      {rest}
      {rest.length > 0 && missing.some((field) => field === draft.mode || field === 'pressureHpa') && (
        <Button
          label={t('air.assume')}
          onPress={() => onChange(withRestAssumed(draft, place, today, timestamp()))}
          testID="assume-air"
        />
      )}
      <PressureDoubt {...air} problems={problems} />
      <PressureKindField {...air} problems={problems} />
      {today && !draft.recorded && hasNoReading(draft) && (
        <TodaysAir weather={today} onUse={(weather) => onChange(shownDraft(weather, trackIdOf(place)))} />
      )}
      {resolved.ok && (
        <Panel>
          <AirValues brief weather={resolved.weather} />
        </Panel>
      )}
    </Stack>
  );
}
