import type { Kart } from '../core/records/kart';
import { useTranslation } from '../i18n/useTranslation';
import { setKnownGood } from '../state/proofs/proofs';

/** Makes a proof of a setup for the kart's engine, and says so. */
export function useNameKnownGood() {
  const { t } = useTranslation();
  return ({ id, name }: Kart, setupId: string) =>
    setKnownGood(id, setupId, { text: t('garage.proof.knownGoodSet'), name });
}
