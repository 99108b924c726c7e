import { useTranslation } from '../../i18n/useTranslation';
import { ImportLoggerButton } from '../../widgets/loggers/ImportLoggerButton';
import { Page, type PageProps } from '../../widgets/Page';

export function LoggerPage(page: Pick<PageProps, 'footer' | 'scrollKey' | 'children'>) {
  const { t } = useTranslation();
  return <Page {...page} title={t('loggers.title')} help="loggerFiles" exit="close" testID="logger-files" />;
}

export function ChooseFiles({ kind }: { kind?: 'primary' }) {
  const { t } = useTranslation();
  return <ImportLoggerButton kind={kind} label={t('loggers.choose')} onPicked={null} testID="choose-file" />;
}
