import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { airDensityOf } from '../core/air/density';
import type { SharedSetup } from '../core/sharing/shareCode';
import type { Quantity } from '../core/units/quantities';
import type { Format } from '../i18n/format';
import type { Fact } from '../ui/Facts';
import { Inline, Stack } from '../ui/Layout';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { engineName } from './tune/names';

// How a shared setup is shown, alike to its sender and its receiver.

export function SharedHeading({ setup }: { setup: SharedSetup }) {
  const { t } = useTranslation();
  const details = [
    setup.name && engineName(setup, t),
    setup.restrictor && t(`terms.restrictor.${setup.restrictor}`),
    setup.trackName,
  ].filter(Boolean);
  return (
    <Inline gap="m">
      <Plate size="small" value={String(setup.mainJet)} testID="shared-main-jet" />
      <Stack gap="none" grow>
        <Text variant="heading">{setup.name || engineName(setup, t)}</Text>
        {details.length > 0 && (
          <Text variant="small" tone="quiet">
            {details.join(' · ')}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}

/** The fuel, air and lap that the jetting went with. */
export function conditionFacts(setup: SharedSetup, format: Format, t: TFunction): Fact[] {
  const { weather } = setup;
  const fact = (field: Quantity, value: number | null, label: string = t(`terms.field.${field}`)) =>
    value === null ? [] : [{ label, value: format.quantity(field, value) }];
  const measured =
    weather.kind === 'measured'
      ? [
          fact('temperatureC', weather.temperatureC),
          fact('humidityPct', weather.humidityPct),
          weather.pressureKind === 'local'
            ? fact('pressureHpa', weather.pressureHpa, t('share.localPressure'))
            : fact('seaLevelPressureHpa', weather.pressureHpa),
          fact('altitudeM', weather.altitudeM),
        ]
      : [];
  return [
    fact('fuelDensity', setup.fuelDensity),
    fact('oilPercent', setup.oilPercent),
    ...measured,
    fact('airDensity', airDensityOf(weather)),
    fact('lapTimeS', setup.lapTimeS),
    fact('maxSpeedKmh', setup.maxSpeedKmh),
  ].flat();
}
