import type { RouteParams } from '../../core/routes';
import { inUnits } from '../../i18n/help/inUnits';
import { useTranslation } from '../../i18n/useTranslation';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SheetPage } from '../../widgets/Page';
import { useFormat } from '../../widgets/useFormat';
import { useHelp } from '../../widgets/useHelp';

export function HelpTopicScreen({ topic }: RouteParams['helpTopic']) {
  const { t } = useTranslation();
  const format = useFormat();
  const help = useHelp();
  // A link can name anything.
  const found = help && new Map(Object.entries(help)).get(topic);
  return (
    <SheetPage title={found?.title ?? t('common.help')} testID="help-topic">
      {help && !found && <Text>{t('guide.noTopic')}</Text>}
      {found?.sections.map(({ heading, text }) => (
        <Stack key={heading} gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text>{inUnits(text, format)}</Text>
        </Stack>
      ))}
    </SheetPage>
  );
}
