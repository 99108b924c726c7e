import { averageSpeedKmh, isPossibleLap } from '../../core/lap';
import type { EngineType, FuelMix } from '../../core/records/tune';
import type { Quantity } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Facts } from '../../ui/Facts';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { engineName } from '../tune/names';
import { useFuelName } from '../tune/useFuelName';
import { useFormat } from '../useFormat';

function useQuantityFact() {
  const { t } = useTranslation();
  const format = useFormat();
  return (field: Quantity, value: number | null) =>
    value !== null && {
      label: t(`terms.field.${field}`),
      value: format.quantity(field, value),
      testID: `fact-${field}`,
    };
}

export function EnginePanel({ setup }: { setup: EngineType & FuelMix }) {
  const { t } = useTranslation();
  const fact = useQuantityFact();
  const fuelName = useFuelName(setup);
  return (
    <Panel label={t('setup.engineAndFuel')}>
      <Facts
        facts={[
          { label: t('terms.field.presetId'), value: engineName(setup, t) },
          setup.restrictor && {
            label: t('terms.field.restrictor'),
            value: t(`terms.restrictor.${setup.restrictor}`),
          },
          fuelName !== '' && { label: t('tune.fuel'), value: fuelName, testID: 'fact-fuel' },
          fact('fuelDensity', setup.fuelDensity),
          fact('oilPercent', setup.oilPercent),
          fact('ethanolPercent', setup.ethanolPercent),
        ]}
      />
    </Panel>
  );
}

type Lap = { name?: string; lengthM: number | null; lapTimeS: number | null; maxSpeedKmh: number | null };

/** Nothing, for a setup with no track and no lap. */
export function TrackPanel({ name, lengthM, lapTimeS, maxSpeedKmh }: Lap) {
  const { t } = useTranslation();
  const format = useFormat();
  const fact = useQuantityFact();
  const facts = [
    fact('lengthM', lengthM),
    fact('lapTimeS', lapTimeS),
    fact('maxSpeedKmh', maxSpeedKmh),
    lengthM !== null &&
      lapTimeS !== null &&
      isPossibleLap(lapTimeS, lengthM) && {
        label: t('setup.averageSpeed'),
        value: format.quantity('maxSpeedKmh', averageSpeedKmh(lengthM, lapTimeS)),
        testID: 'fact-averageSpeed',
      },
  ];
  const measured = facts.some(Boolean);
  if (!name && !measured) return null;
  return (
    <Panel label={t('terms.field.track')}>
      {name ? <Text variant="heading">{name}</Text> : null}
      {measured && <Facts facts={facts} />}
    </Panel>
  );
}
