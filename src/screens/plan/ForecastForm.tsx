import type { Forecast } from '../../core/plan/forecast';
import { isEarlierToday } from '../../core/weather/age';
import { useTranslation } from '../../i18n/useTranslation';
import { useNow } from '../../state/here/clock';
import { Choice } from '../../ui/Choice';
import { Stack } from '../../ui/Layout';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SpanFields } from '../../widgets/plan/SpanFields';
import { useFormat } from '../../widgets/useFormat';
import { PlanPlace } from './PlanPlace';

const KINDS = ['ride', 'day'] as const;

type Props = {
  forecast: Forecast;
  offers: Record<'ride' | 'wet', boolean>;
  onChange: (values: Partial<Forecast>) => void;
};

export function ForecastForm({ forecast, offers, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { kind, climbM, temperatureC, typedAt, wet } = forecast;
  const doubt = typedAt
    ? !isEarlierToday(typedAt, now) && t('plan.typedOn', { date: format.day(typedAt) })
    : t('plan.guessed');
  return (
    <Stack gap="s">
      {offers.ride && (
        <Choice
          label={t('plan.title')}
          testID="plan-kind"
          options={KINDS.map((value) => ({ value, label: t(`plan.kind.${value}`) }))}
          value={kind}
          onChange={(next) => onChange({ kind: next })}
          perLine={2}
          compact
          hideLabel
        />
      )}
      {kind === 'day' ? (
        <PlanPlace forecast={forecast} onChange={onChange} />
      ) : (
        <SpanFields
          field="altitudeM"
          ends={{ low: 'lowestPoint', high: 'highestPoint' }}
          span={climbM}
          onChange={(span) => onChange({ climbM: span })}
        />
      )}
      <SpanFields
        field="temperatureC"
        ends={{ low: 'coldest', high: 'hottest' }}
        span={temperatureC}
        onChange={(span) => onChange({ temperatureC: span, typedAt: now })}
      />
      {doubt && (
        <Text variant="small" tone="caution" testID="forecast-doubt">
          {doubt}
        </Text>
      )}
      {offers.wet && (
        <CheckRow
          flush
          label={t('today.wet')}
          value={wet}
          onChange={(next) => onChange({ wet: next })}
          testID="wet"
        />
      )}
    </Stack>
  );
}
