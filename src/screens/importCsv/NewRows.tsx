import type { Entry } from '../../core/logbook/entry';
import type { Aspect } from '../../core/logbook/facts/differences';
import { useTranslation } from '../../i18n/useTranslation';
import type { Planned } from '../../state/logbook/plan';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { needleText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { aspectText } from './entryText';
import { FirstOf } from './FirstOf';

const list = (...parts: unknown[]) => parts.filter(Boolean).join(' · ');

function Sample({ entry, owners }: { entry: Entry } & Pick<Planned, 'owners'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = (aspect: Aspect) => aspectText(aspect, entry, owners, format, t);
  return (
    <Inline gap="m" accessible testID="sample">
      <Plate plain size="small" value={String(entry.mainJet)} />
      <Stack gap="none" grow>
        <Text variant="strong">
          {list(text('date'), text('kart'), entry.name, text('verdict'), entry.wet && text('wet'))}
        </Text>
        <Text variant="small" tone="quiet">
          {list(text('engine'), needleText(entry, t))}
        </Text>
        <Text variant="small" tone="quiet">
          {list(text('track'), text('air') || t('logbook.noAir'))}
        </Text>
      </Stack>
    </Inline>
  );
}

/** How the new rows were read. */
export function NewRows({ plan: { added, owners } }: { plan: Planned }) {
  const { t } = useTranslation();
  return (
    <FirstOf items={added} atFirst={6}>
      {(shown) => (
        <Panel label={t('logbook.samples')}>
          {shown.map(({ line, entry }) => (
            <Sample key={line} entry={entry} owners={owners} />
          ))}
        </Panel>
      )}
    </FirstOf>
  );
}
