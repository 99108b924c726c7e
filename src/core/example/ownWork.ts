import {
  checked,
  FACT_KINDS,
  type Fact,
  type FactKind,
  isFactKind,
  type Records,
  recordsFrom,
  type Stamped,
  valuesOf,
} from '../facts/kinds';
import { linksFrom, targetsOf } from '../facts/links';
import { isSample, type Reading } from '../records/reading';
import { DEFAULT_TEAM } from '../records/team';
import { asMadeUp } from './madeUp';
import { isOfExample } from './weekend';

/** These come of trying things out, and are worth keeping only with whatever they belong to. */
const INCIDENTAL: readonly FactKind[] = ['fuels', 'readings', 'fittings', 'proofs'];

/** The example's values, which do not stay in a record that the user has taken over. */
const BLANKS: { [Each in FactKind]?: object } = {
  tracks: { lengthM: null, altitudeM: null, pressureKind: null },
  team: DEFAULT_TEAM,
};

function restsOn(airTimes: readonly string[], weather: Reading): boolean {
  const kept = weather.kind === 'measured' ? Object.values(weather.keptFrom ?? {}) : [];
  return isSample(weather) || [weather.observedAt, ...kept].some((time) => time && airTimes.includes(time));
}

/** The ids of all that the user has made or renamed, and of the records that it cannot do without. */
function idsToKeep(all: Records, isMadeUp: (weather: Reading) => boolean): Set<string> {
  const kept = new Set<string>();
  const byId = new Map<unknown, Stamped>(
    FACT_KINDS.flatMap((kind) => all[kind].map((record) => [record.fact.id, record] as const)),
  );
  function keep(kind: FactKind, { fact }: Stamped): void {
    kept.add(fact.id);
    for (const link of linksFrom(kind).filter(({ hold, list }) => hold !== 'loose' && !list)) {
      const needed = byId.get(fact[link.key]);
      if (needed) keep(link.to, needed);
    }
  }
  const isOwn = (record?: Stamped) => record !== undefined && !isOfExample(record);

  for (const kind of FACT_KINDS) {
    for (const record of all[kind])
      if (record.stamps.edited?.name || (isOwn(record) && !INCIDENTAL.includes(kind))) keep(kind, record);
  }
  for (const fuel of all.fuels) if (fuel.fact.name) keep('fuels', fuel);
  for (const proof of all.proofs.filter(isOwn)) {
    const { setupId, engineId, weather } = proof.fact;
    if (isOwn(byId.get(setupId ?? engineId)) && !isMadeUp(weather)) keep('proofs', proof);
  }
  for (const kart of all.karts) if (kept.has(kart.fact.engineId)) keep('karts', kart);
  for (const fitting of all.fittings.filter(isOwn))
    if (kept.has(fitting.fact.engineId)) keep('fittings', fitting);
  for (const reading of all.readings.filter(isOwn)) {
    const { trackId, weather } = reading.fact;
    if (trackId && kept.has(trackId) && !isMadeUp(weather)) keep('readings', reading);
  }
  for (const team of all.team) {
    const { law, wetJets } = team.stamps.edited ?? {};
    if (law || wetJets || kept.has(team.fact.referenceProofId ?? '')) keep('team', team);
  }
  return kept;
}

/** What the user has made while looking around, without the example's proofs, air, fittings and runs. */
export function ownWorkIn(all: Records, airTimes: readonly string[]): Records {
  const isMadeUp = (weather: Reading) => restsOn(airTimes, weather);
  const kept = idsToKeep(all, isMadeUp);

  function cutLoose(kind: FactKind, record: Stamped): Stamped {
    const edits = valuesOf(kind, record.fact, Object.keys(record.stamps.edited ?? {}));
    const fact: Fact = { ...record.fact, ...(isOfExample(record) && BLANKS[kind]), ...edits };
    for (const link of linksFrom(kind)) {
      const targets = targetsOf(fact, link).filter((id) => kept.has(id));
      fact[link.key] = link.list ? targets : (targets[0] ?? null);
    }
    return { ...record, fact: checked(kind, fact) };
  }

  const own = recordsFrom((kind) =>
    isFactKind(kind)
      ? all[kind].flatMap((record) => (kept.has(record.fact.id) ? cutLoose(kind, record) : []))
      : [],
  );
  for (const { fact } of [...own.runs, ...own.fittings])
    if (fact.weather && isMadeUp(fact.weather)) fact.weather = null;
  for (const { fact } of own.setups) {
    if (isMadeUp(fact.weather)) fact.weather = asMadeUp(fact.weather);
    if (fact.advised && isMadeUp(fact.advised.basis.tune.weather)) fact.advised = null;
  }
  return own;
}
