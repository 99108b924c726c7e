import { lazy, Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOld } from '../../core/here/today';
import { useToday } from '../../state/here/today';
import { Button } from '../../ui/Button';
import { Columns, Stack } from '../../ui/Layout';
import { SPACE, useWide } from '../../ui/theme';
import { Blocker } from '../../widgets/here/Blocker';
import { HereAndNow } from '../../widgets/here/HereAndNow';
import { Clashes } from '../../widgets/karts/Clashes';
import { Shortages } from '../../widgets/karts/Shortages';
import { TabPage } from '../../widgets/TabPage';
import { KartRows } from './KartRows';
import { canFitAll, fitAll, logForAll } from './record';
import { useEntries } from './useEntries';

const Start = lazy(async () => ({ default: (await import('./Start')).Start }));

const Ahead = lazy(async () => ({ default: (await import('../../widgets/plan/Ahead')).Ahead }));
const AfterRuns = lazy(async () => ({ default: (await import('../../widgets/runs/AfterRuns')).AfterRuns }));
const afterRuns = (
  <Suspense>
    <AfterRuns />
  </Suspense>
);
const ahead = (
  <Suspense>
    <Ahead />
  </Suspense>
);

let shownBefore = false;

/** The app is opened to type a temperature. After that, the keypad rises only where there is no fresh air. */
function useWantsAir(hasFreshAir: boolean): boolean {
  const [wants] = useState(!shownBefore || !hasFreshAir);
  useEffect(() => {
    shownBefore = true;
  }, []);
  return wants;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const { question } = useToday();
  const entries = useEntries(question);
  const here = <HereAndNow autoFocus={useWantsAir(question !== null && !isOld(question.weather))} />;
  const page = { title: t('tabs.today'), help: 'today', testID: 'board' } as const;

  if (entries.length === 0)
    return (
      <TabPage {...page}>
        <Suspense>
          <Start />
        </Suspense>
      </TabPage>
    );
  return (
    <TabPage
      {...page}
      aside={
        wide && (
          <>
            {here}
            {ahead}
          </>
        )
      }
      footer={
        <>
          <Blocker />
          <Columns>
            {entries.length > 1 && (
              <Button
                icon="logbook"
                label={t('today.logOuting')}
                disabled={!entries.some(({ ranOn }) => ranOn)}
                onPress={() => logForAll(entries, t)}
                testID="log-outing"
              />
            )}
            <Button
              kind="primary"
              icon="check"
              label={t('today.allFitted')}
              disabled={!canFitAll(entries)}
              onPress={() => fitAll(entries, t)}
              testID="fitted-all"
            />
          </Columns>
        </>
      }
    >
      <Stack gap="s" style={!wide && styles.tight}>
        {!wide && here}
        <Clashes />
        <KartRows entries={entries} question={question} />
        <Shortages question={question} />
      </Stack>
      {afterRuns}
      {!wide && ahead}
    </TabPage>
  );
}

// Five rows need every point of a phone's height.
const styles = StyleSheet.create({ tight: { marginTop: -SPACE.xs } });
