import { remembering } from '../text/remembering';

/** A part's name as the catalogue spells it, so that "k 98" and "K-98" are both K98. */
export const canonicalPartName = remembering((typed: string | number) =>
  String(typed).replace(/[\s-]/g, '').toUpperCase(),
);
