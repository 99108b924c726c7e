import { useTranslation } from 'react-i18next';
import type { Kart } from '../core/records/kart';
import { setKnownGood } from '../state/karts/karts';

/** Makes a setup the kart's known-good one, and says so, along with the end of a target. */
export function useNameKnownGood() {
  const { t } = useTranslation();
  return ({ id, target }: Kart, setupId: string) =>
    setKnownGood(id, setupId, { text: t('board.knownGoodSet'), also: target ? 'targetDropped' : undefined });
}
