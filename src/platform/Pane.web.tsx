import { useState } from 'react';
import type { PaneProps } from './Pane';

export function Pane({ shown, kept, children }: PaneProps) {
  const [wasDrawn, setWasDrawn] = useState(shown);
  const drawn = shown || (kept && wasDrawn);
  if (drawn !== wasDrawn) setWasDrawn(drawn);
  return drawn && <div className={shown ? 'pane' : 'put-away'}>{children}</div>;
}
