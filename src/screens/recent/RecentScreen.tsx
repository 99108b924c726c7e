import { useTranslation } from '../../i18n/useTranslation';
import { useRecentActions } from '../../state/actions/act';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { messageText } from '../../widgets/actions/messageText';
import { SheetPage } from '../../widgets/Page';
import { useFormat } from '../../widgets/useFormat';

export function RecentScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useRecentActions((state) => state.actions);
  return (
    <SheetPage title={t('actions.recent')} help="data" testID="recent-actions">
      {actions.length === 0 && <Text tone="quiet">{t('actions.noneYet')}</Text>}
      {actions.map(({ id, at, message, undo }) => (
        <Inline key={id} gap="m" testID="recent-action">
          <Stack gap="none" grow>
            <Text variant="smallStrong">{messageText(message, t)}</Text>
            <Text variant="small" tone="quiet">
              {format.time(at)}
            </Text>
          </Stack>
          <Stack>
            <Button compact label={t('common.undo')} onPress={undo} testID="undo-action" />
          </Stack>
        </Inline>
      ))}
    </SheetPage>
  );
}
