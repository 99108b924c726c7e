import type { Stored } from '../../facts/kinds';
import { fingerprint } from '../../fingerprint';
import { engineIdOf, idFrom } from '../../format1/records';
import { type Engine, NO_ENGINE_DETAILS } from '../../records/engine';
import type { Kart } from '../../records/kart';
import { isSameFuel, isSameType } from '../../records/pick';
import { nameKey } from '../../records/track';
import type { EngineType, FuelFigures } from '../../records/tune';
import { remembering } from '../../text/remembering';
import type { Entry } from '../entry';
import type { RowReader } from '../rows/rowReader';

export const OWNER_KINDS = ['tracks', 'fuels', 'engines', 'karts'] as const;
type Kind = (typeof OWNER_KINDS)[number];
export type OwnerLists = { [Each in Kind]: readonly Stored[Each][] };
type Index = { [Each in Kind]: Map<unknown, Stored[Each]> };
/** The id and name that an export gave. */
type Was = readonly [id: string, name: string] | null;

/** A record that is gone: the one it was joined to, if any, and whether Undo took it. */
export type Grave = { heir: string | null; wasUndone: boolean };
export type Buried = ReadonlyMap<string, Grave>;

/** A keyboard's full stop, wide letters or a spreadsheet's zeros make no second kart or track. */
export const looseKey = remembering((name: string) =>
  nameKey(name.normalize('NFKC').replace(/\.0?$|^0+(?=\d+$)/g, '')),
);
const idFor = remembering((name: string) => fingerprint(nameKey(name)));

/** What an id leads to now. A deleted record's id is never used again, or a merge would bring back all that it owned. */
export function heirOf(id: string, buried: Buried): string {
  let heir = id;
  for (let steps = 0; buried.has(heir) && steps <= buried.size; steps++)
    heir = buried.get(heir)?.heir ?? idFrom('again', heir);
  return heir;
}

const BLANK_TRACK = { altitudeM: null, lengthM: null, pressureKind: null };
const emptyIndex = (): Index => ({
  tracks: new Map(),
  fuels: new Map(),
  engines: new Map(),
  karts: new Map(),
});

/** The tracks, fuels, engines and karts that rows name: the app's own where it has them, else new ones, with ids made from their names. */
export class Owners {
  readonly byId = emptyIndex();
  private readonly byName = emptyIndex();

  constructor(
    private readonly existing: OwnerLists,
    private readonly buried: Buried,
    private readonly createdAt: string,
  ) {
    for (const kind of OWNER_KINDS) for (const item of existing[kind]) this.keep(kind, item);
  }

  keep<Each extends Kind>(kind: Each, item: Stored[Each]): Stored[Each] {
    this.byId[kind].set(item.id, item);
    this.byName[kind].set(looseKey(item.name), item).set(item.name, item);
    return item;
  }

  /** By the id that it was exported with, unless the cell now names another. One renamed in the app is found by its first name too. */
  find<Each extends 'karts' | 'tracks'>(kind: Each, name: string, was?: Was): Stored[Each] | undefined {
    if (!name) return undefined;
    const exported = was ? this.byId[kind].get(heirOf(was[0], this.buried)) : undefined;
    if (exported && was?.[1] === name) return exported;
    return this.named(kind, name) ?? exported ?? this.byId[kind].get(this.newId(kind, name));
  }

  typeOf(kart: Kart | undefined, engineName: string): EngineType | undefined {
    return this.named('engines', engineName) ?? this.byId.engines.get(kart?.engineId);
  }

  usualFuel(kart: Kart | undefined, name: string): FuelFigures | undefined {
    const inTank = kart && this.existing.karts.includes(kart) ? this.byId.fuels.get(kart.fuelId) : undefined;
    return this.named('fuels', name) ?? inTank;
  }

  /** The engine that a row ran with. A new one is not kept until its row proves good. */
  engineFor(
    row: RowReader,
    type: EngineType,
    name: string,
    kart: Kart | undefined,
    kartName: string,
  ): Engine {
    const exported = row.exported?.owners;
    // An export's engine may have been in the kart before the one that is now, unless that is another team's kart.
    const wasId = !kart || kart.id === exported?.kart?.[0] ? exported?.engineId : undefined;
    const was = wasId ? this.byId.engines.get(heirOf(wasId, this.buried)) : undefined;
    const fitted = this.byId.engines.get(kart?.engineId);
    const named = this.named('engines', name);
    const known = was?.name === name ? was : (named ?? was ?? (name || wasId ? undefined : fitted));
    if (known && !exported && !isSameType(known, type))
      row.problems.push({ code: 'kartHasOtherEngine', cell: kartName });
    if (known) return known;
    const kartId = kart?.id ?? this.newId('karts', kartName, exported?.kart);
    const id = heirOf(wasId ?? (name ? `csv-engine-${idFor(name)}` : engineIdOf(kartId)), this.buried);
    const renamed = this.byId.engines.get(id);
    const mayBeFitted = !renamed && !wasId && fitted?.name === '' && isSameType(fitted, type);
    if (mayBeFitted && row.ask('sameEngine', name, { example: kartName }) === 'yes') return fitted;
    return renamed ?? { ...NO_ENGINE_DETAILS, ...type, id, name, createdAt: this.createdAt };
  }

