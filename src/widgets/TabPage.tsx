import { useTranslation } from '../i18n/useTranslation';
import { services } from '../state/services';
import { IconButton } from '../ui/Button';
import { Page, type PageProps } from './Page';

const open = (name: 'help' | 'preferences') => () => services().navigator.open(name, {});

/** What each tab's screen is drawn in. Without a `help` topic, its "?" opens the list of all topics. */
export function TabPage({ actions, ...page }: Omit<PageProps, 'exit' | 'onExit'>) {
  const { t } = useTranslation();
  return (
    <Page
      {...page}
      exit="none"
      actions={
        <>
          {actions}
          {!page.help && (
            <IconButton icon="help" label={t('common.help')} onPress={open('help')} testID="open-help" />
          )}
          <IconButton
            icon="settings"
            label={t('preferences.title')}
            onPress={open('preferences')}
            testID="open-preferences"
          />
        </>
      }
    />
  );
}
