import type { Sharing } from '../core/ports/device';

export const sharing: Sharing = {
  linkBase: () => `${location.origin}${location.pathname}#/`,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
