import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { useSensorStatus } from '../../state/sensor/status';
import { services } from '../../state/services';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { COMPACT_CONTROL, SPACE } from '../../ui/theme';
import { useFormat } from '../useFormat';
import { stateText } from './sensorText';

const open = () => services().navigator.open('sensor', {});

/** The sensor and its trend, in the room of a button. */
export function SensorKey({ name }: { name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSensorStatus();
  return (
    <Tap onPress={open} testID="open-sensor" style={styles.key}>
      <Icon name="sensor" size={20} tone={status.air ? 'ink' : 'quiet'} />
      <Stack gap="none" grow>
        <Text variant="smallStrong" testID="sensor-state">
          {stateText(status, t, format)}
        </Text>
        <Text variant="small" tone="quiet">
          {name}
        </Text>
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: COMPACT_CONTROL, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
