import { memo } from 'react';
import type { Plan } from '../../core/logbook/facts/plan';
import { useTranslation } from '../../i18n/useTranslation';
import type { Planned } from '../../state/logbook/plan';
import { Banner } from '../../ui/Banner';
import { Facts } from '../../ui/Facts';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useFormat } from '../../widgets/useFormat';
import { FirstOf } from './FirstOf';
import { Line } from './Line';
import { excerpt, fieldName, problemText } from './wording';

const NAMES_SHOWN = 12;

const namesOf = (items: readonly { name: string }[]) =>
  items
    .slice(0, NAMES_SHOWN + 1)
    .map(({ name }, index) => (index < NAMES_SHOWN ? name : '…'))
    .join(', ');

/** Memoised, since it goes through every row. */
export const Summary = memo(function Summary({ name, plan }: { name: string; plan: Planned }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = plan.added.map(({ entry }) => entry);
  const { karts, tracks } = plan.owners.neededBy(entries);
  const runs = entries.filter(({ kind }) => kind === 'runs');
  const wet = runs.filter((run) => run.wet).length;
  const bad = plan.badRows.length;
  const lacking = plan.badRows[0]?.problems.flatMap((problem) =>
    problem.code === 'missing' && !plan.choices.columns.some(({ field }) => field === problem.field)
      ? problem.field
      : [],
  );
  const remarks = [
    plan.waiting > 0 && t('logbook.waiting', { count: plan.waiting }),
    wet > 0 && t('logbook.wetRuns', { count: wet }),
    plan.known > 0 && t('logbook.known', { count: plan.known }),
    karts.length > 0 && t('logbook.newKarts', { names: namesOf(karts) }),
    tracks.length > 0 && t('logbook.newTracks', { names: namesOf(tracks) }),
    plan.sheet.rowsAbove > 0 && t('logbook.rowsAbove', { count: plan.sheet.rowsAbove }),
  ].filter(Boolean);
  return (
    <Panel testID="import-summary">
      <Text variant="heading">{excerpt(name)}</Text>
      <Facts
        columns={3}
        facts={[
          {
            label: t('logbook.count.setups'),
            value: format.number(entries.length - runs.length),
            testID: 'new-setups',
          },
          { label: t('logbook.count.runs'), value: format.number(runs.length), testID: 'new-runs' },
          {
            label: t('logbook.count.bad'),
            value: format.number(bad),
            tone: bad ? 'lean' : 'ink',
            testID: 'bad-rows',
          },
        ]}
      />
      {remarks.length > 0 && <Text variant="small">{remarks.join('\n')}</Text>}
      {lacking?.map((field) => (
        <Banner key={field} tone="caution" text={t('logbook.lacksColumn', { field: fieldName(field, t) })} />
      ))}
    </Panel>
  );
});

export function BadRows({ badRows }: Pick<Plan, 'badRows'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FirstOf items={badRows}>
      {(shown) => (
        <Panel rows label={t('logbook.badRows')}>
          {shown.map(({ line, problems }) => (
            <Line
              key={line}
              label={t('logbook.row', { line })}
              detail={problems.map((problem) => problemText(problem, format, t)).join('\n')}
              testID="bad-row"
            />
          ))}
        </Panel>
      )}
    </FirstOf>
  );
}
