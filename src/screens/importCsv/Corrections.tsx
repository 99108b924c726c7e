import type { Correction } from '../../core/logbook/facts/plan';
import { useTranslation } from '../../i18n/useTranslation';
import type { Planned } from '../../state/logbook/plan';
import { isTicked, type Ticks, tickId } from '../../state/logbook/taken';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { useFormat } from '../../widgets/useFormat';
import { aspectName, aspectText, whenText } from './entryText';
import { FirstOf } from './FirstOf';

type Props = { plan: Planned; ticks: Ticks; onTick: (ticks: Ticks) => void };

/** Where the file and the app disagree: each value that differs, and the rows that were deleted here. */
export function Corrections({ plan: { corrections, deleted, owners }, ticks, onTick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const anyTicked = corrections.some((each) => isTicked(each, ticks));

  function rowOf(correction: Correction) {
    const { line, aspect, old, read, newer } = correction;
    const [from, to] = [old, read].map((entry) => aspectText(aspect, entry, owners, format, t) || '–');
    const which = [
      t('logbook.row', { line }),
      whenText(old, format),
      old.name || aspectText('kart', old, owners, format, t),
    ];
    return (
      <CheckRow
        key={tickId(correction)}
        label={t('logbook.fill.default', { field: aspectName(aspect, t), value: `${from} → ${to}` })}
        detail={which.filter(Boolean).join(' · ') + (newer ? `\n${t('logbook.changedHere')}` : '')}
        value={isTicked(correction, ticks)}
        onChange={(ticked) => onTick({ [tickId(correction)]: ticked })}
        testID="correction"
      />
    );
  }
  const tickAll = () => onTick(Object.fromEntries(corrections.map((each) => [tickId(each), !anyTicked])));

  return (
    <>
      {corrections.length > 0 && (
        <FirstOf items={corrections}>
          {(shown) => (
            <>
              <Panel rows label={t('logbook.corrections')}>
                {shown.map(rowOf)}
              </Panel>
              {corrections.length > 2 && (
                <Button
                  compact
                  kind="quiet"
                  label={t(anyTicked ? 'logbook.tickNone' : 'logbook.tickAll')}
                  onPress={tickAll}
                  testID="tick-all"
                />
              )}
            </>
          )}
        </FirstOf>
      )}
      {deleted.length > 0 && (
        <Panel rows>
          <CheckRow
            label={t('logbook.bringBack')}
            detail={t('logbook.deleted', { count: deleted.length })}
            value={ticks.deleted ?? false}
            onChange={(ticked) => onTick({ deleted: ticked })}
            testID="bring-back"
          />
        </Panel>
      )}
    </>
  );
}
