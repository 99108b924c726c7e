import { useState } from 'react';
import type { Fuel } from '../../core/records/fuel';
import { isSameFuel } from '../../core/records/pick';
import { useTranslation } from '../../i18n/useTranslation';
import { putTeamOnFuel } from '../../state/fuels/fuels';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { fuelTitle } from '../../widgets/fuels/fuelTitle';
import { JoinDialog } from '../../widgets/karts/JoinDialog';
import { fleetOf } from '../../widgets/karts/names';
import { Page } from '../../widgets/Page';
import { fuelText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { FuelDialog } from './FuelDialog';
import { useTeamFuel } from './useTeamFuel';

const namedFirst = (a: Fuel, b: Fuel) =>
  Number(a.name === '') - Number(b.name === '') || a.name.localeCompare(b.name);

function FuelCard({ fuel }: { fuel: Fuel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const karts = useStore((store) => store.karts);
  const team = useTeamFuel(fuel.id);
  // Only a bike can inject its oil.
  const lacksOil = useStore(({ paddock }) => fuel.oilPercent === 0 && fleetOf(paddock.karts) !== 'bike');
  const twin = useStore(({ fuels }) =>
    fuels.find((other) => other.id !== fuel.id && isSameFuel(other, fuel) && (fuel.name || !other.name)),
  );
  const [open, setOpen] = useState<'edit' | 'join' | null>(null);
  const close = () => setOpen(null);
  const titled = (each: Fuel) => ({ id: each.id, name: fuelTitle(each, format, t) });
  const { name } = titled(fuel);
  const names = karts.filter(({ fuelId }) => fuelId === fuel.id).map((kart) => kart.name);
  return (
    <Panel testID="fuel">
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{name}</Text>
          {fuel.name !== '' && <Text>{fuelText(fuel, format, t)}</Text>}
          <Text variant="small" tone="quiet">
            {names.length > 0
              ? t('garage.fuel.inTanks', { names: names.join(', ') })
              : t('garage.fuel.inNoTank')}
          </Text>
        </Stack>
        <IconButton
          icon="edit"
          label={`${t('common.edit')}: ${name}`}
          onPress={() => setOpen('edit')}
          testID="edit-fuel"
        />
      </Inline>
      {team.moving.length > 0 && !lacksOil && (
        <Button
          compact
          icon="fuel"
          label={team.label}
          onPress={() => putTeamOnFuel(fuel.id, { text: team.done, name })}
          testID="fuel-for-team"
        />
      )}
      {twin && (
        <Button
          compact
          icon="join"
          label={t('garage.join.with', { name: titled(twin).name })}
          onPress={() => setOpen('join')}
          testID="join-fuel"
        />
      )}
      {open === 'edit' && <FuelDialog fuel={fuel} onClose={close} />}
      {open === 'join' && twin && (
        <JoinDialog kind="fuels" kept={titled(fuel)} other={titled(twin)} onClose={close} />
      )}
    </Panel>
  );
}

export function FuelsScreen() {
  const { t } = useTranslation();
  const fuels = useStore((store) => store.fuels);
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title={t('garage.fuel.title')}
      help="fuels"
      testID="fuels"
      footer={
        <Button
          kind="primary"
          icon="add"
          label={t('garage.fuel.add')}
          onPress={() => setAdding(true)}
          testID="add-fuel"
        />
      }
    >
      {[...fuels].sort(namedFirst).map((fuel) => (
        <FuelCard key={fuel.id} fuel={fuel} />
      ))}
      {adding && <FuelDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
