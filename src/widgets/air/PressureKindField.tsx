import { localPressureOf, seaLevelPressureOf } from '../../core/air/pressure';
import { altitudeOf, isDensityField, pressureKindOf } from '../../core/airDraft/draft';
import { withPressureConfirmed, withPressureKind, withValue } from '../../core/airDraft/edit';
import { isPlausible, PRESSURE_KIND_MATTERS_ABOVE_M } from '../../core/airDraft/pressureCheck';
import { type AirProblem, pressureReadingOf } from '../../core/airDraft/resolve';
import { RANGES } from '../../core/records/ranges';
import { UNITS } from '../../core/units/units';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Layout';
import { InView } from '../../ui/Scroller';
import { HelpButton } from '../Page';
import { useFormat } from '../useFormat';
import type { AirProps } from './airInput';

type Props = AirProps & { problems: readonly AirProblem[] };

/** In the order in which the question names them. */
export const KINDS_AS_ASKED = ['seaLevel', 'local'] as const;

/** Whether the form is high enough for the kind to matter, and has or needs a pressure of its own. */
export const asksPressureKind = ({ draft, place }: AirProps) =>
  (altitudeOf(draft, place) ?? 0) > PRESSURE_KIND_MATTERS_ABOVE_M &&
  !isDensityField(draft.mode) &&
  (draft.entries.pressureHpa.value !== null || !draft.assumes);

export function PressureKindField({ problems, ...air }: Props) {
  const { draft, place, onChange } = air;
  const { t } = useTranslation();
  const format = useFormat();
  if (!asksPressureKind(air)) return null;
  const has = (code: AirProblem['code']) => problems.some((problem) => problem.code === code);
  const reading = pressureReadingOf(draft, place);
  return (
    <InView when={has('pressureKindMissing')}>
      <Inline gap="none">
        <Stack grow>
          <Choice
            perLine={2}
            label={t('air.blocked.pressureKindMissing')}
            options={KINDS_AS_ASKED.map((kind) => ({ value: kind, label: t(`air.pressure.from.${kind}`) }))}
            value={pressureKindOf(draft, place)}
            onChange={(kind) => onChange(withPressureKind(draft, kind))}
            error={has('pressureKindMissing') ? t('air.pressure.kindMissing') : undefined}
            hint={
              reading?.pressureKind === 'seaLevel' && !has('pressureDoubt')
                ? t('air.pressure.atTrack', {
                    pressure: format.quantity('pressureHpa', localPressureOf(reading)),
                  })
                : t('air.pressure.kindHint')
            }
            testID="pressureKind"
          />
        </Stack>
        <HelpButton topic="pressureKinds" testID="help-pressure-kinds" />
      </Inline>
    </InView>
  );
}

/** What to do about a pressure that looks like the other kind, or cannot be right. */
export function PressureDoubt({ draft, place, onChange, problems }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pressure = (hpa: number) => format.quantity('pressureHpa', hpa);
  const doubt = problems.find((problem) => problem.code === 'pressureDoubt');
  if (!doubt) {
    const reading = isDensityField(draft.mode) ? null : pressureReadingOf(draft, place);
    if (!reading || isPlausible(reading)) return null;
    const text = t('air.pressure.unusual', { pressure: pressure(seaLevelPressureOf(reading)) });
    return <Banner tone="caution" text={text} testID="pressure-unusual" />;
  }

  const { reading, likelyKind, fromMmHg } = doubt;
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
    <InView>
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
            onPress={() => onChange(withValue(draft, 'pressureHpa', fromMmHg, timestamp()))}
            testID="read-as-mmHg"
          />
        )}
        {doubt.confirmable && (
          <Button
            compact
            kind="quiet"
            label={t(`air.pressure.keepAs.${reading.pressureKind}`)}
            onPress={() => onChange(withPressureConfirmed(draft, place))}
            testID="confirm-pressure"
          />
        )}
      </Banner>
    </InView>
  );
}
