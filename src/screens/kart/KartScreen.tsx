import { useState } from 'react';
import { fuelNamed } from '../../core/records/fuel';
import type { Kart } from '../../core/records/kart';
import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { useKartFacts } from '../../state/answers/facts';
import { deleteKart, outlivesKart } from '../../state/karts/karts';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { isOwnEngine, type OwnEngine, peersOf } from '../../widgets/engines/peers';
import { SwapDialog } from '../../widgets/engines/SwapDialog';
import { inOneLine, vehicleOf } from '../../widgets/karts/names';
import { fuelText } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import { EnginePage, Gone } from './EnginePage';
import { KartMenu } from './KartMenu';
import { KartName } from './KartName';
import { TankDialog } from './TankDialog';

export function KartPage({ facts, kart }: { facts: OwnEngine; kart: Kart }) {
  const { t } = useTranslation();
  const format = useFormat();
  const swappable = useStore(
    ({ paddock }) => peersOf(facts, [...paddock.spares, ...paddock.karts]).length > 0,
  );
  const keepsEngine = useStore(({ karts }) => outlivesKart(facts.engine, karts));
  const [open, setOpen] = useState<'tank' | 'swap' | null>(null);
  const [, run] = useBusy();
  const { navigator } = services();
  const { id: kartId, name } = kart;
  const vehicle = vehicleOf(facts.type);
  const fuel = fuelNamed(kart.fuelId, facts.fuels);
  const remove = async () =>
    (await deleteKart(kartId, { text: t(`garage.${vehicle}.deleted`), name })) && navigator.back();
  return (
    <EnginePage
      facts={facts}
      title={name}
      actions={<KartMenu kart={kart} type={facts.type} />}
      rows={[
        <Row
          key="tank"
          icon="fuel"
          label={t('tune.fuel')}
          detail={inOneLine(fuel.name, fuelText(fuel, format, t))}
          onPress={() => setOpen('tank')}
          testID="change-fuel"
        />,
        swappable && (
          <Row
            key="swap"
            icon="swap"
            label={t('garage.engine.swap')}
            onPress={() => setOpen('swap')}
            testID="swap-engine"
          />
        ),
      ]}
      tools={
        <Panel rows>
          <Row
            icon="chart"
            label={t('setup.jetChart')}
            onPress={() => navigator.open('jetChart', { kartId })}
            testID="open-jet-chart"
          />
          <Row
            icon="add"
            label={t('home.new')}
            onPress={() => navigator.open('wizard', { kartId })}
            testID="new-kart-setup"
          />
        </Panel>
      }
      testID="kart"
    >
      <Panel>
        <KartName kart={kart} />
      </Panel>
      <Button
        kind="danger"
        icon="remove"
        label={t(`garage.${vehicle}.${keepsEngine ? 'deleteAlone' : 'delete'}`)}
        onPress={() => run(remove)}
        testID="delete-kart"
      />
      {open === 'tank' && <TankDialog kart={kart} fuel={fuel} onClose={() => setOpen(null)} />}
      {open === 'swap' && <SwapDialog kart={kart} onClose={() => setOpen(null)} />}
    </EnginePage>
  );
}

export function KartScreen({ kartId }: RouteParams['kart']) {
  const facts = useKartFacts(kartId);
  return facts?.kart && isOwnEngine(facts) ? <KartPage facts={facts} kart={facts.kart} /> : <Gone />;
}
