import { PRESENTATION, REQUIRED_PARAMS, type Route, type RouteName, type RouteParams } from './routes';

/** `<route>?<params>`: the part of a link that follows `carbtuner://` or `#/`. */
export function routePath<Name extends RouteName>(name: Name, params: RouteParams[Name]): string {
  const query = Object.entries<string | undefined>(params)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  return query ? `${name}?${query}` : name;
}

/** Names that links and bookmarks made by an earlier release still carry. */
const FORMER_NAMES = new Map<string, RouteName>([
  ['home', 'simulation'],
  ['board', 'today'],
]);

/** Null for an unknown screen, a missing parameter or a broken escape. */
export function readRoutePath(path: string): Route | null {
  const [, name = '', query = ''] = /^(\w+)\/?(?:\?(.*))?$/.exec(path) ?? [];
  const params = readQuery(query);
  const route = params && { name: FORMER_NAMES.get(name) ?? name, params };
  return route && isRoute(route) ? route : null;
}

function readQuery(query: string): Record<string, string> | null {
  try {
    const pairs = [...query.matchAll(/(?:^|&)(\w+)=([^&]+)/g)];
    return Object.fromEntries(pairs.map(([, key, value = '']) => [key, decodeURIComponent(value)]));
  } catch {
    return null;
  }
}

function isRoute(route: { name: string; params: object }): route is Route {
  const required: Partial<Record<string, readonly string[]>> = REQUIRED_PARAMS;
  return (
    Object.keys(PRESENTATION).includes(route.name) &&
    (required[route.name] ?? []).every((key) => key in route.params)
  );
}
