import { createContext } from 'react';

/** False inside a screen that another has covered. */
export const OnTop = createContext(true);
