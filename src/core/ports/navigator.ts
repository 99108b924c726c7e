import type { RouteName, RouteParams } from '../routes';

export type Navigator = {
  /** Opening a tab closes everything above the tabs. */
  open<Name extends RouteName>(name: Name, params: RouteParams[Name]): void;
  /** Closes the top screen, or goes from another tab to the one that the app opened on. */
  back(): void;
  /** Closes everything above the current tab. */
  home(): void;
};
