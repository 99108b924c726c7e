import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { NO_FILTER } from '../../state/setups/filter';
import { useSetupList } from '../../state/setups/queries';
import { Button, IconButton } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { useWide } from '../../ui/theme';
import { TabPage } from '../../widgets/TabPage';
import { HomeGraph } from './HomeGraph';
import { Setups } from './Setups';
import { Welcome } from './Welcome';

const open = (name: 'adapt' | 'compare' | 'wizard') => () => services().navigator.open(name, {});

export function SimulationScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const count = useSetupList(NO_FILTER).data?.length;
  const [empty, filled] = [count === 0, Boolean(count)];

  return (
    <TabPage
      title={t('tabs.simulation')}
      testID="home"
      scroll={empty}
      aside={wide && filled && <HomeGraph />}
      actions={
        !empty && (
          <IconButton
            icon="compare"
            label={t('compare.title')}
            onPress={open('compare')}
            testID="open-compare"
          />
        )
      }
      footer={
        filled && (
          <Columns>
            <Button icon="air" label={t('adapt.quickTitle')} onPress={open('adapt')} testID="quick-jet" />
            <Button
              kind="primary"
              icon="add"
              label={t('home.new')}
              onPress={open('wizard')}
              testID="new-setup"
            />
          </Columns>
        )
      }
    >
      {empty ? <Welcome /> : <Setups />}
    </TabPage>
  );
}
