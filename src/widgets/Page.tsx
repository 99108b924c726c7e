import { useState } from 'react';
import type { HelpTopic } from '../i18n/help/load';
import { useTranslation } from '../i18n/useTranslation';
import { services } from '../state/services';
import { Button, IconButton } from '../ui/Button';
import { Columns } from '../ui/Layout';
import { Screen, type ScreenProps } from '../ui/Screen';
import { Sheet, SheetFrame, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NoticeHost } from './NoticeHost';

const goBack = () => services().navigator.back();

export function HelpButton({ topic, testID = 'open-help' }: { topic: HelpTopic; testID?: string }) {
  const { t } = useTranslation();
  const open = () => services().navigator.open('helpTopic', { topic });
  return <IconButton icon="help" label={t('common.help')} onPress={open} testID={testID} />;
}

export type PageProps = Omit<ScreenProps, 'leading' | 'notice'> & {
  help?: HelpTopic;
  /** In the title bar before its buttons, so that none of them moves when it comes. */
  status?: ScreenProps['actions'];
  /** A page goes `back`, a modal has `close`, and a tab has `none`. */
  exit?: 'back' | 'close' | 'none';
  onExit?: () => void;
};

/** What every page and modal is drawn in: its way out, its help, and the place where notices show. */
export function Page({ help, status, exit = 'back', onExit = goBack, actions, ...screen }: PageProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      leading={
        exit !== 'none' && (
          <IconButton icon={exit} label={t(`common.${exit}`)} onPress={onExit} testID="close-screen" />
        )
      }
      actions={
        <>
          {status}
          {help && <HelpButton topic={help} />}
          {actions}
        </>
      }
      notice={<NoticeHost />}
    />
  );
}

type SheetContent = Omit<SheetProps, 'closeLabel' | 'notice' | 'onClose'>;

/** What a route that is presented as a sheet is drawn in. */
export function SheetPage({ help, ...sheet }: SheetContent & { help?: HelpTopic }) {
  const { t } = useTranslation();
  return (
    <SheetFrame
      role="dialog"
      actions={help && <HelpButton topic={help} />}
      {...sheet}
      closeLabel={t('common.close')}
      onClose={goBack}
      notice={<NoticeHost newOnly />}
    />
  );
}

type DialogProps = SheetContent & {
  onClose: () => void;
  /** It holds input that closing would lose, so it asks first. */
  unsaved?: boolean;
};

/** A sheet inside a screen, shown while it is mounted. A failed save shows in it, not under it. */
export function Dialog({ unsaved, onClose, footer, ...sheet }: DialogProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const question = (
    <>
      <Text variant="strong" centred role="alert">
        {t('wizard.leave')}
      </Text>
      <Columns>
        <Button kind="danger" label={t('wizard.discard')} onPress={onClose} testID="discard" />
        <Button label={t('common.cancel')} onPress={() => setAsking(false)} testID="keep-editing" />
      </Columns>
    </>
  );
  return (
    <Sheet
      {...sheet}
      onClose={unsaved ? () => setAsking(!asking) : onClose}
      footer={asking ? question : footer}
      closeLabel={t('common.close')}
      notice={<NoticeHost newOnly />}
    />
  );
}
