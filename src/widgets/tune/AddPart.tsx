import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuledPart } from '../../core/parts/legality';
import { readPart } from '../../core/parts/typedPart';
import { RANGES, TEXT_LIMITS } from '../../core/records/ranges';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';

type Props = { kind: RuledPart; onAdd: (value: string | number) => Promise<boolean>; testID: string };

/** A field and a button that add a part to a list. The text stays if it is not stored. */
export function AddPart({ kind, onAdd, testID }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);
  const named = kind === 'needle' || kind === 'atomizer';
  const label = t(`parts.add.${kind}`);

  async function add() {
    const value = readPart(kind, text);
    setRefused(value === null);
    if (value !== null && (await onAdd(value))) setText('');
  }

  const error = named
    ? t('input.empty')
    : t(kind === 'idleJet' ? 'parts.wholeSize' : 'input.outOfRange', RANGES[kind]);
  return (
    <Field label={label} error={refused ? error : undefined} testID={testID}>
      <Inline>
        <Stack grow>
          <TextField
            hideLabel
            label={label}
            value={text}
            onChange={setText}
            onSubmitEditing={add}
            inputMode={named ? 'text' : 'decimal'}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={TEXT_LIMITS.part}
            testID={testID}
          />
        </Stack>
        <Stack>
          <Button icon="add" label={t('common.add')} onPress={add} testID={`${testID}-add`} />
        </Stack>
      </Inline>
    </Field>
  );
}
