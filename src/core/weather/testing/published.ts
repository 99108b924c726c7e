import { existsSync, readFileSync } from 'node:fs';
import { test } from '@jest/globals';
import Papa from 'papaparse';

/** NOAA's own files are kept outside the repository. */
const FOLDER = '../shared/weather';

export const publishedFile = (name: string) => readFileSync(`${FOLDER}/${name}`);

export const csvRows = (text: string) =>
  Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    transformHeader: (name, index) => (/^(sky_cover|cloud_base)/.test(name) ? `${name}${index}` : name),
  }).data;

export const publishedTest = (name: string, check: () => void | Promise<void>) =>
  (existsSync(FOLDER) ? test : test.skip)(`${name} (needs ${FOLDER})`, async () => check(), 60_000);
