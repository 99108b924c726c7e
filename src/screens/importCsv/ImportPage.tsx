import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../widgets/Page';

export function ImportPage({ footer, children }: { footer: ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Page title={t('logbook.title')} help="spreadsheets" footer={footer} testID="import-screen">
      {children}
    </Page>
  );
}
