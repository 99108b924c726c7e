import { useTranslation } from 'react-i18next';
import type { Setup } from '../../core/records/setup';
import { services } from '../../state/services';
import { deleteSetup, duplicateSetup, setHidden, setReference } from '../../state/setups/setups';
import { useKartTrusting } from '../../state/trusted';
import { Menu } from '../Menu';
import { setupName } from './setupName';

type Props = { setup: Setup; onClose: () => void; onDeleted?: () => void };

export function SetupMenu({ setup, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const { id, isReference, hidden } = setup;
  const name = setupName(setup, t);
  const kart = useKartTrusting(id);
  return (
    <Menu
      title={name}
      onClose={onClose}
      items={[
        {
          icon: 'reference',
          label: t(isReference ? 'setup.clearReference' : 'setup.setReference'),
          testID: isReference ? 'clear-reference' : 'set-reference',
          onPress: () => setReference(isReference ? null : id),
        },
        {
          icon: 'edit',
          label: t('common.edit'),
          testID: 'menu-edit',
          onPress: () => services().navigator.open('wizard', { setupId: id }),
        },
        {
          icon: 'duplicate',
          label: t('setup.duplicate'),
          testID: 'duplicate',
          onPress: () => duplicateSetup(id, t('setup.copyName', { name })),
        },
        {
          icon: hidden ? 'show' : 'hide',
          label: t(hidden ? 'setup.show' : 'setup.hide'),
          testID: hidden ? 'show' : 'hide',
          onPress: () => setHidden(id, !hidden),
        },
        {
          icon: 'remove',
          danger: true,
          label: t('common.delete'),
          detail: kart && t('board.losesKnownGood', { name: kart.name }),
          testID: 'delete',
          onPress: async () => (await deleteSetup(id)) && onDeleted?.(),
        },
      ]}
    />
  );
}
