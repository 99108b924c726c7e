import { useTranslation } from '../i18n/useTranslation';
import { Button } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';
import { Progress } from '../ui/Progress';
import { Text } from '../ui/Text';

type Props = { label: string; fraction: number; onCancel: () => void };

export function JobProgress({ label, fraction, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Inline gap="m">
      <Stack gap="xs" grow>
        <Text variant="smallStrong">{label}</Text>
        <Progress label={label} fraction={fraction} />
      </Stack>
      <Stack>
        <Button label={t('common.cancel')} onPress={onCancel} testID="cancel-job" />
      </Stack>
    </Inline>
  );
}
