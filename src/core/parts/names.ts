/** A part's name as the catalogue spells it, so that "k 98" and "K-98" are both K98. */
export function canonicalPartName(typed: string | number): string {
  return String(typed).replace(/[\s-]/g, '').toUpperCase();
}
