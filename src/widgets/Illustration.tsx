import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { useFormat } from './useFormat';

/** What the app does, in one picture: a jet that ran right on a mild day, carried to a freezing one. */
export function Illustration() {
  const { t } = useTranslation();
  const format = useFormat();
  const day = (temperatureC: number, plate: ReactNode) => (
    <Stack gap="xs">
      {plate}
      <Text variant="figure" tone="quiet" centred>
        {format.quantity('temperatureC', temperatureC)}
      </Text>
    </Stack>
  );
  return (
    <Inline aria-hidden style={{ justifyContent: 'center', alignItems: 'flex-end' }}>
      {day(20, <Plate plain size="small" caption={t('terms.verdict.right')} value="125" />)}
      <Stack style={{ paddingBottom: 56 }}>
        <Icon name="next" />
      </Stack>
      {day(0, <Plate caption={t('today.fit')} value="127" />)}
    </Inline>
  );
}
