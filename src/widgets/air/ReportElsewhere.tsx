import { altitudeOf } from '../../core/airDraft/draft';
import { withAltitude, withReportAt } from '../../core/airDraft/edit';
import type { AirProblem } from '../../core/airDraft/resolve';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormat } from '../useFormat';
import type { AirProps, OnElsewhere } from './airInput';

type Props = AirProps & { problems: readonly AirProblem[]; onElsewhere?: OnElsewhere };

/** Asks where the user is, when the report in the form is from another height than its place. */
export function ReportElsewhere({ draft, place, onChange, problems, onElsewhere }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { report } = draft;
  const altitudeM = altitudeOf(draft, place);
  if (!report || altitudeM === null || !problems.some(({ code }) => code === 'stationElsewhere')) return null;
  const { elevationM } = report;
  const altitude = format.quantity('altitudeM', altitudeM);
  const words = {
    name: report.name ?? '',
    elevation: format.quantity('altitudeM', elevationM ?? 0),
    place: place?.name ? `${place.name}, ${altitude}` : altitude,
  };
  const moveTo = place
    ? onElsewhere && ((metres: number) => onElsewhere(metres, withReportAt(draft, metres)))
    : (metres: number) => onChange(withAltitude(draft, place, metres));
  return (
    <Banner
      tone="lean"
      title={t('air.where.title')}
      text={t(elevationM === null ? 'air.where.unknown' : 'air.where.known', words)}
      testID="where-are-you"
    >
      {elevationM !== null && moveTo && (
        <Button
          compact
          label={t('air.where.nearStation', words)}
          onPress={() => moveTo(elevationM)}
          testID="near-station"
        />
      )}
      <Button
        compact
        label={t('air.where.atPlace', words)}
        onPress={() => onChange(withReportAt(draft, altitudeM))}
        testID="at-place"
      />
    </Banner>
  );
}
