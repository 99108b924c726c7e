/** In characters: about eight hours of a kart's channels at 20 samples a second. */
export const LONGEST_FILE = 100 * 1024 * 1024;

/** Why a logger's or a meter's file was not read. */
export type FileRefusal =
  | {
      ok: false;
      /** `closedFormat` is binary, such as AiM's .xrk; `archive` is a zip or a workbook; `foreign` is other text. */
      reason: 'tooLarge' | 'empty' | 'closedFormat' | 'archive' | 'foreign' | 'cut';
    }
  /** `line` is the row's number as a spreadsheet shows it. */
  | { ok: false; reason: 'brokenRow'; line: number };

export const refuse = <Reason extends string>(reason: Reason) => ({ ok: false as const, reason });
