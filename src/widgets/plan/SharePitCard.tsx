import { useTranslation } from '../../i18n/useTranslation';
import { postNotice } from '../../state/actions/notices';
import { Button } from '../../ui/Button';
import type { PrintedPage } from '../print/page';
import { sharePage } from '../print/sharePage';
import { useBusy } from '../useBusy';

/** `card` is null while there is nothing to put on one. */
export function SharePitCard({ card }: { card: (() => PrintedPage) | null }) {
  const { t, language } = useTranslation();
  const [busy, run] = useBusy();
  const share = (page: PrintedPage) =>
    sharePage(page, t('chart.fileName', { name: page.title }), language).catch(() =>
      postNotice({ text: t('chart.shareFailed') }, { tone: 'error' }),
    );
  return (
    <Button
      kind="primary"
      icon="share"
      label={t('chart.share')}
      onPress={() => card && run(() => share(card()))}
      disabled={busy || !card}
      testID="share-pit-card"
    />
  );
}
