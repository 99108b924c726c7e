import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isNameTaken } from '../../core/garage/names';
import type { Kart } from '../../core/records/kart';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { renameKart } from '../../state/karts/karts';
import { useStore } from '../../state/store';
import { TextField } from '../../ui/TextField';

/** Saved when the field or the page is left, so that no half-typed name is ever the kart's. */
export function KartName({ kart }: { kart: Kart }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const taken = useStore(({ karts }) => typed !== null && isNameTaken(typed, karts, kart.id));
  const empty = typed?.trim() === '';
  const save = useLatestCallback(async () => {
    const exists = useStore.getState().karts.some(({ id }) => id === kart.id);
    if (typed === null || empty || taken || !exists) return;
    if (await renameKart(kart.id, typed)) setTyped((now) => (now === typed ? null : now));
  });
  useEffect(() => () => void save(), [save]);
  return (
    <TextField
      label={t('terms.field.name')}
      value={typed ?? kart.name}
      onChange={setTyped}
      onBlur={save}
      error={empty ? t('garage.nameEmpty', { name: kart.name }) : taken ? t('garage.nameTaken') : undefined}
      maxLength={TEXT_LIMITS.name}
      testID="name"
    />
  );
}
