import { useTranslation } from '../../i18n/useTranslation';
import { swapEngine } from '../../state/engines/engines';
import { useStore } from '../../state/store';
import { engineTitle, inOneLine, typeText } from '../karts/names';
import { Menu } from '../Menu';
import { type OwnEngine, peersOf } from './peers';

/** One tap on a kart puts this spare into it. */
export function InstallMenu({ facts, onClose }: { facts: OwnEngine; onClose: () => void }) {
  const { t } = useTranslation();
  const karts = useStore(({ paddock }) => paddock.karts);
  return (
    <Menu
      title={t('garage.engine.install', { name: engineTitle(facts, t) })}
      onClose={onClose}
      items={peersOf(facts, karts).map(
        ({ kart, engine, type }) =>
          kart !== null && {
            key: kart.id,
            label: kart.name,
            detail: inOneLine(engine.name, typeText(type, t)),
            testID: 'install-in',
            onPress: () =>
              swapEngine(kart.id, facts.engine.id, { text: t('garage.engine.swapped'), name: kart.name }),
          },
      )}
    />
  );
}
