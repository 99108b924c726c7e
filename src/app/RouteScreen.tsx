import { type ComponentType, createElement, useEffect, useState } from 'react';
import type { RouteName, RouteParams } from '../core/routes';
import { loadedScreens, loadScreen } from './loadScreen';

type Props<Name extends RouteName> = { name: Name; params: RouteParams[Name] };

export function RouteScreen<Name extends RouteName>({ name, params }: Props<Name>) {
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});
  const screen: ComponentType<RouteParams[Name]> | undefined = loadedScreens[name];

  useEffect(() => {
    if (screen) return;
    loadScreen(name).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [screen, name]);

  if (outcome.error) throw outcome.error;
  return screen ? createElement(screen, params) : null;
}
