import { useState } from 'react';
import type { Plan } from '../../core/logbook/facts/plan';
import type { Answers } from '../../core/logbook/questions';
import { type DefaultFill, fillId } from '../../core/logbook/rows/findings';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { inRange, isWhole } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { Dialog } from '../../widgets/Page';
import { QuantityField } from '../../widgets/QuantityField';
import { useFormat } from '../../widgets/useFormat';
import { FirstOf } from './FirstOf';
import { Line } from './Line';
import { fillText, isPartFill } from './wording';

function FillDialog({ fill, onDone }: { fill: DefaultFill; onDone: (value?: string | number) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(fill.value));
  const [number, setNumber] = useState<number | null>(Number(fill.value));
  const label = t(`terms.field.${fill.field}`);
  const hint = t('logbook.fill.hint');
  const validNumber =
    !isPartFill(fill) &&
    number !== null &&
    inRange(fill.field, number) &&
    (!isWhole(fill.field) || Number.isInteger(number));
  const value = isPartFill(fill) ? text.trim() || undefined : validNumber ? number : undefined;
  return (
    <Dialog
      title={label}
      onClose={() => onDone()}
      footer={
        <Button
          kind="primary"
          label={t('common.done')}
          disabled={value === undefined}
          onPress={() => onDone(value)}
          testID="fill-done"
        />
      }
    >
      {isPartFill(fill) ? (
        <TextField
          label={label}
          hint={hint}
          value={text}
          onChange={setText}
          maxLength={TEXT_LIMITS.part}
          autoCapitalize="characters"
          testID={fill.field}
        />
      ) : (
        <QuantityField field={fill.field} hint={hint} value={number} onChange={setNumber} required />
      )}
    </Dialog>
  );
}

export function Fills({ fills, onAnswer }: { fills: Plan['fills']; onAnswer: (answers: Answers) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<DefaultFill | null>(null);
  // Defaults are never hidden behind "Show more": the user has to see each before importing.
  const defaults = fills.flatMap(({ fill, rows }) => (fill.from === 'default' ? { fill, rows } : []));
  const others = fills.filter(({ fill }) => fill.from !== 'default');
  const assumesAir = defaults.some(({ fill }) => ['seaLevelPressureHpa', 'humidityPct'].includes(fill.field));
  const words = ({ fill, rows }: Plan['fills'][number]) => ({
    label: fillText(fill, format, t),
    detail: t('logbook.rows', { count: rows }),
  });
  const panel = (shown: typeof others) => (
    <Panel rows label={t('logbook.filled')} testID="fills">
      {defaults.map((item) => (
        <Row
          key={words(item).label}
          {...words(item)}
          trailing={<Icon name="edit" tone="quiet" size={20} />}
          onPress={() => setEditing(item.fill)}
          testID={`fill-${item.fill.field}`}
        />
      ))}
      {shown.map((item) => (
        <Line key={words(item).label} {...words(item)} />
      ))}
    </Panel>
  );
  if (fills.length === 0) return null;
  return (
    <>
      {assumesAir && <Banner tone="caution" text={t('logbook.assumedAir')} testID="assumed-air" />}
      <FirstOf items={others}>{panel}</FirstOf>
      {editing && (
        <FillDialog
          fill={editing}
          onDone={(value) => {
            if (value !== undefined) onAnswer({ [fillId(editing.field)]: value });
            setEditing(null);
          }}
        />
      )}
    </>
  );
}
