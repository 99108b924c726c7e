import { useState } from 'react';
import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { deleteEngine, updateEngine } from '../../state/engines/engines';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { InstallMenu } from '../../widgets/engines/InstallMenu';
import { isOwnEngine, type OwnEngine, peersOf } from '../../widgets/engines/peers';
import { engineTitle } from '../../widgets/karts/names';
import { useBusy } from '../../widgets/useBusy';
import { EnginePage, Gone } from './EnginePage';
import { KartPage } from './KartScreen';

function SparePage({ facts }: { facts: OwnEngine }) {
  const { t } = useTranslation();
  const fits = useStore(({ paddock }) => peersOf(facts, paddock.karts).length > 0);
  const [installing, setInstalling] = useState(false);
  const [, run] = useBusy();
  const { id, retired } = facts.engine;
  const name = engineTitle(facts, t);
  const toggleRetired = () =>
    updateEngine(
      id,
      { retired: !retired },
      { text: t(retired ? 'garage.engine.saved' : 'garage.engine.retired'), name },
    );
  const remove = async () =>
    (await deleteEngine(id, { text: t('garage.engine.deleted'), name })) && services().navigator.back();
  const tools = retired ? (
    <Banner title={t('garage.engine.retired')} text={t('garage.engine.retiredDetail')} testID="retired">
      <Button compact label={t('garage.engine.revive')} onPress={toggleRetired} testID="revive-engine" />
    </Banner>
  ) : (
    <Panel rows>
      {fits && (
        <Row
          icon="swap"
          label={t('garage.engine.install', { name })}
          onPress={() => setInstalling(true)}
          testID="install-engine"
        />
      )}
      <Row
        icon="retire"
        label={t('garage.engine.retire')}
        detail={t('garage.engine.retiredDetail')}
        trailing={null}
        onPress={toggleRetired}
        testID="retire-engine"
      />
    </Panel>
  );
  return (
    <EnginePage facts={facts} title={name} tools={tools} testID="engine">
      <Button
        kind="danger"
        icon="remove"
        label={t('garage.engine.delete')}
        onPress={() => run(remove)}
        testID="delete-engine"
      />
      {installing && <InstallMenu facts={facts} onClose={() => setInstalling(false)} />}
    </EnginePage>
  );
}

/** A spare's page. Once the engine is in a kart, it is that kart's. */
export function EngineScreen({ engineId }: RouteParams['engine']) {
  const facts = useStore(({ paddock }) =>
    [...paddock.spares, ...paddock.karts].filter(isOwnEngine).find(({ engine }) => engine.id === engineId),
  );
  if (!facts) return <Gone />;
  return facts.kart ? <KartPage facts={facts} kart={facts.kart} /> : <SparePage facts={facts} />;
}
