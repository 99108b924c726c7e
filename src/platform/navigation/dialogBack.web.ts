import { useEffectEvent, useLayoutEffect } from 'react';
import type { DialogState } from './dialogBack';
import { addDialog } from './history.web';

export function useDialogBack({ shown, covered, onClose }: DialogState): void {
  const takeBack = useEffectEvent(() => {
    if (!covered) onClose();
    return !covered;
  });
  useLayoutEffect(() => (shown ? addDialog(() => takeBack()) : undefined), [shown]);
}
