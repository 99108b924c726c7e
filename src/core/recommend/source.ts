import { conditionsOf, idealMainJet, richnessIndex } from '../mixture/richness';
import { baselineTune, MODEL_VERSION, type Model } from '../model';
import type { Kart, Target } from '../records/kart';
import { JETTING_FIELDS, type Origin, type Snapshot, type SourceKind } from '../records/origin';
import { isSameEngine, jettingOf, tuneOf } from '../records/pick';
import type { Setup } from '../records/setup';
import type { Engine, Law, Tune } from '../records/tune';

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
  /** Why the reference was not used. Set only for a baseline. */
  passedOver: PassedOver | null;
};

function sourceOf(kind: SourceKind, name: string, setup: Tune): Source {
  const tune = tuneOf(setup);
  return { kind, name, tune, snapshot: { kind, name, tune, edits: [] }, passedOver: null };
}

/** The base's parts, with the jet that gives the learned richness in the air where it was learned. */
function targetSource(name: string, target: Target, base: Tune, model: Model): Source {
  const shift = target.richness / richnessIndex(target.lastRun, { ...model, law: target.law });
  const learned = { ...conditionsOf(target.lastRun), mainJet: target.lastRun.mainJet * Math.sqrt(shift) };
  const mainJet = idealMainJet(learned, conditionsOf(base), model.law);
  return { ...sourceOf('target', name, { ...base, mainJet }), tune: tuneOf(base) };
}

function whyPassedOver(engine: Engine, reference: Engine | null): PassedOver {
  if (!reference) return 'noReference';
  if (reference.engineId !== engine.engineId) return 'otherEngine';
  return reference.evo === engine.evo ? 'otherRestrictor' : 'otherCarburetor';
}

/** The kart's accepted target, else its known-good setup, else a reference of this engine, else the baseline. */
export function chooseSource(engine: Engine, { reference, kart, knownGood }: Trusted, model: Model): Source {
  const fits = <Other extends Engine>(other?: Other | null): other is Other =>
    other != null && isSameEngine(other, engine);

  const source = fits(knownGood)
    ? sourceOf('knownGood', knownGood.name, knownGood)
    : fits(reference)
      ? sourceOf('reference', reference.name, reference)
      : {
          ...sourceOf('baseline', '', baselineTune(engine, model)),
          passedOver: whyPassedOver(engine, reference),
        };
  return kart?.target && fits(kart.target.lastRun)
    ? targetSource(kart.name, kart.target, source.tune, model)
    : source;
}

/** The stored copy of this setup, if it is the reference or known-good and so its own source. */
function trustedCopy(setup: SourceSetup, { reference, knownGood }: Trusted): Setup | undefined {
  return [reference, knownGood].find(
    (other): other is Setup => other != null && other.id === setup.id && isSameEngine(other, setup),
  );
}

/** An origin means nothing once the setup has been moved to another engine. */
function originOf(setup: SourceSetup): Origin | null {
  return setup.origin && isSameEngine(setup.origin.tune, setup) ? setup.origin : null;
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
  if (!origin || origin.kind === 'confirmed' || trustedCopy(setup, trusted)) return own;
  return { ...own, snapshot: snapshotWithEdits(origin, own.tune) };
}

/**
 * What a setup's lean warnings compare it with. Edits never count, its own or those it inherited:
 * a leaner part stops being warned of only when the user confirms the setup as reference or known-good.
 */
export function warningSource(setup: SourceSetup, trusted: Trusted, model: Model): Snapshot {
  const origin = originOf(setup);
  const stored = trustedCopy(setup, trusted);
  if (stored && origin?.kind !== 'confirmed') return sourceOf('confirmed', stored.name, stored).snapshot;
  return origin ?? chooseSource(setup, trusted, model).snapshot;
}

/** The origin to store when a setup is made the reference or known-good, so later edits are judged against it. */
export function confirmedOrigin(setup: Tune & { name: string }, law: Law): Origin {
  const { snapshot } = sourceOf('confirmed', setup.name, setup);
  return { ...snapshot, recommended: jettingOf(setup), law, modelVersion: MODEL_VERSION };
}
