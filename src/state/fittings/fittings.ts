import type { RetypedProof } from '../../core/garage/untriedProof';
import { isSameJetting, isSameType, jettingOf, typeOf } from '../../core/records/pick';
import type { Reading } from '../../core/records/reading';
import type { FuelMix, Jetting } from '../../core/records/tune';
import { findRecords, MissingRecordError } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';
import { fillTank, storedTuneOf } from '../fuels/chooseFuel';
import { type Entrant, kartOf } from '../karts/newKart';
import { useStore } from '../store';

type GoingIn = { engineId: string; parts: Jetting; weather: Reading | null };

/** In one go, since a round trip to the database costs more than a record. */
async function addFittings(edit: Edit, all: readonly GoingIn[]): Promise<void> {
  const engines = await findRecords(
    edit.sql,
    'engines',
    all.map(({ engineId }) => engineId),
  );
  const fittings = all.flatMap(({ engineId, parts, weather }) => {
    const engine = engines.find(({ id }) => id === engineId);
    if (!engine) throw new MissingRecordError(`No ${engineId} in engines`);
    const replaced = useStore.getState().fittings.filter((fitting) => fitting.engineId === engineId);
    if (replaced.length > 0 && replaced.every((old) => isSameType(old, engine) && isSameJetting(old, parts)))
      return [];
    const replaces = replaced.map(({ id }) => id);
    return {
      id: edit.newId(),
      engineId,
      ...typeOf(engine),
      ...jettingOf(parts),
      weather,
      replaces,
      at: edit.at,
    };
  });
  await edit.add('fittings', fittings);
}

/** Records parts as going in now, in place of whatever is in. Parts that are known to be in already change nothing. */
export const addFitting = (edit: Edit, engineId: string, parts: Jetting, weather: Reading | null) =>
  addFittings(edit, [{ engineId, parts, weather }]);

/** `fuel` is what is in the tank, where the user has said that too. */
export type Fit = Entrant & { parts: Jetting; weather: Reading | null; fuel?: FuelMix };

async function fitAll(edit: Edit, fits: readonly Fit[]): Promise<void> {
  const karts = await findRecords(
    edit.sql,
    'karts',
    fits.flatMap(({ facts }) => facts.kart?.id ?? []),
  );
  async function prepare(fit: Fit): Promise<GoingIn> {
    const { facts, fuel } = fit;
    if (facts.engine && !facts.kart) return { ...fit, engineId: facts.engine.id };
    const kart = karts.find(({ id }) => id === facts.kart?.id) ?? (await kartOf(edit, fit));
    if (fuel) await fillTank(edit, kart.id, fuel);
    return { ...fit, engineId: kart.engineId };
  }
  const goingIn: GoingIn[] = [];
  for (const fit of fits) goingIn.push(await prepare(fit));
  await addFittings(edit, goingIn);
}

export const recordFitted = (fits: readonly Fit[], message: NoticeMessage) =>
  act(message, (edit) => fitAll(edit, fits));

async function retype(edit: Edit, fit: Fit, proof: RetypedProof): Promise<void> {
  await fitAll(edit, [fit]);
  await edit.change('proofs', proof.id, await storedTuneOf(edit, proof));
}

export const previewMistyped = (fit: Fit, proof: RetypedProof) => preview((edit) => retype(edit, fit, proof));

/** Corrects what is fitted together with the proof that was made of it. `proof` holds the new values. */
export const correctMistyped = (fit: Fit, proof: RetypedProof, message: NoticeMessage) =>
  act(message, (edit) => retype(edit, fit, proof));
