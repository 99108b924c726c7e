import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOld } from '../../core/here/today';
import { useTranslation } from '../../i18n/useTranslation';
import { currentToday } from '../../state/here/today';
import { useStore } from '../../state/store';
import { Later } from '../../ui/Later';
import { Stack } from '../../ui/Layout';
import { WhileInSight } from '../../ui/onTop';
import { useStartAtTop } from '../../ui/Scroller';
import { SPACE, useWide } from '../../ui/theme';
import { FoldedNotice } from '../../widgets/FoldedNotice';
import { Blocker } from '../../widgets/here/Blocker';
import { HereAndNow } from '../../widgets/here/HereAndNow';
import { Clashes } from '../../widgets/karts/Clashes';
import { Shortages } from '../../widgets/karts/Shortages';
import { TabPage } from '../../widgets/TabPage';
import { EntriesProvider, useEntries } from './entries';
import { Footer } from './Footer';
import { KartRows } from './KartRows';

const Start = lazy(async () => ({ default: (await import('./Start')).Start }));

const Ahead = lazy(async () => ({ default: (await import('../../widgets/plan/Ahead')).Ahead }));
const AfterRuns = lazy(async () => ({ default: (await import('../../widgets/runs/AfterRuns')).AfterRuns }));
const later = (part: ReactNode) => (
  <WhileInSight>
    <Later>
      <Suspense>{part}</Suspense>
    </Later>
  </WhileInSight>
);
const [afterRuns, ahead] = [later(<AfterRuns />), later(<Ahead />)];

const TodaysShortages = () => <Shortages question={useEntries().question} />;

/** So many rows fill a phone. */
const FULL_SCREEN = 5;

let shownBefore = false;

/** The app is opened to type a temperature. After that, the keypad rises only where there is no fresh air. */
function Air() {
  const [wants] = useState(() => {
    const { question } = currentToday();
    return !shownBefore || !question || isOld(question.weather);
  });
  useEffect(() => {
    shownBefore = true;
  }, []);
  // The air's age and any question about it are up here.
  useStartAtTop();
  return <HereAndNow autoFocus={wants} />;
}

const here = (
  <WhileInSight>
    <Air />
  </WhileInSight>
);

export function TodayScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const rows = useStore(({ paddock }) => paddock.entrants.length);
  const crowded = !wide && rows >= FULL_SCREEN;
  const page = { title: t('tabs.today'), help: 'today', testID: 'board' } as const;

  if (rows === 0)
    return (
      <TabPage {...page}>
        <Suspense>
          <Start />
        </Suspense>
      </TabPage>
    );
  return (
    <EntriesProvider>
      <TabPage
        {...page}
        status={<FoldedNotice crowded={crowded} />}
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
            <WhileInSight>
              <Blocker />
            </WhileInSight>
            <Footer crowded={crowded} />
          </>
        }
      >
        <Stack gap="s" style={!wide && styles.tight}>
          {!wide && here}
          <Clashes />
          <KartRows />
          <TodaysShortages />
        </Stack>
        {afterRuns}
        {!wide && ahead}
      </TabPage>
    </EntriesProvider>
  );
}

// Five rows need every point of a phone's height.
const styles = StyleSheet.create({ tight: { marginTop: -SPACE.xs } });
