import { replaceEqualDeep } from '@tanstack/react-query';
import { lazy, memo, Suspense, startTransition, use, useRef, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTranslation } from '../../i18n/useTranslation';
import { useNow } from '../../state/here/clock';
import { useLastOfAll } from '../../ui/Later';
import { InSight } from '../../ui/onTop';
import { Panel } from '../../ui/Panel';
import { useNarrow, useTextScale } from '../../ui/textScale';
import { useWide } from '../../ui/theme';
import { type NamedEntry, ROWS_IN_VIEW, useEntries, useEntriesSoon } from './entries';
import { type Gist, gistOf } from './gist';
import { KartRow, type RowLayout } from './KartRow';
import type { OnRowAction } from './RowKeys';
import { fit } from './record';
import { useVerdicts } from './useVerdicts';

const KartCard = lazy(async () => ({ default: (await import('./KartCard')).KartCard }));

/** How many rows with a large plate show without scrolling. */
const LARGE_ROWS = { phone: 2, wide: 3 };

function useRowLayout(rows: number): RowLayout {
  const [wide, narrow, scale] = [useWide(), useNarrow(), useTextScale()];
  if (narrow || scale > 1) return 'small';
  return rows <= LARGE_ROWS[wide ? 'wide' : 'phone'] ? 'large' : 'tight';
}

const Rows = memo(function Rows({ entries, onAction }: { entries: NamedEntry[]; onAction: OnRowAction }) {
  const layout = useRowLayout(entries.length);
  const now = useNow();
  const gists = useRef<Gist[]>([]);
  gists.current = replaceEqualDeep(
    gists.current,
    entries.map((entry) => gistOf(entry, now)),
  );
  const behind = useLastOfAll(gists.current);
  const drawn = gists.current.map((gist, row) =>
    row >= ROWS_IN_VIEW && behind[row]?.id === gist.id ? behind[row] : gist,
  );
  return (
    <Panel rows>
      {drawn.map((gist) => (
        <KartRow key={gist.id} gist={gist} layout={layout} onAction={onAction} />
      ))}
    </Panel>
  );
});

export function KartRows() {
  const { getEntries, question } = useEntries();
  const catchingUp = useLastOfAll(question) !== question;
  const { t } = useTranslation();
  const verdicts = useVerdicts();
  const [open, setOpen] = useState<{ id: string; notSure: boolean } | null>(null);
  if (!use(InSight) && open) setOpen(null);
  const opened = open && getEntries().find(({ id }) => id === open.id);

  const onAction = useLatestCallback<OnRowAction>((id, action) => {
    const entry = getEntries().find((each) => each.id === id);
    if (!entry) return;
    // Outside a transition, React holds a card whose script had to be fetched back for 300 ms.
    if (action === 'open' || action === 'notSure')
      startTransition(() => setOpen({ id, notSure: action === 'notSure' }));
    else if (action !== 'fitted') verdicts.give(entry, action);
    else if (entry.toFit) fit(entry, entry.toFit, t);
  });

  return (
    <>
      <View id="kart-rows" aria-busy={catchingUp}>
        <Rows entries={useEntriesSoon()} onAction={onAction} />
      </View>
      <Suspense>
        {opened && (
          <KartCard
            entry={opened}
            question={question}
            notSure={open.notSure}
            onJudge={verdicts.give}
            onClose={() => setOpen(null)}
          />
        )}
      </Suspense>
      {verdicts.question}
    </>
  );
}
