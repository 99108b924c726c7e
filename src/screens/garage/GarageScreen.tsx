import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { AddKartButton } from '../../widgets/karts/AddKartButton';
import { Clashes } from '../../widgets/karts/Clashes';
import { fleetOf, vehicleOf } from '../../widgets/karts/names';
import { TabPage } from '../../widgets/TabPage';
import { Karts } from './Karts';
import { Premix } from './Premix';
import { Spares } from './Spares';

const open = (name: 'fuels' | 'parts' | 'rules' | 'tracks' | 'sensor') => () =>
  services().navigator.open(name, {});

export function GarageScreen() {
  const { t } = useTranslation();
  const empty = useStore(({ karts }) => karts.length === 0);
  const listsFuels = useStore(
    ({ karts, fuels }) => karts.length > 1 || fuels.length > Math.min(karts.length, 1),
  );
  const hasRules = useStore(
    ({ paddock: { karts, reference } }) =>
      fleetOf(karts) !== 'bike' || (reference !== null && vehicleOf(reference) === 'kart'),
  );
  const [mixing, setMixing] = useState(false);
  return (
    <TabPage title={t('tabs.garage')} help="garage" testID="garage" footer={<AddKartButton kind="primary" />}>
      <Clashes />
      {empty ? <Message icon="garage" title={t('garage.empty')} text={t('garage.emptyDetail')} /> : <Karts />}
      <Spares />
      <Panel rows>
        <Row
          icon="parts"
          label={t('parts.title')}
          detail={t('parts.detail')}
          onPress={open('parts')}
          testID="open-parts"
        />
        {listsFuels && (
          <Row
            icon="fuel"
            label={t('garage.fuel.title')}
            detail={t('garage.fuel.detail')}
            onPress={open('fuels')}
            testID="open-fuels"
          />
        )}
        <Row
          icon="premix"
          label={t('garage.premix.title')}
          detail={t('garage.premix.detail')}
          onPress={() => setMixing(true)}
          testID="open-premix"
        />
        {hasRules && (
          <Row
            icon="today"
            label={t('parts.rulesTitle')}
            detail={t('parts.rulesDetail')}
            onPress={open('rules')}
            testID="open-rules"
          />
        )}
        <Row icon="track" label={t('tracks.title')} onPress={open('tracks')} testID="open-tracks" />
        <Row icon="sensor" label={t('sensor.title')} onPress={open('sensor')} testID="open-sensor" />
      </Panel>
      {mixing && <Premix onClose={() => setMixing(false)} />}
    </TabPage>
  );
}
