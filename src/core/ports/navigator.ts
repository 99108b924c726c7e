import type { RouteName, RouteParams } from '../routes';

export type Navigator = {
  open<Name extends RouteName>(name: Name, params: RouteParams[Name]): void;
  /** Closes the top screen. */
  back(): void;
  /** Closes everything above the home screen. */
  home(): void;
};
