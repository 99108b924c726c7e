import { useState } from 'react';
import { FIELDS } from '../../core/logbook/columns/fields';
import { assignField, type Column, unitsFor } from '../../core/logbook/columns/headings';
import { UNITS } from '../../core/units/units';
import { useTranslation } from '../../i18n/useTranslation';
import type { Planned } from '../../state/logbook/plan';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Dialog } from '../../widgets/Page';
import { excerpt, fieldName } from './wording';

/** What is chosen most stands first. Only an export has exact values, and they are always recognised. */
const OFFERED = [
  ...(['note', 'ignore'] as const),
  ...FIELDS.filter((field) => field !== 'note' && field !== 'ignore' && field !== 'record'),
];

type Props = { plan: Planned; onChange: (columns: Column[]) => void };

export function ColumnList({ plan, onChange }: Props) {
  const { columns } = plan.choices;
  const { t } = useTranslation();
  const [editing, setEditing] = useState<number | null>(null);
  const exampleOf = (index: number) =>
    excerpt(plan.sheet.rows.find(({ cells }) => cells[index])?.cells[index]);
  const unitAt = (index: number) => (plan.units[index]?.length === 1 ? plan.units[index][0] : undefined);
  const nameOf = ({ header }: Column, index: number) =>
    excerpt(header) || t('logbook.unnamedColumn', { number: index + 1 });

  function meaningOf({ field }: Column, index: number): string {
    const unit = UNITS[unitAt(index) ?? 'none'].symbol;
    const name = fieldName(field, t);
    const count = plan.noted[index] ?? 0;
    const readAs = unit ? t('logbook.withUnit', { field: name, unit }) : name;
    const meaning = [readAs, exampleOf(index)].filter(Boolean).join(' · ');
    return count > 0 ? `${meaning}\n${t('logbook.noted', { count })}` : meaning;
  }

  const edited = editing === null ? undefined : columns[editing];
  const close = () => setEditing(null);
  return (
    <>
      <Panel rows label={t('logbook.columns')}>
        {columns.map(
          (column, index) =>
            (column.header !== '' || exampleOf(index) !== '') && (
              <Row
                key={index}
                label={nameOf(column, index)}
                detail={meaningOf(column, index)}
                onPress={() => setEditing(index)}
                testID="column"
              />
            ),
        )}
      </Panel>
      {editing !== null && edited && (
        <Dialog
          title={nameOf(edited, editing)}
          onClose={close}
          footer={<Button kind="primary" label={t('common.done')} onPress={close} testID="column-done" />}
        >
          {exampleOf(editing) ? (
            <Text tone="quiet">{t('logbook.example', { example: exampleOf(editing) })}</Text>
          ) : null}
          {unitsFor(edited.field).length > 1 && (
            <Choice
              compact
              label={t('logbook.unit')}
              options={unitsFor(edited.field).map((value) => ({ value, label: UNITS[value].symbol }))}
              value={edited.unit ?? unitAt(editing) ?? null}
              onChange={(unit) =>
                onChange(columns.map((column) => (column === edited ? { ...column, unit } : column)))
              }
              testID="unit"
            />
          )}
          <Choice
            compact
            label={t('logbook.readAs')}
            options={OFFERED.map((value) => ({ value, label: fieldName(value, t) }))}
            value={edited.field}
            onChange={(field) => onChange(assignField(columns, editing, field))}
            testID="field"
          />
        </Dialog>
      )}
    </>
  );
}
