import { useMemo, useState } from 'react';
import { FACT_KINDS, type Kind } from '../../core/facts/kinds';
import { useTranslation } from '../../i18n/useTranslation';
import type { Backup } from '../../state/backup/open';
import { Choice } from '../../ui/Choice';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { CountTable } from './CountTable';
import { JoinOffers } from './JoinOffers';
import { RestoreDialog } from './RestoreDialog';

const MODES = ['merge', 'replace'] as const;

type Props = { backup: Backup; here: (kind: Kind) => number; onClose: () => void };

export function RestorePreview({ backup, here, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWhole = backup.settings !== null;
  // With nothing here there is nothing to choose, and replacing brings the preferences too.
  const fresh = FACT_KINDS.every((kind) => here(kind) === 0);
  const [mode, setMode] = useState<(typeof MODES)[number]>(fresh && isWhole ? 'replace' : 'merge');
  const [joins, setJoins] = useState<Record<string, boolean>>({});
  const restore = useMemo(() => ({ mode, backup, joins }), [mode, backup, joins]);

  return (
    <RestoreDialog
      title={t(isWhole ? 'data.restore.title' : 'weekend.receive')}
      restore={restore}
      fresh={fresh}
      onClose={onClose}
    >
      {(effect) => (
        <>
          <Text tone="quiet">{t('data.restore.made', { when: format.dateTime(backup.exportedAt) })}</Text>
          {!fresh && isWhole && (
            <Choice
              compact
              label={t('data.restore.mode')}
              options={MODES.map((value) => ({ value, label: t(`data.restore.${value}`) }))}
              value={mode}
              onChange={setMode}
              hint={t(`merge.explained.${mode}`)}
              perLine={2}
              testID="restoreMode"
            />
          )}
          {(fresh || mode === 'replace') && (
            <CountTable records={backup.records} here={fresh ? null : here} />
          )}
          {effect && (
            <JoinOffers
              namesakes={effect.namesakes}
              records={backup.records}
              joins={joins}
              onChange={setJoins}
            />
          )}
        </>
      )}
    </RestoreDialog>
  );
}
