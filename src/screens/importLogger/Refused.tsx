import { LONGEST_FILE } from '../../core/instrumentCsv/refusal';
import { useTranslation } from '../../i18n/useTranslation';
import { handOver } from '../../state/files/pick';
import type { RefusedFile } from '../../state/loggers/open';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { fileTitle } from './wording';

/** A file that is not imported, with its cause or the way to where it belongs. */
export function Refused({ file }: { file: RefusedFile }) {
  const { t } = useTranslation();
  const title = fileTitle(file.name);
  if (file.reason === 'elsewhere') {
    const { elsewhere } = file;
    return (
      <Banner title={title} text={t(`files.${elsewhere.kind}.found`)} testID="other-file">
        <Button
          compact
          label={t(`files.${elsewhere.kind}.open`)}
          onPress={() => handOver(elsewhere)}
          testID="open-elsewhere"
        />
      </Banner>
    );
  }
  const text = t(`loggers.refusal.${file.reason}`, {
    megabytes: LONGEST_FILE / 2 ** 20,
    line: 'line' in file ? file.line : 0,
  });
  return <Banner tone="caution" title={title} text={text} testID="import-refused" />;
}
