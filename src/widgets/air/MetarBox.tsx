import { useState } from 'react';
import { type Metar, type MetarRefusal, readMetar } from '../../core/weather/metar';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { HelpButton } from '../Page';

export function MetarBox({ onRead }: { onRead: (metar: Metar) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<MetarRefusal | null>(null);

  function read() {
    const reading = readMetar(text);
    if (reading.ok) onRead(reading);
    else setRefusal(reading.reason);
  }

  return (
    <Stack gap="s">
      <TextField
        multiline
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('air.metar.label')}
        hint={t('air.metar.hint')}
        error={refusal ? t(`air.metar.refused.${refusal}`) : undefined}
        value={text}
        onChange={(next) => {
          setText(next);
          setRefusal(null);
        }}
        testID="metar"
      />
      <Inline>
        <Button label={t('air.metar.use')} onPress={read} disabled={!text.trim()} testID="use-metar" />
        <HelpButton topic="metar" testID="help-metar" />
      </Inline>
    </Stack>
  );
}
