import { useState } from 'react';
import { DETAIL_FIELDS } from '../../core/mixture/changes';
import type { Change } from '../../core/records/setup';
import { mixtureSide } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useChanges } from '../../state/setups/queries';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { changeText } from '../../widgets/tune/valueText';
import { useFormat } from '../../widgets/useFormat';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 50;

function Entry({ change }: { change: Change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { richnessDelta, band, referenceDeltaBefore, referenceDeltaAfter } = change;
  const isDetail = DETAIL_FIELDS.some((field) => field === change.field);
  const side = mixtureSide(richnessDelta);
  return (
    <Stack gap="none" accessible testID="change">
      <Text variant="strong">{changeText(change, format, t)}</Text>
      {!isDetail && (
        <Text variant="smallStrong" tone={side === 'same' ? 'quiet' : side}>
          {t(`setup.moved.${side}`, {
            delta: format.signedPercent(richnessDelta),
            band: t(`setup.inBand.${band}`),
          })}
        </Text>
      )}
      {referenceDeltaBefore !== null && referenceDeltaAfter !== null && (
        <Text variant="small" tone="quiet">
          {t('setup.toReference', {
            before: format.mixture(referenceDeltaBefore),
            after: format.mixture(referenceDeltaAfter),
          })}
        </Text>
      )}
      <Text variant="small" tone="quiet">
        {format.dateTime(change.at)}
      </Text>
    </Stack>
  );
}

export function ChangeLog({ setupId }: { setupId: string }) {
  const { t } = useTranslation();
  const changes = useChanges(setupId).data;
  const [count, setCount] = useState(FIRST_SHOWN);
  return (
    <Panel label={t('setup.changeLog')}>
      {changes?.length === 0 && <Text tone="quiet">{t('setup.noChanges')}</Text>}
      {changes?.slice(0, count).map((change) => (
        <Entry key={change.id} change={change} />
      ))}
      {changes && changes.length > count && (
        <Button compact label={t('setup.olderChanges')} onPress={() => setCount(count + MORE_SHOWN)} />
      )}
    </Panel>
  );
}
