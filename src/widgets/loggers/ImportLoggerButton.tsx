import { useTranslation } from '../../i18n/useTranslation';
import { postNotice } from '../../state/actions/notices';
import { pickLoggerFiles } from '../../state/loggers/pick';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';

const openScreen = () => services().navigator.open('importLogger', {});

type Props = { kind?: 'primary'; label?: string; onPicked?: (() => void) | null; testID?: string };

/** Opens the system's picker at once, and then the preview. */
export function ImportLoggerButton({ kind, label, onPicked = openScreen, testID = 'import-logger' }: Props) {
  const { t } = useTranslation();
  const pick = () =>
    pickLoggerFiles().then(
      (picked) => picked && onPicked?.(),
      () => postNotice({ text: t('loggers.notPicked') }, { tone: 'error' }),
    );
  return (
    <Button kind={kind} icon="upload" label={label ?? t('loggers.title')} onPress={pick} testID={testID} />
  );
}
