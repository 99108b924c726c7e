import { doubtfulShare } from '../data';
import type { Tour } from './tour';

export const sharing: Tour = async (app, visit) => {
  await app.restart('receive');
  await visit('receive-empty', 'shared-text');
  await app.type('shared-text', 'See you on Sunday');
  await visit('receive-refused', 'shared-text-error');
  await app.type('shared-text', doubtfulShare({ mainJet: 105 }));
  await visit('receive-preview', 'shared-setup');
  await app.tap('confirm');
  await app.tap('setup-row');
  await app.tap('share-setup');
  await visit('share', 'qr-code');
};
