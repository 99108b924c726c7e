import type { SharedSetup } from '../core/sharing/shareCode';
import { useTranslation } from '../i18n/useTranslation';
import { Inline, Stack } from '../ui/Layout';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { AirFlags } from './setup/AirFlags';
import { setupName } from './setup/setupName';
import { engineName } from './tune/names';

/** What a shared setup is, and what its air is marked with, alike to its sender and its receiver. */
export function SharedHeading({ setup }: { setup: SharedSetup }) {
  const { t } = useTranslation();
  const details = [
    setup.name && engineName(setup, t),
    setup.restrictor && t(`terms.restrictor.${setup.restrictor}`),
    setup.trackName,
  ].filter(Boolean);
  return (
    <Inline gap="m">
      <Plate plain size="small" value={String(setup.mainJet)} testID="shared-main-jet" />
      <Stack gap="none" grow>
        <Text variant="heading">{setupName(setup, t)}</Text>
        {details.length > 0 && (
          <Text variant="small" tone="quiet">
            {details.join(' · ')}
          </Text>
        )}
        <AirFlags weather={setup.weather} />
      </Stack>
    </Inline>
  );
}