  fuelId({ fuelDensity, oilPercent, ethanolPercent }: FuelFigures, name: string, wasId?: string): string {
    const figures = { fuelDensity, oilPercent, ethanolPercent };
    const was = this.byId.fuels.get(wasId);
    if (was && isSameFuel(was, figures)) return was.id;
    for (const fuel of this.byId.fuels.values()) {
      if (isSameFuel(fuel, figures) && (!name || looseKey(fuel.name) === looseKey(name))) return fuel.id;
    }
    const content = [fuelDensity, oilPercent, ...[ethanolPercent, nameKey(name)].filter(Boolean)];
    let id = heirOf(wasId && !was ? wasId : idFrom('fuel', ...content), this.buried);
    // A fuel keeps its id when its figures are corrected.
    while (this.byId.fuels.has(id)) id = heirOf(idFrom('again', id), this.buried);
    return this.keep('fuels', { id, name, ...figures }).id;
  }

  /** A new track takes the first altitude and length that its rows give. The app's own keep theirs. */
  trackId(name: string, altitudeM: number | null, lengthM: number | null, was?: Was): string {
    const track =
      this.find('tracks', name, was) ??
      this.keep('tracks', { ...BLANK_TRACK, id: this.newId('tracks', name, was), name });
    if (this.existing.tracks.includes(track)) return track.id;
    track.altitudeM ??= altitudeM;
    track.lengthM ??= lengthM;
    return track.id;
  }

  addKart(name: string, engine: Engine, fuelId: string, was?: Was): string {
    const [id, engineId] = [this.newId('karts', name, was), this.keep('engines', engine).id];
    return this.keep('karts', { id, name, engineId, fuelId, createdAt: this.createdAt }).id;
  }

  /** Those that these entries need and the app lacks. A new kart holds the engine and fuel of its last row. */
  neededBy(entries: readonly Entry[]): OwnerLists {
    const last = new Map<unknown, Entry>();
    const used = new Set<unknown>();
    for (const entry of entries) {
      if (entry.at >= (last.get(entry.kartId)?.at ?? '')) last.set(entry.kartId, entry);
      used.add(entry.kartId).add(entry.trackId).add(entry.fuelId).add(entry.engineId);
    }
    const fresh = <Each extends Kind>(kind: Each) => {
      const old = new Set<unknown>(this.existing[kind]);
      return [...this.byId[kind].values()].filter((item) => used.has(item.id) && !old.has(item));
    };
    const fitted = new Set(this.existing.karts.map(({ engineId }) => engineId));
    const lastAt = ({ id }: Kart) => Date.parse(last.get(id)?.at ?? '');
    const karts = fresh('karts').sort((a, b) => lastAt(b) - lastAt(a));
    for (const kart of karts) {
      const { engineId = kart.engineId, fuelId = kart.fuelId } = last.get(kart.id) ?? {};
      const engine = this.byId.engines.get(engineId);
      // No engine is in two karts.
      const spare = engine && fitted.has(engineId) && { ...engine, name: '', id: idFrom('spare', kart.id) };
      Object.assign(kart, { engineId: spare ? this.keep('engines', spare).id : engineId, fuelId });
      fitted.add(kart.engineId);
      used.add(kart.engineId);
    }
    return {
      tracks: fresh('tracks'),
      fuels: fresh('fuels'),
      engines: fresh('engines'),
      karts: fresh('karts'),
    };
  }

  private named<Each extends Kind>(kind: Each, name: string): Stored[Each] | undefined {
    return name ? (this.byName[kind].get(name) ?? this.byName[kind].get(looseKey(name))) : undefined;
  }

  private newId(kind: 'karts' | 'tracks', name: string, was?: Was): string {
    return heirOf(was?.[0] ?? `csv-${kind.slice(0, -1)}-${idFor(name)}`, this.buried);
  }
}
