import * as v from 'valibot';
import { create } from 'zustand';
import type { Records } from '../../core/facts/kinds';

/** In the user's own database, for as long as the example is open. */
export const EXAMPLE_OPEN = { key: 'exampleOpen', schema: v.literal(true) };

export type Parting = 'keep' | 'discard' | 'stay';

export type ExampleStatus = {
  open: boolean;
  /** Set while the user is asked what becomes of the things that they have made there. */
  question: { ownWork: Records; reply: (parting: Parting) => void } | null;
};

export const NO_EXAMPLE: ExampleStatus = { open: false, question: null };

export const useExample = create(() => NO_EXAMPLE);
