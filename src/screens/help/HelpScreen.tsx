import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Page } from '../../widgets/Page';
import { useHelp } from '../../widgets/useHelp';
import { GROUPS, topicsIn } from './groups';

export function HelpScreen() {
  const { t } = useTranslation();
  const help = useHelp();
  const { navigator } = services();
  return (
    <Page title={t('common.help')} testID="help-screen">
      <Panel rows>
        <Row
          icon="guide"
          label={t('guide.symptoms')}
          detail={t('guide.symptomsDetail')}
          onPress={() => navigator.open('symptoms', {})}
          testID="open-symptoms"
        />
      </Panel>
      {help &&
        GROUPS.map((group) => (
          <Panel key={group} rows label={t(`guide.group.${group}`)}>
            {topicsIn(group, help).map(([topic, { title }]) => (
              <Row
                key={topic}
                label={title}
                onPress={() => navigator.open('helpTopic', { topic })}
                testID={`topic-${topic}`}
              />
            ))}
          </Panel>
        ))}
    </Page>
  );
}
