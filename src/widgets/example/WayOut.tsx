import { useTranslation } from '../../i18n/useTranslation';
import { leaveExample } from '../../state/example/example';
import { Strip } from '../../ui/Strip';
import { useBusy } from '../useBusy';

export default function WayOut() {
  const { t } = useTranslation();
  const [disabled, run] = useBusy();
  const onPress = () => run(leaveExample);
  return (
    <Strip
      title={t('example.banner')}
      action={{ label: t('example.leave'), disabled, onPress, testID: 'remove-example' }}
      testID="example"
    />
  );
}
