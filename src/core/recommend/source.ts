import { conditionsOf, idealMainJet, richnessIndex } from '../mixture/richness';
import { strictest } from '../mixture/warnings';
import { baselineTune, MODEL_VERSION, type Model } from '../model';
import { isExample } from '../records/exampleId';
import type { Kart, Target } from '../records/kart';
import { JETTING_FIELDS, type Origin, type Snapshot, type SourceKind } from '../records/origin';
import { isSameType, jettingOf, tuneOf } from '../records/pick';
import { isSample, type Reading } from '../records/reading';
import type { Setup } from '../records/setup';
import type { EngineType, Law, Tune } from '../records/tune';

/** A saved setup, or one being edited. A new one has no id yet. */
export type SourceSetup = Tune & Pick<Setup, 'name' | 'origin'> & { id?: string };

/** The stored records that advice may rest on. */
export type Trusted = {
  reference: Setup | null;
  kart?: Kart | null;
  /** The setup that `kart.knownGoodSetupId` names. */
  knownGood?: Setup | null;
};

export type PassedOver = 'noReference' | 'otherEngine' | 'otherCarburetor' | 'otherRestrictor';

export type Source = {
  /** What the screen names. `name` is the setup's, the kart's for a target, and empty for a baseline. */
  kind: SourceKind;
  name: string;
  /** The named setup as it stands: what "if nothing is changed" means when no fitting is known. */
  tune: Tune;
  /** What the sums start from. Adapting a recommended setup goes back to that setup's own source. */
  snapshot: Snapshot;
  /** What lean warnings also compare with: values confirmed before an edit, or the kart's target. */
  alsoAgainst: Snapshot[];
  /** Why the reference was not used. Set only for a baseline. */
  passedOver: PassedOver | null;
};

function sourceOf(kind: SourceKind, name: string, setup: Tune): Source {
  const tune = tuneOf(setup);
  return { kind, name, tune, snapshot: { kind, name, tune, edits: [] }, alsoAgainst: [], passedOver: null };
}

/** A trusted setup's values when it was last confirmed, if it has been edited since, with that edit. */
function beforeEdit(setup: SourceSetup): Snapshot[] {
  const [origin, tune] = [originOf(setup), tuneOf(setup)];
  if (origin?.kind !== 'confirmed' || JSON.stringify(tuneOf(origin.tune)) === JSON.stringify(tune)) return [];
  return [
    {
      kind: 'confirmed',
      name: origin.name,
      tune: origin.tune,
      edits: [{ parts: [...JETTING_FIELDS], tune }],
    },
  ];
}

/** Advice follows an edit to a trusted setup, but is warned of until the user has confirmed that edit. */
const trustedSource = (kind: SourceKind, setup: SourceSetup): Source => ({
  ...sourceOf(kind, setup.name, setup),
  alsoAgainst: beforeEdit(setup),
});

/** The base's parts, with the jet that gives the learned richness in the air where it was learned. */
function atTarget(base: Tune, kart: Kart, target: Target, model: Model): Tune {
  const shift = target.richness / richnessIndex(target.lastRun, { ...model, law: target.law });
  const learned = { ...conditionsOf(target.lastRun), mainJet: target.lastRun.mainJet * Math.sqrt(shift) };
  const mainJet = idealMainJet(learned, conditionsOf(base), model.law);
  const madeUp = isExample(kart) || isSample(target.lastRun.weather);
  const weather: Reading = madeUp ? { ...base.weather, caveats: ['sample'] } : base.weather;
  return { ...base, mainJet, weather };
}

/** A target settles the main jet alone, so an edit to any other part is still warned of. */
function targetSource(kart: Kart, target: Target, knownGood: Setup | null, model: Model): Source {
  const base = knownGood ?? target.lastRun;
  const alsoAgainst = (knownGood ? beforeEdit(knownGood) : []).map(({ tune, edits, ...confirmed }) => ({
    ...confirmed,
    tune: atTarget(tune, kart, target, model),
    edits: edits.map((edit) => ({ ...edit, parts: edit.parts.filter((part) => part !== 'mainJet') })),
  }));
  return {
    ...sourceOf('target', kart.name, atTarget(base, kart, target, model)),
    tune: tuneOf(base),
    alsoAgainst,
  };
}

