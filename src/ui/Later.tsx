import { type ReactNode, useDeferredValue } from 'react';

/** For what lies below the first screenful: it is drawn just after the rest, which then need not wait for it. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
