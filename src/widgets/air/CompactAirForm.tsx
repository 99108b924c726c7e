import { Fragment, type ReactNode } from 'react';
import {
  AIR_MODE_FIELDS,
  type AirField,
  type AirPlace,
  isDensityField,
  pressureKindOf,
} from '../../core/airDraft/draft';
import { withPressureKind } from '../../core/airDraft/edit';
import { withLiveValue } from '../../core/airDraft/live';
import { type AirProblem, resolveAir } from '../../core/airDraft/resolve';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FigureCell, FigureRow } from '../../ui/FigureCell';
import { Flag } from '../../ui/Flag';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { useQuantityInput } from '../useQuantityInput';
import { AirSources } from './AirSources';
import { type AirProps, airInput, type OnElsewhere, standInFor } from './airInput';
import { asksPressureKind, KINDS_AS_ASKED, PressureDoubt } from './PressureKindField';
import { ReportElsewhere } from './ReportElsewhere';

type Props = AirProps & {
  place: AirPlace;
  onElsewhere: OnElsewhere;
  autoFocus?: boolean;
  /** Takes the station button's place. */
  lead?: ReactNode;
};
type FieldsProps = Omit<Props, 'onElsewhere'> & { problems: readonly AirProblem[] };

/** A cell is too narrow for a sentence, so its error and its offer come apart from it. */
function useCell({ problems, autoFocus, ...air }: FieldsProps, field: AirField) {
  const { draft, place, onChange } = air;
  const { t } = useTranslation();
  const format = useFormat();
  const { control, error, offer } = useQuantityInput({
    ...airInput(air, field, problems, t),
    onChange: (value) => onChange(withLiveValue(draft, place, field, value, timestamp())),
  });
  const { value, origin } = draft.entries[field];
  const standIn = value === null ? standInFor(air, field) : null;

  function mark() {
    if (standIn?.keptFrom) return t('air.mark.kept', { time: format.time(standIn.keptFrom) });
    if (standIn) return t('air.mark.assumed');
    return value === null || origin === 'typed' ? undefined : t(`air.mark.${origin}`);
  }

  const main = field === AIR_MODE_FIELDS[draft.mode][0];
  return {
    cell: (
      <FigureCell
        key={field}
        {...control}
        main={main}
        caption={isDensityField(field) ? control.label : t(`air.short.${field}`)}
        standIn={standIn ? format.bare(field, standIn.value) : undefined}
        mark={mark()}
        invalid={Boolean(error)}
        autoFocus={autoFocus && main}
        testID={field}
      />
    ),
    notes: (
      <Fragment key={field}>
        {error && (
          <Text variant="smallStrong" tone="lean" role="alert" testID={`${field}-error`}>
            {t('air.blocked.field', { label: control.label, reason: error })}
          </Text>
        )}
        {offer && <Button compact {...offer} testID={`${field}-offer`} />}
      </Fragment>
    ),
  };
}

function Fields(props: FieldsProps) {
  const fields = AIR_MODE_FIELDS[props.draft.mode];
  const inputs = [
    useCell(props, fields[0]),
    useCell(props, props.draft.mode),
    useCell(props, 'pressureHpa'),
  ].slice(0, fields.length);
  return (
    <>
      <FigureRow>{inputs.map(({ cell }) => cell)}</FigureRow>
      {inputs.map(({ notes }) => notes)}
    </>
  );
}

/** Today's air in two lines: the temperature, what is kept or assumed beside it, and the other ways below. */
export function CompactAirForm({ onElsewhere, autoFocus, lead, ...air }: Props) {
  const { draft, place, onChange } = air;
  const { t } = useTranslation();
  const resolved = resolveAir(draft, place);
  const problems = resolved.ok ? [] : resolved.problems;
  const asksKind = asksPressureKind(air) && draft.entries.pressureHpa.origin === 'typed';
  // Age changes by the minute, so it is shown with the place.
  const caveats = resolved.ok ? resolved.weather.caveats.filter((caveat) => caveat !== 'stale') : [];
  const kinds = KINDS_AS_ASKED.map((kind) => (
    <Chip
      key={kind}
      compact
      grow
      role="radio"
      label={t(`air.pressure.from.${kind}`)}
      selected={pressureKindOf(draft, place) === kind}
      onPress={() => onChange(withPressureKind(draft, kind))}
      testID={`pressureKind-${kind}`}
    />
  ));
  return (
    <Stack gap="xs" testID="air-form">
      <Fields key={draft.mode} {...air} problems={problems} autoFocus={autoFocus} />
      {problems.some(({ code }) => code === 'pressureKindMissing') && (
        <Text variant="smallStrong" tone="lean" role="alert" testID="pressureKind-error">
          {t('air.blocked.pressureKindMissing')}
        </Text>
      )}
      <AirSources
        {...air}
        onElsewhere={onElsewhere}
        lead={asksKind ? kinds : lead ? [lead] : undefined}
        instruments
      />
      {caveats.map((caveat) => (
        <Flag key={caveat} tone="caution" text={t(`air.caveat.${caveat}`)} testID={`air-${caveat}`} />
      ))}
      <ReportElsewhere {...air} problems={problems} onElsewhere={onElsewhere} />
      <PressureDoubt {...air} problems={problems} />
    </Stack>
  );
}
