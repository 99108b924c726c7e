import { createContext, type ReactNode, use, useState } from 'react';

/** False inside a screen that another has covered. */
export const OnTop = createContext(true);

/** False inside a screen that stays drawn where none of it can be seen. */
export const InSight = createContext(true);

/** For the parts of such a screen that would otherwise go on following every keystroke. */
export const WhileInSight = ({ children }: { children: ReactNode }) => use(InSight) && children;

/** Stands still while the screen is out of sight, and is current in the very drawing that brings it back. */
export function useLastSeen<Value extends object | null>(value: Value): Value {
  const inSight = use(InSight);
  const [held, hold] = useState<{ value: Value } | null>(null);
  if (inSight !== (held === null)) hold(inSight ? null : { value });
  return inSight || !held ? value : held.value;
}
