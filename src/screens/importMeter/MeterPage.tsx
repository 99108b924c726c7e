import { useTranslation } from '../../i18n/useTranslation';
import { Page, type PageProps } from '../../widgets/Page';

export function MeterPage(page: Pick<PageProps, 'footer' | 'children'>) {
  const { t } = useTranslation();
  return (
    <Page {...page} title={t('meter.title')} help="meterLog" exit="close" testID="import-meter-screen" />
  );
}
