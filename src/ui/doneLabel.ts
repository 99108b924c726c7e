import { createContext } from 'react';

/** An iPhone's number pad has no key that closes it, unless a field gives it this label for one. */
export const DoneLabel = createContext<string | undefined>(undefined);
