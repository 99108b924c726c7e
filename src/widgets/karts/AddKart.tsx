import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameType } from '../../core/records/pick';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { EngineType } from '../../core/records/tune';
import { isEngineComplete } from '../../core/tuneDraft';
import { useModel } from '../../state/answers/model';
import { createKart } from '../../state/karts/karts';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { KnownGoodChoice } from '../KnownGoodChoice';
import { Dialog } from '../Page';
import { EngineFields } from '../tune/EngineFields';
import { engineName } from '../tune/names';
import { useBusy } from '../useBusy';

export function AddKart({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const model = useModel();
  const [name, setName] = useState('');
  const [engine, setEngine] = useState<EngineType>({ presetId: 'rotax-senior', evo: true, restrictor: null });
  const [knownGood, setKnownGood] = useState<(EngineType & { id: string }) | null>(null);
  const [busy, run] = useBusy();
  const setupId = knownGood && isSameType(knownGood, engine) ? knownGood.id : null;
  const add = () =>
    run(async () => (await createKart(name.trim() || engineName(engine, t), engine, setupId)) && onClose());
  return (
    <Dialog
      title={t('board.addKart')}
      onClose={onClose}
      unsaved={name.trim() !== ''}
      footer={
        <Button
          kind="primary"
          label={t('common.add')}
          disabled={busy || !isEngineComplete(engine, model)}
          onPress={add}
          testID="confirm"
        />
      }
    >
      <TextField
        label={t('terms.field.name')}
        placeholder={engineName(engine, t)}
        value={name}
        onChange={setName}
        maxLength={TEXT_LIMITS.name}
        testID="name"
      />
      <EngineFields engine={engine} onChange={setEngine} />
      <KnownGoodChoice engine={engine} value={setupId} onChange={setKnownGood} />
    </Dialog>
  );
}
