import { type ReactNode, startTransition, useDeferredValue, useEffect, useState } from 'react';

/** For what lies below the first screenful: it is drawn just after the rest, which then need not wait for it. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;

/** Like `useDeferredValue`, but it follows only once every such value has been drawn. */
export function useLastOfAll<Value>(value: Value): Value {
  const deferred = useDeferredValue(value);
  const [last, setLast] = useState(() => value);
  useEffect(() => startTransition(() => setLast(() => deferred)), [deferred]);
  return last;
}
