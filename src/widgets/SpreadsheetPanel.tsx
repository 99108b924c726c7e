import { useState } from 'react';
import type { ExportOptions } from '../core/logbook/export';
import { useTranslation } from '../i18n/useTranslation';
import { postNotice } from '../state/actions/notices';
import { handOver } from '../state/files/pick';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Columns } from '../ui/Layout';
import { Divider, Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { OtherFile, useFilePicker } from './files/OtherFile';
import { JobProgress } from './JobProgress';
import { useFormat } from './useFormat';
import { useJob } from './useJob';

const TABLES = ['setups', 'runs'] as const;

export function SpreadsheetPanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useFilePicker('logbook');
  const job = useJob();
  const [chosenMark, setMark] = useState<'point' | 'comma' | null>(null);
  const mark = chosenMark ?? (format.decimalMark === ',' ? 'comma' : 'point');

  async function startImport() {
    try {
      const file = await picker.pick();
      if (file) handOver({ file, kind: 'logbook', route: { name: 'importCsv', params: {} } });
    } catch {
      postNotice({ text: t('logbook.refusal.unreadable') }, { tone: 'error' });
    }
  }

  async function startExport(table: ExportOptions['table']) {
    const options: ExportOptions = { table, units: format.units, decimalMark: mark === 'comma' ? ',' : '.' };
    try {
      const outcome = await job.run(async (pace) => {
        const { exportCsv } = await import('../state/logbook/export');
        return exportCsv(options, pace);
      });
      if (outcome === 'saved' || outcome === 'empty')
        postNotice({ text: t(`logbook.export.${outcome}.${table}`) });
    } catch {
      postNotice({ text: t('logbook.export.failed') }, { tone: 'error' });
    }
  }

  return (
    <Panel label={t('logbook.panel')}>
      <Text variant="small" tone="quiet">
        {t('logbook.pitch')}
      </Text>
      <Button icon="upload" label={t('logbook.importFile')} onPress={startImport} testID="import-csv" />
      <OtherFile {...picker} />
      <Divider />
      <Choice
        compact
        label={t('logbook.export.mark')}
        options={[
          { value: 'point', label: t('logbook.export.point') },
          { value: 'comma', label: t('logbook.export.comma') },
        ]}
        value={mark}
        onChange={setMark}
        testID="csv-mark"
      />
      {job.fraction ? (
        <JobProgress label={t('logbook.export.working')} fraction={job.fraction} onCancel={job.cancel} />
      ) : (
        <Columns>
          {TABLES.map((table) => (
            <Button
              key={table}
              icon="download"
              label={t(`logbook.export.${table}`)}
              onPress={() => startExport(table)}
              testID={`export-${table}`}
            />
          ))}
        </Columns>
      )}
    </Panel>
  );
}
