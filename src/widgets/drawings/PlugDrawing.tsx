import { VERDICTS } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { Beside } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { PlugTip } from './PlugTip';

export function PlugDrawing() {
  const { t } = useTranslation();
  return (
    <Panel>
      {VERDICTS.map((verdict) => (
        <Beside key={verdict} lead={<PlugTip verdict={verdict} size={116} />} testID="legend">
          <Text variant="heading" tone={verdict}>
            {t(`terms.verdict.${verdict}`)}
          </Text>
          <Text variant="small">{t(`drawings.plug.${verdict}`)}</Text>
        </Beside>
      ))}
    </Panel>
  );
}
