import type { Route } from '../core/routes';
import { useDatabaseStatus } from '../state/status';
import { NotReady } from './NotReady';
import { RouteScreen } from './RouteScreen';

/** One open route: its screen, or the reason why no screen can be shown. */
export function Frame({ route, isTop }: { route: Route; isTop: boolean }) {
  const status = useDatabaseStatus();
  if (status.state === 'ready') return <RouteScreen name={route.name} params={route.params} />;
  return isTop ? <NotReady status={status} /> : null;
}
