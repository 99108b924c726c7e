import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { setReference } from '../../state/proofs/proofs';
import { services } from '../../state/services';
import { deleteSetup, duplicateSetup, setHidden } from '../../state/setups/setups';
import { Menu } from '../Menu';
import { setupName } from './setupName';

type Props = {
  setup: Setup;
  onClose: () => void;
  onDeleted?: () => void;
  onDuplicated: (copyId: string) => void;
};

export function SetupMenu({ setup, onClose, onDeleted, onDuplicated }: Props) {
  const { t } = useTranslation();
  const { id, isReference, hidden } = setup;
  const name = setupName(setup, t);

  async function duplicate() {
    const copyId = await duplicateSetup(id, t('setup.copyName', { name }));
    if (copyId) onDuplicated(copyId);
  }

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
          onPress: duplicate,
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
          detail: isReference ? t('setup.leavesNoReference') : undefined,
          testID: 'delete',
          onPress: async () => (await deleteSetup(id)) && onDeleted?.(),
        },
      ]}
    />
  );
}
