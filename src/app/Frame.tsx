import { memo, useDeferredValue } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PRESENTATION, type Route, TABS } from '../core/routes';
import type { FrameProps } from '../platform/navigation/stack';
import { Pane } from '../platform/Pane';
import { useDatabaseStatus } from '../state/database/status';
import { InSight, OnTop } from '../ui/onTop';
import { TapGuard } from '../ui/TapGuard';
import { ExampleBorder } from '../widgets/Example';
import { Crashed } from './Crashed';
import { NotReady } from './NotReady';
import { OnIphone } from './OnIphone';
import { RouteScreen } from './RouteScreen';
import { Tabs } from './Tabs';
import { Upgrading } from './Upgrading';

const TAB_ROUTES = TABS.map((name): Route => ({ name, params: {} }));

// Being covered or uncovered is no reason to draw a screen again.
const Drawn = memo(RouteScreen);

/** One open route: its screen, or the reason why no screen can be shown. */
export const Frame = (props: FrameProps) => (
  <TapGuard>
    <Content {...props} />
  </TapGuard>
);

function Content(props: FrameProps) {
  const { route, isTop } = props;
  const status = useDatabaseStatus();
  if (status.state === 'upgrading' && isTop) return <Upgrading fraction={status.fraction} />;
  if (status.state !== 'ready') return isTop ? <NotReady status={status} /> : null;
  return PRESENTATION[route.name] === 'tab' ? <TabScreens {...props} /> : <Guarded {...props} />;
}

/** Today stays drawn, for the way back to it. Another tab is taken down once the next one shows. */
function TabScreens({ route: { name }, isTop, inSight }: FrameProps) {
  const leaving = useDeferredValue(name);
  return (
    <Tabs current={name}>
      {TAB_ROUTES.map((tab) => {
        const shown = tab.name === name;
        return (
          <Pane key={tab.name} shown={shown} kept={tab.name === 'today' || tab.name === leaving}>
            <Guarded route={tab} isTop={isTop && shown} inSight={inSight && shown} />
          </Pane>
        );
      })}
      <OnTop value={isTop}>
        <OnIphone />
      </OnTop>
    </Tabs>
  );
}

function Guarded({ route, isTop, inSight }: FrameProps) {
  const isTab = PRESENTATION[route.name] === 'tab';
  return (
    <OnTop value={isTop}>
      <ErrorBoundary fallbackRender={(fallback) => <Crashed {...fallback} isHome={isTab} />}>
        <InSight value={inSight}>
          <ExampleBorder route={route.name} isTop={isTop}>
            <Drawn name={route.name} params={route.params} />
          </ExampleBorder>
        </InSight>
      </ErrorBoundary>
    </OnTop>
  );
}
