import { groovesOf } from '../../mixture/needle';
import { baselineTune, type Model } from '../../model';
import { TEXT_LIMITS } from '../../records/ranges';
import { givenAltitude } from '../../records/reading';
import type { Note } from '../../records/setup';
import type { EngineType, FuelFigures, Tune } from '../../records/tune';
import { oneLine } from '../cells/values';
import { BETWEEN_NOTES, type Entry, type When } from '../entry';
import type { Owners } from '../facts/owners';
import { readEngine } from './readEngine';
import { readRun, readVerdict } from './readRun';
import { hasAir, readWeather } from './readWeather';
import type { RowReader } from './rowReader';

/** Stands in while a row's engine is unknown, so that all of its problems and questions show at once. */
const ANY_TYPE: EngineType = { presetId: 'rotax-senior', evo: true, restrictor: null };

const readParts = (row: RowReader, usual: Tune, fuel: FuelFigures = usual) => ({
  mainJet: row.required('mainJet') ?? usual.mainJet,
  needle: row.part('needle', usual.needle),
  clip: row.filled('clip', usual.clip),
  atomizer: row.part('atomizer', usual.atomizer),
  idleJet: row.filled('idleJet', usual.idleJet),
  airScrewTurns: row.filled('airScrewTurns', usual.airScrewTurns),
  floatWeight: row.filled('floatWeight', usual.floatWeight),
  fuelDensity: row.filled('fuelDensity', fuel.fuelDensity),
  oilPercent: row.filled('oilPercent', fuel.oilPercent),
  ethanolPercent:
    fuel.ethanolPercent && !row.exported
      ? row.filled('ethanolPercent', fuel.ethanolPercent)
      : (row.number('ethanolPercent') ?? null),
  lapTimeS: row.optional('lapTimeS'),
  maxSpeedKmh: row.optional('maxSpeedKmh'),
});

/** A verdict teaches only its kart, so one that names none is asked about. A new kart takes the engine's name. */
function askKart(row: RowReader, owners: Owners): string {
  const subject = oneLine(row.peek('engine')).slice(0, TEXT_LIMITS.name);
  const names = [...owners.byId.karts.values()].map(({ name }) => name);
  const options = [...new Set([...names, subject || 'Kart', ''])];
  return row.ask('kart', subject, { options }) ?? '';
}

/** An export's notes one by one, while the cell is as long as they were. */
function notesOf(row: RowReader, text: string, createdAt: string): Omit<Note, 'setupId'>[] {
  let end = -BETWEEN_NOTES.length;
  const exported = (row.exported?.rest.notes ?? []).map(([id, written, length]) => {
    end += BETWEEN_NOTES.length + length;
    return { id, createdAt: written, text: text.slice(end - length, end) };
  });
  if (end === text.length) return exported;
  return text ? [{ id: '', text, createdAt }] : [];
}

/**
 * A row as a run or a setup, still without an id. It is a run if it has a kart and the sheet has verdicts,
 * or if it could not be a setup for want of air.
 */
export function readEntry(
  row: RowReader,
  when: When | undefined,
  rain: string,
  owners: Owners,
  model: Model,
): Entry | undefined {
  const { exported } = row;
  const was = exported?.owners;
  const verdict = exported && !exported.entered ? null : readVerdict(row);
  const kartName = row.text('kart') || (verdict && !exported ? askKart(row, owners) : '');
  const [trackName, fuelName] = [row.text('track'), row.text('fuel')];
  const kart = owners.find('karts', kartName, was?.kart);
  const track = owners.find('tracks', trackName, was?.track);
  if (kart && exported && kart.name !== kartName)
    row.fills.push({ from: 'renamed', value: `${kartName} → ${kart.name}` });
  const withAir = hasAir(row);
  const isRun = exported
    ? exported.entered !== null
    : kartName !== '' && Boolean(verdict ?? row.column('verdict') ?? !withAir);
  const engineName = isRun ? row.text('engineName') : '';
  const type = readEngine(row, kart?.name ?? kartName, owners.typeOf(kart, engineName), model);

  // Noon keeps a setup's day when the device travels. A run has its own offset for that.
  const noonMs = isRun || when?.seconds !== null ? 0 : 43_200_000;
  const at = when ? new Date(when.atMs + noonMs).toISOString() : '';
  const isAirless = isRun && !withAir;
  if (isAirless && !exported) row.fills.push({ from: 'noAir' });
  const weather = isAirless ? null : readWeather(row, track ?? { name: trackName }, when?.day ? at : null);
  const parts = readParts(row, baselineTune(type ?? ANY_TYPE, model), owners.usualFuel(kart, fuelName));
  if (type && parts.clip > groovesOf(parts.needle, model))
    row.problems.push({ code: 'noSuchGroove', cell: parts.needle });
  const run = isRun ? readRun(row, rain) : undefined;
  const name = isRun ? '' : row.text('name');
  const lengthM = trackName ? row.optional('lengthM') : null;
  const note = row.note();
  const notes = notesOf(row, note, at);
  if (notes.some(({ text }) => text.length > TEXT_LIMITS.note))
    row.problems.push({ code: 'tooLong', field: 'note' });
  const engine =
    type && (kartName || isRun) ? owners.engineFor(row, type, engineName, kart, kartName) : undefined;
  if (!type || !when || weather === undefined || row.waiting || row.problems.length > 0) return undefined;

  const fuelId = owners.fuelId(parts, fuelName, was?.fuelId);
  const trackId = trackName ? owners.trackId(trackName, givenAltitude(weather), lengthM, was?.track) : null;
  const kartId =
    engine && kartName ? (kart?.id ?? owners.addKart(kartName, engine, fuelId, was?.kart)) : null;
  const { utcOffsetMin } = when;
  const common = { id: '', at, utcOffsetMin, kartId, trackId, fuelId, note, ...type, ...parts };
  if (run && engine) {
    const engineId = owners.keep('engines', engine).id;
    const entered = exported?.entered ?? '';
    return Object.assign(common, run, { kind: 'runs', weather, verdict, engineId, entered } as const);
  }
  const { hidden = false, parentId = null } = exported?.rest ?? {};
  const own = { name, notes, hidden, parentId, advised: exported?.advised ?? null, createdAt: at };
  return weather ? Object.assign(common, own, { kind: 'setups', weather } as const) : undefined;
}
