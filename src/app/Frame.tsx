import { ErrorBoundary } from 'react-error-boundary';
import type { Route } from '../core/routes';
import { useDatabaseStatus } from '../state/status';
import { OnTop } from '../ui/onTop';
import { Crashed } from './Crashed';
import { NotReady } from './NotReady';
import { RouteScreen } from './RouteScreen';

/** One open route: its screen, or the reason why no screen can be shown. */
export function Frame({ route, isTop }: { route: Route; isTop: boolean }) {
  const status = useDatabaseStatus();
  if (status.state !== 'ready') return isTop ? <NotReady status={status} /> : null;
  return (
    <ErrorBoundary fallbackRender={(fallback) => <Crashed {...fallback} isHome={route.name === 'home'} />}>
      <OnTop value={isTop}>
        <RouteScreen name={route.name} params={route.params} />
      </OnTop>
    </ErrorBoundary>
  );
}
