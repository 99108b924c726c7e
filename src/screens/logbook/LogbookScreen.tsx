import { useTranslation } from 'react-i18next';
import { Message } from '../../ui/Message';
import { TabPage } from '../../widgets/TabPage';

export function LogbookScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('tabs.logbook')} testID="logbook">
      <Message icon="logbook" title={t('tabs.logbook')} />
    </TabPage>
  );
}
