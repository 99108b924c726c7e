import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Page } from '../../widgets/Page';

type Props = { footer: ReactNode; onExit?: () => void; children?: ReactNode };

export function ImportPage({ children, ...page }: Props) {
  const { t } = useTranslation();
  return (
    <Page title={t('logbook.title')} help="spreadsheets" {...page} testID="import-screen">
      {children}
    </Page>
  );
}
