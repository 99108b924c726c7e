import { isOld } from '../../core/here/today';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns } from '../../ui/Layout';
import { useEntries, useEntriesSoon } from './entries';
import { canFitAll, fitAll, logForAll } from './record';

/** On a `crowded` screen the air can be scrolled out of view, so its warning is repeated here. */
export function Footer({ crowded }: { crowded: boolean }) {
  const { t } = useTranslation();
  const { getEntries, question } = useEntries();
  const drawn = useEntriesSoon();
  return (
    <>
      {crowded && question && isOld(question.weather) && (
        <Flag centred tone="lean" text={t('today.oldAir')} testID="old-air-below" />
      )}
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
    </>
  );
}
