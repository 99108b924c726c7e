import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { KINDS } from '../../core/facts/kinds';
import type { OpenDatabase } from '../../core/ports/sql';
import { asDatabase } from '../../platform/sqlite';
import { useNotices } from '../actions/notices';
import { type Ports, start } from '../database/start';
import { services } from '../services';

const unused = (): never => {
  throw new Error('This test has no such port');
};

/** The real store on real SQLite, in memory unless a folder is given, with a clock that ticks when read. */
export async function startDevice(folder = ':memory:', idPrefix = 'id') {
  let ids = 0;
  let clock = Date.parse('2026-05-02T08:00:00Z');
  const device = {
    /** Sees each statement before SQLite does, and may throw in its place. */
    intercept: (_statement: string, _params: readonly unknown[]): void => {},
    picked: new Uint8Array(),
    saved: [] as { name: string; text: string }[],
    restart: async () => {
      await services().db.close();
      await start(ports);
    },
  };

  const openDatabase: OpenDatabase = async (name) => {
    const db = open({ name, location: folder });
    return asDatabase({
      async execute(statement, params) {
        device.intercept(statement, params);
        return db.execute(statement, params);
      },
      close: async () => db.close(),
    });
  };

  const pick = async () => ({
    name: 'file',
    sizeBytes: device.picked.length,
    bytes: async () => device.picked,
  });
  const save: Ports['files']['save'] = async (file) => {
    device.saved.push({ ...file, text: [file.text].flat().join('') });
    return 'saved';
  };

  const ports: Ports = {
    openDatabase,
    loadSensors: () => Promise.reject(new Error('This test has set up no sensor')),
    keepStorage: async () => true,
    now: () => {
      clock += 60_000;
      return new Date(clock);
    },
    newId: () => `${idPrefix}-${++ids}`,
    files: { pick, pickSeveral: async () => [await pick()], save, share: save, canShare: true },
    navigator: { open: unused, back: unused, home: unused },
    location: { current: unused, openSettings: null },
    network: { watch: unused },
    sharing: { linkBase: unused, shareText: unused },
    stations: { nearest: unused },
  };
  await start(ports);
  return device;
}

export async function inFolder(work: (folder: string) => Promise<void>): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'carb-tuner-'));
  try {
    await work(folder);
  } finally {
    await services().db.close();
    rmSync(folder, { recursive: true });
  }
}

/** Every stored row, read without the code under test. */
export async function storedRows() {
  const rows: Record<string, Record<string, unknown>[]> = {};
  for (const name of [...KINDS, 'settings']) {
    const found = await services().db.run(`SELECT * FROM ${name} ORDER BY 1`);
    rows[name] = found.map(({ position: _, data, ...row }) => ({ ...row, data: JSON.parse(String(data)) }));
  }
  return rows;
}

/** The same, without the settings. */
export async function storedRecords() {
  const { settings: _, ...records } = await storedRows();
  return records;
}

export const lastNotice = () => useNotices.getState().notice;

export const undo = () => lastNotice()?.undo?.() ?? Promise.reject(new Error('No undo is on offer'));
