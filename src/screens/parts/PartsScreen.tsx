import { useState } from 'react';
import { CATALOGUE } from '../../catalog/parts';
import { PRESETS } from '../../catalog/presets';
import { PART_KINDS, type PartKind } from '../../core/records/parts';
import { FAMILIES, type Family } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { deletePart, keepOnlyParts, saveParts } from '../../state/parts/parts';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Page } from '../../widgets/Page';
import { AddParts } from '../../widgets/parts/AddParts';
import { Box } from './Box';
import { Needles } from './Needles';
import { Shortcuts } from './Shortcuts';

export function PartsScreen() {
  const { t } = useTranslation();
  const presetId = useStore(
    (state) => state.preferences.defaultEngineId ?? state.paddock.entrants[0]?.type.presetId,
  );
  const [family, setFamily] = useState<Family>(presetId ? PRESETS[presetId].family : 'rotax');
  const [kind, setKind] = useState<PartKind>('mainJet');
  const { stock, jetCounts } = useModel();
  const parts = [...stock[family][kind]].map(([value, available]) => ({
    family,
    kind,
    value,
    available,
  }));
  const own = parts.filter(({ value }) => !CATALOGUE[kind].includes(value));

  return (
    <Page title={t('parts.title')} help="parts" testID="parts">
      <Stack gap="s">
        <Choice
          compact
          label={t('terms.field.family')}
          testID="family"
          options={FAMILIES.map((value) => ({ value, label: t(`terms.family.${value}`) }))}
          value={family}
          onChange={setFamily}
          perLine={2}
        />
        <Choice
          compact
          label={t('parts.kind')}
          testID="kind"
          options={PART_KINDS.map((value) => ({ value, label: t(`terms.field.${value}`) }))}
          value={kind}
          onChange={setKind}
          perLine={2}
        />
      </Stack>
      <Stack gap="s">
        <Text testID="parts-count">
          {t('parts.atHand', {
            have: parts.filter(({ available }) => available).length,
            total: parts.length,
          })}
        </Text>
        <Shortcuts mainJets={kind === 'mainJet'} keepOnly={(test) => keepOnlyParts(parts, test)} />
      </Stack>
      {kind === 'needle' ? (
        <Needles family={family} />
      ) : (
        <Box
          key={`${family} ${kind}`}
          parts={parts}
          counts={kind === 'mainJet' ? jetCounts[family] : undefined}
        />
      )}
      {kind !== 'mainJet' && (
        <AddParts
          key={kind}
          kind={kind}
          testID="own-part"
          onAdd={(values) =>
            saveParts(values.map((value) => ({ family, kind, value: String(value), available: true })))
          }
        />
      )}
      {own.map((part) => (
        <Button
          key={part.value}
          compact
          icon="remove"
          label={t('parts.remove', { part: part.value })}
          onPress={() => deletePart(part)}
          testID={`remove-${part.value}`}
        />
      ))}
    </Page>
  );
}
