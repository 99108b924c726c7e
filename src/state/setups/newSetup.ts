import { blankAirDraft } from '../../core/airDraft/draft';
import { withRestAssumed } from '../../core/airDraft/kept';
import { withUsableParts } from '../../core/answer/replace';
import { standingOf } from '../../core/answer/standing';
import { type EngineFacts, factsFor } from '../../core/facts/paddock';
import { availableMainJets, isAvailable } from '../../core/parts/choices';
import { RULED_PARTS } from '../../core/parts/legality';
import { jettingOf, typeOf } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import type { EngineType, Tune } from '../../core/records/tune';
import { fuelAndPartsOf, type SetupDraft, UNFILLED } from '../../core/setupDraft';
import { currentModel } from '../answers/model';
import { currentToday } from '../here/current';
import { timestamp } from '../services';
import { useStore } from '../store';
import { loadLastSetup } from './queries';

/** A form never offers a part that is struck out. A main jet gives way to the next richer one. */
export function withPartsAtHand(tune: Tune): Tune {
  const model = currentModel();
  const size = Math.round(tune.mainJet);
  const atHand = RULED_PARTS.every((part) => isAvailable(tune, part, tune[part], model));
  return {
    ...(atHand ? tune : withUsableParts(tune, model)),
    mainJet: availableMainJets(tune, model).find((jet) => jet >= size) ?? size,
  };
}

/** That engine's last fuel, oil and parts, or else those of its proof or baseline. */
export async function startingValues(type: EngineType, facts = factsFor(useStore.getState().paddock, type)) {
  const last = await loadLastSetup({ presetId: type.presetId, evo: type.evo });
  const tune = last ?? standingOf(facts, currentModel()).basis.tune;
  return { ...fuelAndPartsOf(withPartsAtHand(tune)), ...facts.fuel };
}

/** The default engine, or else the reference's, with the carburetor that it last had. Evo at first. */
async function startingEngine(): Promise<EngineType> {
  const { preferences, paddock } = useStore.getState();
  const { reference } = paddock;
  const owned = paddock.karts.map(({ type }) => type);
  const presetId =
    preferences.defaultEngineId ??
    (reference ?? (await loadLastSetup()) ?? owned[0])?.presetId ??
    'rotax-senior';
  const known = [reference, await loadLastSetup({ presetId }), ...owned].find(
    (type) => type?.presetId === presetId,
  );
  return { presetId, evo: known?.evo ?? currentModel().presets[presetId].evo !== null, restrictor: null };
}

/** The current place, with no air. A form that `assumes` needs only a temperature. */
function hereWithoutAir(assumes: boolean) {
  const {
    place: { track, altitudeM },
    weather,
  } = currentToday();
  const blank = blankAirDraft({ altitudeM: track ? null : altitudeM });
  return {
    trackId: track?.id ?? null,
    air: assumes ? withRestAssumed(blank, track, weather, timestamp()) : blank,
  };
}

/** A setup that is made for a kart records what is in it. */
function ofKart(facts: EngineFacts) {
  const { fitted } = standingOf(facts, currentModel());
  return {
    ...(fitted && jettingOf(fitted)),
    kartId: facts.kart?.id ?? null,
    asKnownGood: facts.proofs.length === 0,
  };
}

export async function newSetupDraft(kartId?: string): Promise<SetupDraft> {
  const facts = useStore.getState().paddock.karts.find(({ kart }) => kart?.id === kartId);
  const type = facts?.type ?? (await startingEngine());
  return {
    ...UNFILLED,
    ...type,
    ...(await startingValues(type, facts)),
    ...hereWithoutAir(false),
    ...(facts ? ofKart(facts) : { kartId: null }),
  };
}

/** Where adapting a setup starts or, with none, asking for a starting jet. */
export async function adaptationDraft(setup: Setup | null): Promise<SetupDraft> {
  if (!setup) return { ...(await newSetupDraft()), ...hereWithoutAir(true) };
  const { fuel } = factsFor(useStore.getState().paddock, setup);
  return {
    ...UNFILLED,
    ...typeOf(setup),
    ...fuelAndPartsOf(setup),
    ...fuel,
    ...hereWithoutAir(true),
    kartId: setup.kartId,
  };
}
