import { useTranslation } from 'react-i18next';
import { localPressureOf, type PressureReading, seaLevelPressureOf } from '../../core/air/pressure';
import { type AirDraft, pressureKindOf, withPressureKind, withValue } from '../../core/airDraft/draft';
import {
  isPlausible,
  PRESSURE_KIND_MATTERS_ABOVE_M,
  type PressureDoubt,
} from '../../core/airDraft/pressureCheck';
import { type AirProblem, pressureReadingOf } from '../../core/airDraft/resolve';
import { RANGES } from '../../core/records/ranges';
import { PRESSURE_KINDS } from '../../core/records/reading';
import { UNITS } from '../../core/units/units';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Layout';
import { HelpButton } from '../Page';
import { useFormat } from '../useFormat';

type Props = { draft: AirDraft; onChange: (draft: AirDraft) => void };

function Doubt({
  draft,
  onChange,
  reading,
  doubt,
}: Props & { reading: PressureReading; doubt: PressureDoubt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { likelyKind, fromMmHg } = doubt;
  const pressure = (hpa: number) => format.quantity('pressureHpa', hpa);
  const text = likelyKind
    ? t(`air.pressure.looksLike.${likelyKind}`, {
        pressure: pressure(reading.pressureHpa),
        altitude: format.quantity('altitudeM', reading.altitudeM),
      })
    : t('air.pressure.outOfRange', {
        pressure: pressure(doubt.seaLevelHpa),
        min: format.bare('pressureHpa', RANGES.seaLevelPressureHpa.min),
        max: pressure(RANGES.seaLevelPressureHpa.max),
      });
  return (
    <Banner tone="lean" text={text} testID="pressure-doubt">
      {likelyKind && (
        <Button
          compact
          label={t(`air.pressure.useAs.${likelyKind}`)}
          onPress={() => onChange(withPressureKind(draft, likelyKind))}
          testID="correct-pressure-kind"
        />
      )}
      {fromMmHg !== null && (
        <Button
          compact
          label={t('input.offer', {
            typed: format.withUnit(format.number(reading.pressureHpa, 1, 0), UNITS.mmHg.symbol),
            value: pressure(fromMmHg),
          })}
          onPress={() => onChange(withValue(draft, 'pressureHpa', fromMmHg))}
          testID="read-as-mmHg"
        />
      )}
      {doubt.confirmable && (
        <Button
          compact
          kind="quiet"
          label={t(`air.pressure.keepAs.${reading.pressureKind}`)}
          onPress={() => onChange({ ...draft, confirmed: true })}
          testID="confirm-pressure"
        />
      )}
    </Banner>
  );
}

/** Which kind the pressure is, wherever that matters, and what to do about one that cannot be right. */
export function PressureKindField({
  draft,
  onChange,
  problems,
}: Props & { problems: readonly AirProblem[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = pressureReadingOf(draft);
  const doubt = problems.find((problem) => problem.code === 'pressureDoubt');
  const hint =
    reading?.pressureKind === 'seaLevel' && !doubt
      ? t('air.pressure.atTrack', { pressure: format.quantity('pressureHpa', localPressureOf(reading)) })
      : t('air.pressure.kindHint');
  return (
    <>
      {(draft.values.altitudeM ?? 0) > PRESSURE_KIND_MATTERS_ABOVE_M && (
        <Inline gap="none">
          <Stack grow>
            <Choice
              perLine={2}
              label={t('terms.field.pressureKind')}
              options={PRESSURE_KINDS.map((kind) => ({
                value: kind,
                label: t(`terms.pressureKind.${kind}`),
              }))}
              value={pressureKindOf(draft)}
              onChange={(kind) => onChange(withPressureKind(draft, kind))}
              error={
                problems.some(({ code }) => code === 'pressureKindMissing')
                  ? t('air.pressure.kindMissing')
                  : undefined
              }
              hint={hint}
              testID="pressureKind"
            />
          </Stack>
          <HelpButton topic="pressureKinds" testID="help-pressure-kinds" />
        </Inline>
      )}
      {reading && doubt && <Doubt draft={draft} onChange={onChange} reading={reading} doubt={doubt} />}
      {reading && !doubt && !isPlausible(reading) && (
        <Banner
          tone="caution"
          text={t('air.pressure.unusual', {
            pressure: format.quantity('pressureHpa', seaLevelPressureOf(reading)),
          })}
          testID="pressure-unusual"
        />
      )}
    </>
  );
}
