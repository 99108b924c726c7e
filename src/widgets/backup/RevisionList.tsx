import { useMemo, useState } from 'react';
import type { FactKind, Revision } from '../../core/facts/kinds';
import { noticeable } from '../../core/merge/noticeable';
import { useTranslation } from '../../i18n/useTranslation';
import type { Effect } from '../../state/actions/write';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { changeTexts } from './changeText';
import { recordText, type Wording } from './recordText';

/** What bears most on a jet comes first. */
const ORDER: readonly FactKind[] = [
  'karts',
  'team',
  'proofs',
  'runs',
  'fittings',
  'setups',
  'tracks',
  'engines',
  'fuels',
  'parts',
  'rules',
  'notes',
  'readings',
  'changes',
];
const FIRST_LINES = 3;
const MORE_LINES = 50;

const FATES = ['deleted', 'changed', 'added'] as const;
const fateOf = ({ kind, before, after }: Revision) => {
  // Before anyone has changed the team's choices, the defaults stand in for them.
  if ((before && after) || kind === 'team') return 'changed';
  return after ? 'added' : 'deleted';
};

function Group({
  kind,
  revisions,
  wording,
}: {
  kind: FactKind;
  revisions: readonly Revision[];
  wording: Wording;
}) {
  const { t, format } = wording;
  const [shown, setShown] = useState(kind === 'changes' || kind === 'readings' ? 0 : FIRST_LINES);
  return (
    <Stack gap="xs" testID={`revised-${kind}`}>
      <Text variant="strong">{`${t(`merge.list.${kind}`)} · ${format.number(revisions.length)}`}</Text>
      {revisions.slice(0, shown).map((revision) => (
        <Stack key={revision.id} gap="none">
          {kind !== 'team' && <Text variant="small">{recordText(revision, wording)}</Text>}
          {changeTexts(revision, wording).map((text) => (
            <Text key={text} variant="smallStrong">
              {text}
            </Text>
          ))}
        </Stack>
      ))}
      {shown > 0 && shown < revisions.length && (
        <Button
          compact
          kind="quiet"
          icon="expand"
          label={t('merge.more', { number: format.number(revisions.length - shown) })}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Stack>
  );
}

/** What will be deleted, changed and added, in names and values. */
export function RevisionList({ effect }: { effect: Effect }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat(), before: useStore(), after: effect.store };
  const sections = useMemo(() => {
    const all = noticeable(effect.revisions);
    return FATES.map((fate) => {
      const own = all.filter((revision) => fateOf(revision) === fate);
      const groups = ORDER.map((kind) => ({
        kind,
        revisions: own.filter((revision) => revision.kind === kind),
      }));
      return { fate, groups: groups.filter(({ revisions }) => revisions.length > 0) };
    }).filter(({ groups }) => groups.length > 0);
  }, [effect]);

  if (sections.length === 0) return <Text variant="smallStrong">{t('data.restore.nothingNew')}</Text>;
  return sections.map(({ fate, groups }) => (
    <Panel key={fate} label={t(`merge.${fate}`)} testID={`will-be-${fate}`}>
      {groups.map((group) => (
        <Group key={group.kind} {...group} wording={wording} />
      ))}
    </Panel>
  ));
}
