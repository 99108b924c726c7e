import { useState } from 'react';
import { hasNoReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import { standingOf } from '../../core/answer/standing';
import { bareFacts, type EngineFacts } from '../../core/facts/paddock';
import { suitsOtherCarburetor } from '../../core/parts/otherCarburetor';
import { fuelOf, isSameJetting, jettingOf, typeOf } from '../../core/records/pick';
import type { Verdict } from '../../core/records/run';
import type { Setup } from '../../core/records/setup';
import type { EngineType } from '../../core/records/tune';
import {
  type FuelDraft,
  isEngineComplete,
  type JettingDraft,
  resolveFuel,
  resolveJetting,
} from '../../core/tuneDraft';
import { type Store, useStore } from '../../state/store';
import { vehicleOf } from './names';
import { blankPastAir, type PastAirDraft } from './PastAir';

/** What the user has entered. The rest follows the engine and the setup that are chosen. */
type Entered = {
  type: EngineType;
  spare: EngineFacts | null;
  setup: Setup | null;
  parts: Partial<JettingDraft>;
  fuel: Partial<FuelDraft>;
  /** The user stands by a carburetor that their jet is not the usual size for. */
  sureOfCarburetor: boolean;
  reply: Verdict | 'unknown' | null;
  air: PastAirDraft;
};

function firstType({ preferences, reference, model }: Store): EngineType {
  const presetId = preferences.defaultEngineId ?? reference?.presetId ?? 'rotax-senior';
  return presetId === reference?.presetId
    ? typeOf(reference)
    : { presetId, evo: model.presets[presetId].evo !== null, restrictor: null };
}

export function useKartDraft() {
  const paddock = useStore((store) => store.paddock);
  const model = useStore((store) => store.model);
  const [entered, setEntered] = useState<Entered>(() => ({
    type: firstType(useStore.getState()),
    spare: null,
    setup: null,
    parts: {},
    fuel: {},
    sureOfCarburetor: false,
    reply: null,
    air: blankPastAir(),
  }));
  const { spare, setup, air } = entered;
  const type = spare?.type ?? entered.type;
  const usual = standingOf(spare ?? bareFacts(type, paddock.reference), model).basis.tune;
  const teamMate = paddock.karts.filter((facts) => vehicleOf(facts.type) === vehicleOf(type)).at(-1);
  const usualFuel = fuelOf(setup ?? teamMate?.fuel ?? usual);
  const fuel = { ...usualFuel, ...entered.fuel };
  const parts = { ...jettingOf(setup ?? usual), mainJet: setup?.mainJet ?? null, ...entered.parts };
  const jetting = resolveJetting(parts, model);
  const asksVerdict = parts.mainJet !== null && !setup;
  const asksCarburetor =
    jetting !== null &&
    !setup &&
    !entered.sureOfCarburetor &&
    suitsOtherCarburetor(type, jetting.mainJet, model);
  const verdict = asksVerdict && entered.reply !== 'unknown' ? entered.reply : null;
  // Only a proof cannot do without air.
  const resolved =
    verdict === 'right' || (verdict && !hasNoReading(air.draft)) ? resolveAir(air.draft, air.track) : null;
  const setupsAir = setup && jetting && isSameJetting(setup, jetting) ? setup.weather : null;
  const mix = resolveFuel(fuel);
  const complete =
    isEngineComplete(type, model) && (parts.mainJet === null || jetting) && resolved?.ok !== false;
  return {
    shown: { ...entered, type, fuel, parts, verdict },
    usualFuel,
    asksCarburetor,
    asksVerdict,
    resolvedAir: resolved,
    touched: Object.keys({ ...entered.parts, ...entered.fuel }).length > 0,
    update: (change: Partial<Entered>) => setEntered((current) => ({ ...current, ...change })),
    updateParts: (change: Entered['parts']) =>
      setEntered((current) => ({ ...current, parts: { ...current.parts, ...change } })),
    updateFuel: (change: Entered['fuel']) =>
      setEntered((current) => ({ ...current, fuel: { ...current.fuel, ...change } })),
    /** Null while a value is missing or out of range. */
    told:
      mix && complete
        ? {
            fuel: mix,
            found: jetting && {
              parts: jetting,
              verdict,
              track: air.track,
              weather: resolved?.ok ? resolved.weather : setupsAir,
            },
          }
        : null,
  };
}

export type KartDraft = ReturnType<typeof useKartDraft>;
