import type { TFunction } from 'i18next';
import { dewPointFromHumidity } from '../../core/air/humidity';
import { localPressureOf, seaLevelPressureOf } from '../../core/air/pressure';
import {
  type AirDraft,
  type AirField,
  type AirPlace,
  altitudeOf,
  pressureKindOf,
} from '../../core/airDraft/draft';
import { type Figure, standIns } from '../../core/airDraft/kept';
import { type AirProblem, usableValue } from '../../core/airDraft/resolve';
import { roundTo } from '../../core/units/quantities';

/** What every part of an air form is given. */
export type AirProps = { draft: AirDraft; place: AirPlace | null; onChange: (draft: AirDraft) => void };

/** The user is not at the form's place after all, but at this altitude. */
export type OnElsewhere = (altitudeM: number, draft: AirDraft) => void;

const STARTS = { temperatureC: 20, relativeAirDensityPct: 100, densityAltitudeM: 0 };

/** What a blank humidity, dew point or pressure stands for. */
export function standInFor({ draft, place }: AirProps, field: AirField): Figure | null {
  const temperatureC = usableValue(draft, 'temperatureC') ?? STARTS.temperatureC;
  const { humidityPct, pressureHpa } = standIns(draft, place, temperatureC);
  if (field === 'dewPointC') {
    return { ...humidityPct, value: dewPointFromHumidity(temperatureC, humidityPct.value) ?? temperatureC };
  }
  return field === 'humidityPct' ? humidityPct : field === 'pressureHpa' ? pressureHpa : null;
}

/** Where a stepper starts in a blank field. A pressure starts as the kind that it will be read as. */
function startOf(props: AirProps, field: AirField): number | undefined {
  const { draft, place } = props;
  if (field === 'humidityPct' || field === 'dewPointC')
    return roundTo(standInFor(props, field)?.value ?? 0, 0);
  if (field !== 'pressureHpa') return STARTS[field];
  const { value, kind } = standIns(draft, place, STARTS.temperatureC).pressureHpa;
  const reading = { pressureHpa: value, pressureKind: kind, altitudeM: altitudeOf(draft, place) || 0 };
  return Math.round(
    (pressureKindOf(draft, place) === 'local' ? localPressureOf : seaLevelPressureOf)(reading),
  );
}

function errorOf(
  { entries, assumes }: AirDraft,
  field: AirField,
  problems: readonly AirProblem[],
  t: TFunction,
) {
  if (field === 'dewPointC' && problems.some(({ code }) => code === 'dewPointAboveTemperature')) {
    return t('air.blocked.dewPointAboveTemperature');
  }
  const needed =
    field === 'temperatureC' || (!assumes && (field === 'humidityPct' || field === 'pressureHpa'));
  const { origin, value } = entries[field];
  return needed && origin === 'station' && value === null ? t(`air.metar.lacks.${field}`) : undefined;
}

/** One field of either air form, but for what it does on a change. */
export const airInput = (
  props: AirProps,
  field: AirField,
  problems: readonly AirProblem[],
  t: TFunction,
) => ({
  field,
  value: props.draft.entries[field].value,
  start: startOf(props, field),
  error: errorOf(props.draft, field, problems, t),
});
