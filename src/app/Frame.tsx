import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PRESENTATION, type Route } from '../core/routes';
import { useDatabaseStatus } from '../state/database/status';
import { OnTop } from '../ui/onTop';
import { TapGuard } from '../ui/TapGuard';
import { ExampleBorder } from '../widgets/Example';
import { Crashed } from './Crashed';
import { NotReady } from './NotReady';
import { OnIphone } from './OnIphone';
import { RouteScreen } from './RouteScreen';
import { Tabs } from './Tabs';
import { Upgrading } from './Upgrading';

type Props = { route: Route; isTop: boolean };

/** One open route: its screen, or the reason why no screen can be shown. */
export const Frame = (props: Props) => (
  <TapGuard>
    <Content {...props} />
  </TapGuard>
);

function Content({ route, isTop }: Props) {
  const status = useDatabaseStatus();
  // Being covered or uncovered is no reason to draw a screen again.
  const content = useMemo(() => <RouteScreen name={route.name} params={route.params} />, [route]);
  if (status.state === 'upgrading' && isTop) return <Upgrading fraction={status.fraction} />;
  if (status.state !== 'ready') return isTop ? <NotReady status={status} /> : null;
  const isTab = PRESENTATION[route.name] === 'tab';
  const screen = (
    <ErrorBoundary key={route.name} fallbackRender={(fallback) => <Crashed {...fallback} isHome={isTab} />}>
      <OnTop value={isTop}>
        <ExampleBorder route={route.name} isTop={isTop}>
          {content}
        </ExampleBorder>
        {isTab && <OnIphone />}
      </OnTop>
    </ErrorBoundary>
  );
  return isTab ? <Tabs current={route.name}>{screen}</Tabs> : screen;
}
