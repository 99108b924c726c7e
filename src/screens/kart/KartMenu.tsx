import { useState } from 'react';
import type { Kart } from '../../core/records/kart';
import type { EngineType } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { NewEngineDialog } from '../../widgets/engines/EngineDialog';
import { JoinKarts } from '../../widgets/karts/JoinDialog';
import { typeText, vehicleOf } from '../../widgets/karts/names';
import { Menu } from '../../widgets/Menu';

/** What is seldom needed: a first spare, and joining a kart that was entered twice. */
export function KartMenu({ kart, type }: { kart: Kart; type: EngineType }) {
  const { t } = useTranslation();
  const karts = useStore(({ paddock }) => paddock.karts);
  const [open, setOpen] = useState<'menu' | 'spare' | Kart | null>(null);
  const close = () => setOpen(null);
  const joins = karts.map(
    ({ kart: other, type: itsType }) =>
      other !== null &&
      other.id !== kart.id &&
      vehicleOf(itsType) === vehicleOf(type) && {
        key: other.id,
        icon: 'join' as const,
        label: t('garage.join.with', { name: other.name }),
        detail: typeText(itsType, t),
        testID: 'join-kart',
        onPress: () => setOpen(other),
      },
  );
  return (
    <>
      <IconButton icon="more" label={t('common.more')} onPress={() => setOpen('menu')} testID="kart-menu" />
      {open === 'menu' && (
        <Menu
          title={kart.name}
          onClose={close}
          items={[
            {
              icon: 'add',
              label: t('garage.engine.addSpare'),
              testID: 'add-own-spare',
              onPress: () => setOpen('spare'),
            },
            ...joins,
          ]}
        />
      )}
      {open === 'spare' && <NewEngineDialog like={type} onClose={close} />}
      {/* The joined kart may go on under the other's id, which leaves this page without one. */}
      {open && typeof open === 'object' && (
        <JoinKarts kept={kart} other={open} onClose={close} onJoined={() => services().navigator.back()} />
      )}
    </>
  );
}
