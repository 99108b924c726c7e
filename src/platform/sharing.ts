import { Share } from 'react-native';
import type { Sharing } from '../core/ports/device';

export const sharing: Sharing = {
  linkBase: () => 'carbtuner://',
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === 'dismissedAction' ? 'cancelled' : 'shared';
  },
};
