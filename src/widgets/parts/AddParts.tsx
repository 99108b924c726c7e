import { useState } from 'react';
import type { RuledPart } from '../../core/parts/legality';
import { readParts } from '../../core/parts/typedPart';
import { RANGES, TEXT_LIMITS } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';

type Props = { kind: RuledPart; onAdd: (values: (string | number)[]) => Promise<boolean>; testID: string };

/** A field and a button that add one part or several to a list. The text stays if it is not stored. */
export function AddParts({ kind, onAdd, testID }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string | null>(null);
  const named = kind === 'needle' || kind === 'atomizer';
  const label = t(`parts.add.${kind}`);

  async function add() {
    const values = readParts(kind, text);
    setRefused(values ? null : text);
    if (values && (await onAdd(values))) setText('');
  }

  const error = named
    ? t('parts.badName', { max: TEXT_LIMITS.part })
    : t(kind === 'idleJet' ? 'parts.wholeSize' : 'input.outOfRange', RANGES[kind]);
  return (
    <Field label={label} error={refused === text ? error : undefined} testID={testID}>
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
            maxLength={TEXT_LIMITS.name}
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