function whyPassedOver(engine: EngineType, reference: EngineType | null): PassedOver {
  if (!reference) return 'noReference';
  if (reference.presetId !== engine.presetId) return 'otherEngine';
  return reference.evo === engine.evo ? 'otherRestrictor' : 'otherCarburetor';
}

/** The kart's accepted target, else its known-good setup, else a reference of this engine, else the baseline. */
export function chooseSource(
  engine: EngineType,
  { reference, kart, knownGood }: Trusted,
  model: Model,
): Source {
  const fits = <Other extends EngineType>(other?: Other | null): other is Other =>
    other != null && isSameType(other, engine);

  if (kart?.target && fits(kart.target.lastRun))
    return targetSource(kart, kart.target, fits(knownGood) ? knownGood : null, model);
  if (fits(knownGood)) return trustedSource('knownGood', knownGood);
  if (fits(reference)) return trustedSource('reference', reference);
  const baseline = sourceOf('baseline', '', baselineTune(engine, model));
  return { ...baseline, passedOver: whyPassedOver(engine, reference) };
}

/** The kart's accepted target for this engine, if it has one. */
export function targetsOf(engine: EngineType, trusted: Trusted, model: Model): Snapshot[] {
  const source = trusted.kart?.target && chooseSource(engine, trusted, model);
  return source?.kind === 'target' ? [source.snapshot] : [];
}

/** The stored copy of this setup, if it is the reference or known-good and so its own source. */
function trustedCopy(setup: SourceSetup, { reference, knownGood }: Trusted): Setup | undefined {
  return [reference, knownGood].find(
    (other): other is Setup => other != null && other.id === setup.id && isSameType(other, setup),
  );
}

/** An origin means nothing once the setup has been moved to another engine. */
function originOf(setup: SourceSetup): Origin | null {
  return setup.origin && isSameType(setup.origin.tune, setup) ? setup.origin : null;
}

function snapshotWithEdits({ kind, name, tune, edits, recommended }: Origin, setup: Tune): Snapshot {
  const parts = JETTING_FIELDS.filter((part) => setup[part] !== recommended[part]);
  const earlier = edits.map((edit) => ({
    ...edit,
    parts: edit.parts.filter((part) => !parts.includes(part)),
  }));
  return {
    kind,
    name,
    tune,
    edits: [...earlier, { parts, tune: setup }].filter((edit) => edit.parts.length > 0),
  };
}

/** The source for adapting or charting one setup. */
export function adaptSource(setup: SourceSetup, trusted: Trusted): Source {
  const own = sourceOf('setup', setup.name, setup);
  const origin = originOf(setup);
  if (!origin || origin.kind === 'confirmed' || trustedCopy(setup, trusted))
    return trustedSource('setup', setup);
  return { ...own, snapshot: snapshotWithEdits(origin, own.tune) };
}

/**
 * What a setup's lean warnings compare it with. Edits never count, its own or those it inherited:
 * a leaner part stops being warned of only when the user confirms the setup as reference or known-good.
 * Its kart's target counts too.
 */
export function warningSource(setup: SourceSetup, trusted: Trusted, model: Model): Snapshot {
  const origin = originOf(setup);
  const stored = trustedCopy(setup, trusted);
  const own =
    stored && origin?.kind !== 'confirmed'
      ? sourceOf('confirmed', stored.name, stored).snapshot
      : (origin ?? chooseSource(setup, trusted, model).snapshot);
  return strictest(setup, own, targetsOf(setup, trusted, model), model);
}

/** The origin to store when a setup is made the reference or known-good, so later edits are judged against it. */
export function confirmedOrigin(setup: Tune & { name: string }, law: Law): Origin {
  const { snapshot } = sourceOf('confirmed', setup.name, setup);
  return { ...snapshot, recommended: jettingOf(setup), law, modelVersion: MODEL_VERSION };
}
