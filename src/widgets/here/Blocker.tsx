import { type AirProblem, resolveAir } from '../../core/airDraft/resolve';
import { airPlaceOf } from '../../core/here/changes';
import { useTranslation } from '../../i18n/useTranslation';
import { useSensorStatus } from '../../state/sensor/status';
import { Text } from '../../ui/Text';
import { airBlocker } from '../air/airText';
import { useFormat } from '../useFormat';
import { useFields } from './useFields';

const lacksTemperature = (problem: AirProblem) =>
  problem.code === 'missing' && problem.field === 'temperatureC';

/** Why there is no answer, for beside the button that waits for one. */
export function Blocker() {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, toConfirm, question, draft, altitudeM } = useFields();
  const sensorGivesTemperature = useSensorStatus(
    ({ air, override }) => air?.temperatureC != null && override === null,
  );
  if (question) return null;
  const air = resolveAir(draft, airPlaceOf({ ...place, altitudeM }));
  const problems = air.ok
    ? []
    : air.problems.filter((it) => !(sensorGivesTemperature && lacksTemperature(it)));
  return (
    <Text variant="smallStrong" centred testID="air-blocker">
      {toConfirm ? t('today.confirmPlace') : airBlocker({ ok: false, problems }, t, format)}
    </Text>
  );
}
