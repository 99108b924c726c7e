import { blankAirDraft } from '../../core/airDraft/draft';
import { baselineTune } from '../../core/model';
import { engineRequest } from '../../core/recommend/standing';
import { isExample, unlessExample } from '../../core/records/exampleId';
import type { Kart } from '../../core/records/kart';
import { isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import type { Track } from '../../core/records/track';
import type { EngineType } from '../../core/records/tune';
import { fuelAndPartsOf, type SetupDraft, trackFields, typeOf, UNFILLED } from '../../core/setupDraft';
import { currentModel } from '../answers/model';
import { useStore } from '../store';
import { knownOf } from '../trusted';
import { loadLastSetup } from './queries';

const lastOwnSetup = async (filter?: Parameters<typeof loadLastSetup>[0]) =>
  unlessExample(await loadLastSetup(filter));

const ownReference = () => unlessExample(useStore.getState().reference);

/** That engine's last fuel, oil and parts, or else its baseline's. */
export async function startingValues(engine: EngineType) {
  const last = await lastOwnSetup({ presetId: engine.presetId, evo: engine.evo });
  return fuelAndPartsOf(last ?? baselineTune(engine, currentModel()));
}

/** The fuel and parts that the board takes the kart to have. */
function valuesInKart(kart: Kart) {
  const { fitted, source } = engineRequest(kart, knownOf(useStore.getState(), kart.id), currentModel());
  return fuelAndPartsOf(fitted ?? source.tune);
}

/** The default engine, or else the reference's, with the carburetor that it last had. Evo at first. */
async function startingEngine(): Promise<EngineType> {
  const { preferences } = useStore.getState();
  const reference = ownReference();
  const presetId =
    preferences.defaultEngineId ?? reference?.presetId ?? (await lastOwnSetup())?.presetId ?? 'rotax-senior';
  const known = reference?.presetId === presetId ? reference : await lastOwnSetup({ presetId });
  return { presetId, evo: known?.evo ?? currentModel().presets[presetId].evo !== null, restrictor: null };
}

/** Only a track remembers the kind of pressure; without one the user is asked again. */
export function placeOf({ weather }: Setup, track?: Track) {
  if (track?.altitudeM != null) return track;
  return weather.kind === 'measured' ? { altitudeM: weather.altitudeM, pressureKind: null } : null;
}

/** The reference's kart, if no other could be meant: advice from its setup must heed its runs. */
function onlyKartOf(engine: EngineType): Kart | undefined {
  const [kart, another] = useStore.getState().karts.filter((it) => isSameType(it, engine) && !isExample(it));
  return !another && kart?.id === ownReference()?.kartId ? kart : undefined;
}

/** Where a new setup starts: the last place and parts, but never earlier air. */
export async function newSetupDraft(kartId?: string): Promise<SetupDraft> {
  const { karts, tracks } = useStore.getState();
  const kart = karts.find(({ id }) => id === kartId);
  const engine = kart ? typeOf(kart) : await startingEngine();
  const last = await lastOwnSetup();
  const track = tracks.find(({ id }) => id === last?.trackId);
  return {
    ...UNFILLED,
    ...engine,
    ...(kart ? valuesInKart(kart) : await startingValues(engine)),
    ...trackFields(track),
    kartId: (kart ?? onlyKartOf(engine))?.id ?? null,
    asKnownGood: kart?.knownGoodSetupId === null,
    air: blankAirDraft(last && placeOf(last, track)),
  };
}
