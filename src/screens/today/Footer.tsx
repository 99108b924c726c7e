import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { useEntries, useEntriesSoon } from './entries';
import { canFitAll, fitAll, logForAll } from './record';

export function Footer() {
  const { t } = useTranslation();
  const { entries } = useEntries();
  const drawn = useEntriesSoon();
  return (
    <Columns>
      {entries.length > 1 && (
        <Button
          icon="logbook"
          label={t('today.logOuting')}
          disabled={!drawn.some(({ ranOn }) => ranOn)}
          onPress={() => logForAll(entries(), t)}
          testID="log-outing"
        />
      )}
      <Button
        kind="primary"
        icon="check"
        label={t('today.allFitted')}
        disabled={!canFitAll(drawn)}
        onPress={() => fitAll(entries(), t)}
        testID="fitted-all"
      />
    </Columns>
  );
}
