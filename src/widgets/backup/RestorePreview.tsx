import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type RestoreMode, type RestoreOffer, restoreBackup } from '../../state/backup/backup';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Dialog } from '../Page';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';

const LISTS = ['setups', 'notes', 'changes', 'tracks', 'karts', 'runs'] as const;
const MODES = ['merge', 'replace'] as const;
const COLUMNS = ['inBackup', 'here', 'after'] as const;

/** Four columns have to share a phone's width. */
const TABLE_SCALE = 1.3;

function countsOf({ backup, comparison }: RestoreOffer, mode: RestoreMode) {
  return LISTS.map((name) => {
    const inBackup = backup[name].length;
    const { here = 0, added = inBackup } = comparison?.lists.find((list) => list.name === name) ?? {};
    return { name, inBackup, here, after: mode === 'merge' ? here + added : inBackup };
  }).filter(({ name, inBackup, here }) => name === 'setups' || inBackup + here > 0);
}

function CountTable({ counts }: { counts: ReturnType<typeof countsOf> }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel>
      <Inline gap="xs" aria-hidden style={styles.heads}>
        {COLUMNS.map((column) => (
          <Text key={column} variant="small" tone="quiet" maxScale={TABLE_SCALE} style={styles.count}>
            {t(`data.restore.${column}`)}
          </Text>
        ))}
      </Inline>
      {counts.map((row) => (
        <Inline
          key={row.name}
          gap="xs"
          accessible
          role="group"
          aria-label={t('data.restore.row', { ...row, list: t(`data.list.${row.name}`) })}
          testID={`restore-${row.name}`}
        >
          <Text maxScale={TABLE_SCALE} style={styles.name}>
            {t(`data.list.${row.name}`)}
          </Text>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              variant={column === 'after' ? 'strong' : 'body'}
              maxScale={TABLE_SCALE}
              style={styles.count}
            >
              {format.number(row[column])}
            </Text>
          ))}
        </Inline>
      ))}
    </Panel>
  );
}

export function RestorePreview({ offer, onClose }: { offer: RestoreOffer; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [busy, run] = useBusy();
  // With nothing here there is nothing to choose, and replacing brings the preferences too.
  const hasData = offer.comparison?.lists.some(({ here }) => here > 0) ?? false;
  const [mode, setMode] = useState<RestoreMode>(hasData ? offer.suggested : 'replace');
  const counts = countsOf(offer, mode);
  const updated = offer.comparison?.updated ?? 0;
  const addsNothing = updated === 0 && counts.every(({ here, after }) => here === after);

  const confirm = () => run(async () => (await restoreBackup(offer.backup, mode)) && onClose());

  return (
    <Dialog
      title={t('data.restore.title')}
      onClose={onClose}
      testID="restore-preview"
      footer={
        <Button
          kind={hasData && mode === 'replace' ? 'danger' : 'primary'}
          label={t(busy ? 'data.backup.working' : `data.restore.confirm.${hasData ? mode : 'fresh'}`)}
          onPress={confirm}
          testID="confirm"
        />
      }
    >
      <Text tone="quiet">{t('data.restore.made', { when: format.dateTime(offer.backup.exportedAt) })}</Text>
      <CountTable counts={counts} />
      {hasData && (
        <Stack gap="s">
          <Choice
            label={t('data.restore.mode')}
            options={MODES.map((value) => ({ value, label: t(`data.restore.${value}`) }))}
            value={mode}
            onChange={setMode}
            perLine={2}
            testID="restoreMode"
          />
          <Text variant="small">{t(`data.restore.${mode}Text`)}</Text>
          {mode === 'merge' && updated > 0 && (
            <Text variant="smallStrong">{t('data.restore.updated', { count: updated })}</Text>
          )}
          {mode === 'merge' && addsNothing && (
            <Text variant="smallStrong">{t('data.restore.nothingNew')}</Text>
          )}
        </Stack>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heads: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  name: { flex: 1 },
  count: { width: '22%', textAlign: 'right' },
});
