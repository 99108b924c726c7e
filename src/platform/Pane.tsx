import type { ReactNode } from 'react';

/** `kept` asks for it to stay drawn, out of sight, once it has been shown. */
export type PaneProps = { shown: boolean; kept: boolean; children: ReactNode };

/** One tab's screen. A phone keeps none: a hidden view would keep the focus, and the keyboard with it. */
export const Pane = ({ shown, children }: PaneProps): ReactNode => shown && children;
