import { useState } from 'react';
import type { Weekend } from '../../core/weekend/weekends';
import { useTranslation } from '../../i18n/useTranslation';
import { UNWATCHED } from '../../state/actions/job';
import { postNotice } from '../../state/actions/notices';
import { watchForDamage } from '../../state/database/status';
import { fileNameOf, sendWeekend } from '../../state/weekend/send';
import { Button } from '../../ui/Button';
import { Menu } from '../../widgets/Menu';
import type { PrintedPage } from '../../widgets/print/page';
import { sharePage } from '../../widgets/print/sharePage';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';

/** The page and the spreadsheet hold the runs on screen. The file for another phone always holds the whole weekend. */
type Props = { weekend: Weekend; runIds: string[]; page: () => PrintedPage };

export function ShareWeekend({ weekend, runIds, page }: Props) {
  const { t, language } = useTranslation();
  const { units, decimalMark } = useFormat();
  const [open, setOpen] = useState(false);
  const [busy, run] = useBusy();
  const name = fileNameOf(weekend);

  const sharing = (share: () => Promise<unknown>) => () =>
    run(share).catch((error) => {
      watchForDamage(error);
      postNotice({ text: t('weekend.share.failed') }, { tone: 'error' });
    });

  async function send() {
    if ((await sendWeekend(weekend)) !== 'cancelled') postNotice({ text: t('weekend.share.sent') });
  }

  async function shareCsv() {
    const { exportCsv } = await import('../../state/logbook/export');
    await exportCsv({ table: 'runs', units, decimalMark: decimalMark === ',' ? ',' : '.' }, UNWATCHED, {
      ...weekend,
      ids: runIds,
      name,
    });
  }

  return (
    <>
      <Button
        kind="primary"
        icon="share"
        label={t('weekend.share.title')}
        disabled={busy}
        onPress={() => setOpen(true)}
        testID="share-weekend"
      />
      {open && (
        <Menu
          title={t('weekend.share.title')}
          onClose={() => setOpen(false)}
          items={[
            {
              icon: 'share',
              label: t('weekend.share.send'),
              detail: t('weekend.share.sendDetail'),
              onPress: sharing(send),
              testID: 'send-weekend',
            },
            {
              icon: 'plan',
              label: t('weekend.share.page'),
              onPress: sharing(() => sharePage(page(), name, language)),
              testID: 'print-weekend',
            },
            {
              icon: 'chart',
              label: t('weekend.share.csv'),
              onPress: sharing(shareCsv),
              testID: 'export-weekend',
            },
          ]}
        />
      )}
    </>
  );
}
