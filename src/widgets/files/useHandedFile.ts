import { useEffect, useState } from 'react';
import { type FileKind, handedFiles } from '../../state/files/pick';

/** The file that this screen was opened for, if any. The screen alone holds it from then on. */
export function useHandedFile(kind: FileKind) {
  const state = useState(() => handedFiles.get(kind));
  useEffect(() => {
    handedFiles.delete(kind);
  }, [kind]);
  return state;
}
