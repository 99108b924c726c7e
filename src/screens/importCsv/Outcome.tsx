import { useTranslation } from 'react-i18next';
import { dateOfEntry, type Entry, tuneOfEntry } from '../../core/logbook/entry';
import type { Plan } from '../../core/logbook/plan';
import type { Sheet } from '../../core/logbook/sheet';
import { Banner } from '../../ui/Banner';
import { Facts } from '../../ui/Facts';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { airSummary } from '../../widgets/air/airText';
import { engineName, needleText } from '../../widgets/tune/names';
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

export function Summary({ name, sheet, plan }: { name: string; sheet: Sheet; plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setups, runs, karts, tracks } = plan.records;
  const bad = plan.badRows.length;
  const lacking = plan.badRows[0]?.problems.flatMap((problem) =>
    problem.code === 'missing' && !sheet.columns.some(({ field }) => field === problem.field)
      ? problem.field
      : [],
  );
  const remarks = [
    plan.waiting > 0 && t('logbook.waiting', { count: plan.waiting }),
    plan.known > 0 && t('logbook.known', { count: plan.known }),
    karts.length > 0 && t('logbook.newKarts', { names: namesOf(karts) }),
    tracks.length > 0 && t('logbook.newTracks', { names: namesOf(tracks) }),
    sheet.rowsAbove > 0 && t('logbook.rowsAbove', { count: sheet.rowsAbove }),
  ].filter(Boolean);
  return (
    <Panel testID="import-summary">
      <Text variant="heading">{excerpt(name)}</Text>
      <Facts
        columns={3}
        facts={[
          { label: t('logbook.count.setups'), value: format.number(setups.length), testID: 'new-setups' },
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
}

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

export function Sample({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tune = tuneOfEntry(entry);
  const what = 'run' in entry ? t(`terms.verdict.${entry.run.verdict}`) : entry.setup.name;
  const list = (parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');
  return (
    <Inline gap="m" accessible testID="sample">
      <Plate plain size="small" value={String(tune.mainJet)} />
      <Stack gap="none" grow>
        <Text variant="strong">{list([format.date(dateOfEntry(entry)), entry.kart?.name, what])}</Text>
        <Text variant="small" tone="quiet">
          {list([engineName(tune, t), needleText(tune, t)])}
        </Text>
        <Text variant="small" tone="quiet">
          {airSummary(tune.weather, t, format, true)}
        </Text>
      </Stack>
    </Inline>
  );
}
