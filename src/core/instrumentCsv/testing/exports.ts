import { existsSync, readFileSync } from 'node:fs';
import { test } from '@jest/globals';
import Papa from 'papaparse';

/** Real instruments' exports are kept outside the repository. */
const FOLDER = '../shared/instruments';

export const realExport = (name: string) => readFileSync(`${FOLDER}/${name}`, 'utf8');

export const realExportTest = (name: string, check: () => void) =>
  (existsSync(FOLDER) ? test : test.skip)(`${name} (needs ${FOLDER})`, check);

/** A CSV text saved again in another dialect, with each cell put through `change`. */
export function resaved(text: string, config: Papa.UnparseConfig, change = (cell: string) => cell): string {
  const { data } = Papa.parse<string[]>(text, { delimiter: /[,;]/.exec(text)?.[0] });
  return Papa.unparse(
    data.map((row) => row.map((cell) => change(cell))),
    config,
  );
}

export const withDecimalComma = (cell: string) => cell.replace(/^(-?[\d:]+)\.(\d+)$/, '$1,$2');
