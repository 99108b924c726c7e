import { useState } from 'react';
import type { Kart } from '../../core/records/kart';
import { useTranslation } from '../../i18n/useTranslation';
import { useKartFacts } from '../../state/answers/facts';
import { swapEngine } from '../../state/engines/engines';
import { useStore } from '../../state/store';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { engineTitle, inOneLine, typeText } from '../karts/names';
import { Dialog } from '../Page';
import { useBusy } from '../useBusy';
import { NewEngineDialog } from './EngineDialog';
import { peersOf } from './peers';

/** One tap on another engine puts it into this kart. */
export function SwapDialog({ kart, onClose }: { kart: Kart; onClose: () => void }) {
  const { t } = useTranslation();
  const paddock = useStore((store) => store.paddock);
  const own = useKartFacts(kart.id);
  const [adding, setAdding] = useState(false);
  const [, run] = useBusy();
  if (!own) return null;
  if (adding) return <NewEngineDialog like={own.type} kartId={kart.id} onClose={onClose} />;
  const swap = (engineId: string) =>
    run(
      async () =>
        (await swapEngine(kart.id, engineId, { text: t('garage.engine.swapped'), name: kart.name })) &&
        onClose(),
    );
  return (
    <Dialog title={t('garage.clash.another', { name: kart.name })} onClose={onClose}>
      <Text tone="quiet">{t('garage.engine.swapHint')}</Text>
      <Panel rows>
        {peersOf(own, [...paddock.spares, ...paddock.karts]).map((facts) => (
          <Row
            key={facts.kart?.id ?? facts.engine.id}
            icon={facts.kart ? 'swap' : 'engine'}
            label={
              facts.kart ? t('garage.engine.exchange', { name: facts.kart.name }) : engineTitle(facts, t)
            }
            detail={inOneLine(facts.kart && facts.engine.name, typeText(facts.type, t))}
            trailing={null}
            onPress={() => swap(facts.engine.id)}
            testID="swap-in"
          />
        ))}
        <Row icon="add" label={t('garage.engine.new')} onPress={() => setAdding(true)} testID="new-engine" />
      </Panel>
    </Dialog>
  );
}
