import { useEffect, useEffectEvent } from 'react';
import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ImportObservations } from '../../widgets/air/ImportObservations';
import { RestoreOutcome, useRestore } from '../../widgets/backup/RestoreOutcome';
import { useHandedFile } from '../../widgets/files/useHandedFile';
import { Page } from '../../widgets/Page';

/** Opens a file that was picked somewhere else, for the kinds that have no screen of their own. */
export function OpenFileScreen(params: RouteParams['openFile']) {
  const { t } = useTranslation();
  const kind = params.kind === 'stations' ? 'stations' : 'backup';
  const [file] = useHandedFile(kind);
  const restore = useRestore();
  const openBackup = useEffectEvent(restore.open);
  useEffect(() => {
    if (file && kind === 'backup') openBackup(file);
  }, [file, kind]);
  return (
    <Page
      title={t(`files.${kind}.title`)}
      help={kind === 'backup' ? 'data' : 'stations'}
      exit="close"
      footer={
        <Button
          kind="primary"
          label={t('common.done')}
          onPress={services().navigator.back}
          testID="file-done"
        />
      }
      testID="open-file-screen"
    >
      {file && <Text variant="heading">{file.name}</Text>}
      {kind === 'stations' ? (
        <ImportObservations file={file} testID="choose-file" />
      ) : (
        <>
          <Button
            icon="upload"
            label={t('data.backup.restore')}
            onPress={() => restore.open()}
            testID="choose-file"
          />
          <RestoreOutcome {...restore} />
        </>
      )}
    </Page>
  );
}
