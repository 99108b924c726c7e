import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { NewEngineDialog } from '../../widgets/engines/EngineDialog';
import { InstallMenu } from '../../widgets/engines/InstallMenu';
import { isOwnEngine, type OwnEngine, peersOf } from '../../widgets/engines/peers';
import { engineTitle, runningTimeText, typeText } from '../../widgets/karts/names';
import { useFormat } from '../../widgets/useFormat';

function SpareRow({ facts }: { facts: OwnEngine }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { engine, type } = facts;
  const fits = useStore(({ paddock }) => !engine.retired && peersOf(facts, paddock.karts).length > 0);
  const [installing, setInstalling] = useState(false);
  const name = engineTitle(facts, t);
  return (
    <Inline gap="none">
      <Stack grow>
        <Row
          icon={engine.retired ? 'retire' : 'engine'}
          label={name}
          detail={`${typeText(type, t)}\n${runningTimeText(facts, format, t)}`.trim()}
          trailing={fits ? null : undefined}
          onPress={() => services().navigator.open('engine', { engineId: engine.id })}
          testID="open-engine"
        />
      </Stack>
      {fits && (
        <IconButton
          icon="swap"
          label={t('garage.engine.install', { name })}
          onPress={() => setInstalling(true)}
          testID="install-spare"
        />
      )}
      {installing && <InstallMenu facts={facts} onClose={() => setInstalling(false)} />}
    </Inline>
  );
}

/** Someone with one kart and no spare sees none of this. */
export function Spares() {
  const { t } = useTranslation();
  const { karts, spares } = useStore((store) => store.paddock);
  const [adding, setAdding] = useState(false);
  const [withRetired, setWithRetired] = useState(false);
  const engines = spares.filter(isOwnEngine);
  const retired = engines.filter(({ engine }) => engine.retired);
  const shown = [...engines.filter(({ engine }) => !engine.retired), ...(withRetired ? retired : [])];
  const like = (karts.at(-1) ?? engines[0])?.type;
  if (!like || (karts.length < 2 && engines.length === 0)) return null;
  return (
    <>
      <Panel rows label={engines.length > 0 ? t('garage.engine.spares') : undefined}>
        {shown.map((facts) => (
          <SpareRow key={facts.engine.id} facts={facts} />
        ))}
        {!withRetired && retired.length > 0 && (
          <Row
            icon="retire"
            label={t('garage.engine.showRetired', { count: retired.length })}
            trailing={<Icon name="expand" tone="quiet" />}
            onPress={() => setWithRetired(true)}
            testID="show-retired"
          />
        )}
        <Row
          icon="add"
          label={t('garage.engine.addSpare')}
          trailing={null}
          onPress={() => setAdding(true)}
          testID="add-spare"
        />
      </Panel>
      {adding && <NewEngineDialog like={like} onClose={() => setAdding(false)} />}
    </>
  );
}
