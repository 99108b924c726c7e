import { useState } from 'react';
import { canonicalPartName } from '../../core/parts/names';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { Choice } from '../../ui/Choice';
import { Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { DrawingButton } from '../drawings/DrawingButton';

/** No part can have this name, as part names are upper case. */
const OTHER = 'other';

type Props = {
  part: 'needle' | 'atomizer';
  offered: readonly string[];
  value: string;
  onChange: (value: string) => void;
};

/** The legal parts at hand, and "Other…" for any name. */
export function PartPicker({ part, offered, value, onChange }: Props) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const other = typing || !offered.includes(value);
  return (
    <Stack gap="s">
      <Choice
        label={t(`terms.field.${part}`)}
        aside={<DrawingButton drawing="parts" part={part} />}
        testID={part}
        options={[
          ...offered.map((name) => ({ value: name, label: name })),
          { value: OTHER, label: t('tune.other') },
        ]}
        value={other ? OTHER : value}
        onChange={(choice) => {
          setTyping(choice === OTHER);
          if (choice !== OTHER) onChange(choice);
        }}
        compact={offered.length > 4}
        perLine={Math.min(offered.length + 1, 3)}
      />
      {other && (
        <TextField
          label={t(`tune.typePart.${part}`)}
          testID={part}
          value={value}
          onChange={(text) => {
            setTyping(true);
            onChange(text);
          }}
          error={canonicalPartName(value) ? undefined : t('input.empty')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={typing}
          selectTextOnFocus
          maxLength={TEXT_LIMITS.part}
        />
      )}
    </Stack>
  );
}
