import { useTranslation } from 'react-i18next';
import { services } from '../../state/services';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TabPage } from '../../widgets/TabPage';

const open = (name: 'parts' | 'rules' | 'tracks') => () => services().navigator.open(name, {});

export function GarageScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('tabs.garage')} testID="garage">
      <Panel rows>
        <Row
          icon="parts"
          label={t('parts.title')}
          detail={t('preferences.partsDetail')}
          onPress={open('parts')}
          testID="open-parts"
        />
        <Row
          icon="board"
          label={t('parts.rulesTitle')}
          detail={t('preferences.rulesDetail')}
          onPress={open('rules')}
          testID="open-rules"
        />
        <Row icon="track" label={t('preferences.tracks')} onPress={open('tracks')} testID="open-tracks" />
      </Panel>
    </TabPage>
  );
}
