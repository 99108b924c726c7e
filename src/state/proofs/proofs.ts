import { estimateAsTune, mixtureOnOffer } from '../../core/answer/acceptance';
import { standingOf } from '../../core/answer/standing';
import { NO_EQUIPMENT } from '../../core/records/engine';
import { withFuel } from '../../core/records/fuel';
import { isSameType } from '../../core/records/pick';
import type { StoredProof } from '../../core/records/proof';
import { givenAltitude, type Reading } from '../../core/records/reading';
import type { Track } from '../../core/records/track';
import type { StoredTune, Tune } from '../../core/records/tune';
import { remove } from '../../db/edit/remove';
import { MissingRecordError, requireRecord } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import type { Edit } from '../actions/write';
import { storedTuneOf } from '../fuels/chooseFuel';
import { changeTeam } from '../preferences/preferences';
import { useStore } from '../store';
import { chooseTrack } from '../tracks/tracks';

export async function addProof(
  edit: Edit,
  tune: StoredTune,
  of: Pick<StoredProof, 'kind' | 'engineId' | 'setupId'>,
) {
  const id = edit.newId();
  const engine = of.engineId === null ? null : await requireRecord(edit.sql, 'engines', of.engineId);
  if (engine && !isSameType(engine, tune)) throw new MissingRecordError('The engine is of another type');
  await edit.add('proofs', [
    { ...tune, ...of, id, equipment: engine ?? NO_EQUIPMENT, at: edit.at, entered: edit.stamp },
  ]);
  return id;
}

/** The setup becomes the kart's, so that it is judged against its own proof. No part in the kart changes. */
export async function proveSetup(edit: Edit, kartId: string, setupId: string): Promise<void> {
  const { engineId } = await requireRecord(edit.sql, 'karts', kartId);
  await addProof(edit, await requireRecord(edit.sql, 'setups', setupId), {
    kind: 'knownGood',
    engineId,
    setupId,
  });
  await edit.change('setups', setupId, { kartId });
}

/** Null leaves no reference. */
export async function markReference(edit: Edit, setupId: string | null): Promise<void> {
  const former = useStore.getState().proofs.filter(({ kind }) => kind === 'reference');
  const setup = setupId === null ? null : await requireRecord(edit.sql, 'setups', setupId);
  const referenceProofId =
    setup && (await addProof(edit, setup, { kind: 'reference', engineId: null, setupId }));
  if (setup) await edit.change('setups', setup.id, { hidden: false });
  await changeTeam(edit, { referenceProofId });
  await remove(
    edit,
    'proofs',
    former.map(({ id }) => id),
  );
}

export const setReference = (setupId: string | null) =>
  act({ code: setupId ? 'referenceSet' : 'referenceCleared' }, (edit) => markReference(edit, setupId), {
    quiet: true,
  });

export const setKnownGood = (kartId: string, setupId: string, message: NoticeMessage) =>
  act(message, (edit) => proveSetup(edit, kartId, setupId));

/** A track that had no altitude keeps the one that its air was given with. */
export async function keepAltitude(edit: Edit, track: Track | null | undefined, weather: Reading | null) {
  if (track && weather?.kind === 'measured')
    await chooseTrack(edit, { ...track, altitudeM: givenAltitude(weather) });
}

/** The user says that these parts ran well, with no setup to show for it. */
export const proveJetting = (
  engineId: string,
  tune: Tune & { track?: Track | null },
  message: NoticeMessage,
) =>
  act(message, async (edit) => {
    await keepAltitude(edit, tune.track, tune.weather);
    await addProof(edit, await storedTuneOf(edit, tune), { kind: 'knownGood', engineId, setupId: null });
  });

/** Makes a proof of what the engine's runs point to. With nothing on offer it does nothing. */
export const acceptEstimate = (engineId: string, message: NoticeMessage) =>
  act(message, async (edit) => {
    const { paddock, model, fuels } = useStore.getState();
    const facts = [...paddock.karts, ...paddock.spares].find(({ engine }) => engine?.id === engineId);
    if (!facts) throw new MissingRecordError(`No ${engineId} in engines`);
    const standing = standingOf(facts, model);
    const mixture = mixtureOnOffer(standing, model.law);
    const run = standing.lastDryRun && (await requireRecord(edit.sql, 'runs', standing.lastDryRun.run.id));
    if (mixture === null || !run?.weather) return;
    const tune = estimateAsTune(
      standing,
      { ...withFuel(run, fuels), weather: run.weather },
      mixture,
      model.law,
    );
    await addProof(edit, await storedTuneOf(edit, tune), { kind: 'estimate', engineId, setupId: null });
  });

/** The proof before it counts again. */
export const dropProof = (id: string, message: NoticeMessage) =>
  act(message, (edit) => remove(edit, 'proofs', [id]));
