import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { useEntries, useEntriesSoon } from './entries';
import { canFitAll, fitAll, logForAll } from './record';

export function Footer() {
  const { t } = useTranslation();
  const { getEntries } = useEntries();
  const drawn = useEntriesSoon();
  return (
    <Columns>
      {drawn.length > 1 && (
        <Button
          icon="logbook"
          label={t('today.logOuting')}
          disabled={!drawn.some(({ ranOn }) => ranOn)}
          onPress={() => logForAll(getEntries(), t)}
          testID="log-outing"
        />
      )}
      <Button
        kind="primary"
        icon="check"
        label={t('today.allFitted')}
        disabled={!canFitAll(drawn)}
        onPress={() => fitAll(getEntries(), t)}
        testID="fitted-all"
      />
    </Columns>
  );
}
