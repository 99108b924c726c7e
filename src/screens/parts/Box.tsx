import { useState } from 'react';
import type { Part } from '../../core/records/parts';
import { useTranslation } from '../../i18n/useTranslation';
import { saveParts } from '../../state/parts/parts';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Layout';
import { CheckRow } from '../../ui/Row';
import { Dialog } from '../../widgets/Page';
import { PartCell } from './PartCell';

/** More jets than there are karts never run short, so only a large team is offered more than the least. */
const COUNTS_OFFERED = { least: 9, most: 99 };

function CountDialog({ part, count, onClose }: { part: Part; count?: number; onClose: () => void }) {
  const { t } = useTranslation();
  const most = useStore(({ karts }) =>
    Math.min(COUNTS_OFFERED.most, Math.max(COUNTS_OFFERED.least, karts.length)),
  );
  const save = async (next: number | null) =>
    (await saveParts([{ ...part, available: next !== 0, count: next || null }])) && onClose();
  return (
    <Dialog title={`${t('terms.field.mainJet')} ${part.value}`} onClose={onClose}>
      <Choice
        label={t('parts.howMany')}
        testID="count"
        options={Array.from({ length: most + 1 }, (_, value) => ({ value, label: String(value) }))}
        value={part.available ? (count ?? null) : 0}
        onChange={save}
        perLine={5}
      />
      <Button label={t('parts.uncounted')} onPress={() => save(null)} testID="count-none" />
    </Dialog>
  );
}

/** The compartments. With `counts`, by size, they can be counted too. */
export function Box({ parts, counts }: { parts: readonly Part[]; counts?: ReadonlyMap<number, number> }) {
  const { t } = useTranslation();
  const [counting, setCounting] = useState(false);
  const [size, setSize] = useState<string | null>(null);
  const asked = parts.find(({ value }) => value === size);
  return (
    <Stack gap="s">
      {counts && (
        <CheckRow
          flush
          label={t('parts.count')}
          detail={t('parts.countDetail')}
          value={counting}
          onChange={setCounting}
          testID="count-jets"
        />
      )}
      <Inline wrap gap="none" style={{ margin: -3, alignItems: 'stretch' }}>
        {parts.map((part) => (
          <PartCell
            key={part.value}
            {...part}
            count={counts?.get(Number(part.value))}
            onCount={counting ? setSize : undefined}
          />
        ))}
      </Inline>
      {asked && <CountDialog part={asked} count={counts?.get(Number(size))} onClose={() => setSize(null)} />}
    </Stack>
  );
}
