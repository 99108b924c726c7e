import { changesBetween, detailChanges } from '../../core/mixture/changes';
import { withFuel } from '../../core/records/fuel';
import { manualSetup } from '../../core/records/manualSetup';
import { isSameType } from '../../core/records/pick';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { givenAltitude } from '../../core/records/reading';
import type { Setup, StoredSetup } from '../../core/records/setup';
import type { Track } from '../../core/records/track';
import type { Tune } from '../../core/records/tune';
import { isSameTune, proofsOf } from '../../core/setupProofs';
import { remove } from '../../db/edit/remove';
import { findRecord, requireRecord } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview, type Work } from '../actions/write';
import { storedTuneOf } from '../fuels/chooseFuel';
import { makeTodaysAir } from '../here/here';
import { addProof, markReference, proveSetup } from '../proofs/proofs';
import { services } from '../services';
import { useStore } from '../store';
import { chooseTrack } from '../tracks/tracks';
import { clearDraft, endDraft } from './draft';

type Details = Pick<Setup, 'name' | 'lapTimeS' | 'maxSpeedKmh' | 'kartId' | 'advised' | 'parentId'>;

/** A detail that is left out is empty on a new setup and unchanged on an edited one. */
export type SetupInput = Tune &
  Partial<Details> & {
    /** Found by name, whatever its case, or created. The rest only fills its blanks. Null or a blank name means no track. */
    track?: (Pick<Track, 'name'> & Partial<Pick<Track, 'id' | 'lengthM' | 'pressureKind'>>) | null;
  };

export type SaveOptions = {
  asReference?: boolean;
  /** Of the kart that `kartId` names. */
  asKnownGood?: boolean;
  /** The user mistyped, so the proofs that were made from this setup take its new values. */
  proofFollows?: boolean;
  asTodaysAir?: boolean;
  /** Advice that was worked out from this setup, and is saved as another. */
  beside?: SetupInput;
  /** Clears the wizard's draft in the same transaction. */
  fromDraft?: boolean;
};

async function fieldsOf(edit: Edit, input: SetupInput, before: Details & Pick<Setup, 'trackId' | 'weather'>) {
  const { name, lapTimeS, maxSpeedKmh, kartId, advised, parentId } = { ...before, ...input };
  const { track, weather } = input;
  // An altitude that came with the setup's track, or with a stranger's link, is given to no other.
  const cameAlong = before.trackId !== null && givenAltitude(before.weather) === givenAltitude(weather);
  const altitudeM = cameAlong ? null : givenAltitude(weather);
  const chosenId = track?.name.trim() ? await chooseTrack(edit, { ...track, altitudeM }) : null;
  if (chosenId && track?.pressureKind) {
    const { pressureKind } = await requireRecord(edit.sql, 'tracks', chosenId);
    await edit.change('tracks', chosenId, { pressureKind: pressureKind ?? track.pressureKind });
  }
  const trackId = track === undefined ? before.trackId : chosenId;
  return {
    ...(await storedTuneOf(edit, input)),
    name: name.trim(),
    lapTimeS,
    maxSpeedKmh,
    kartId,
    advised: advised && isSameType(advised.basis.tune, input) ? advised : null,
    parentId,
    trackId,
  };
}

async function addSetup(edit: Edit, id: string, input: SetupInput): Promise<StoredSetup> {
  const blank = {
    ...manualSetup(id, edit.at),
    name: '',
    lapTimeS: null,
    maxSpeedKmh: null,
    kartId: null,
    trackId: null,
    weather: input.weather,
  };
  const setup = { ...blank, ...(await fieldsOf(edit, input, blank)) };
  await edit.add('setups', [setup]);
  return setup;
}

/** All that a setup's form changes beside the setup itself and a proof that follows it. */
async function doAsAsked(edit: Edit, { id, kartId, trackId, weather }: StoredSetup, options: SaveOptions) {
  if (options.asReference) await markReference(edit, id);
  if (options.asKnownGood && kartId) await proveSetup(edit, kartId, id);
  if (options.asTodaysAir) await makeTodaysAir(edit, weather, trackId);
  if (options.beside) await addSetup(edit, edit.newId(), { ...options.beside, parentId: id });
}

function save({ name }: SetupInput, { fromDraft }: SaveOptions, work: Work): Promise<boolean> {
  const whole: Work = async (edit) => {
    await work(edit);
    if (fromDraft) await clearDraft(edit);
  };
  const saving = () => act({ code: 'setupSaved', name }, whole, { quiet: true });
  return fromDraft ? endDraft(saving) : saving();
}

/** Returns the new setup's id, or null if it could not be saved. */
export async function createSetup(input: SetupInput, options: SaveOptions = {}): Promise<string | null> {
  const id = services().newId();
  const saved = await save(input, options, async (edit) =>
    doAsAsked(edit, await addSetup(edit, id, input), options),
  );
  return saved ? id : null;
}

/** A setup with the names and figures that the log keeps in place of ids. */
async function asLogged({ sql }: Edit, setup: StoredSetup) {
  const fuel = await requireRecord(sql, 'fuels', setup.fuelId);
  const track = setup.trackId === null ? null : await findRecord(sql, 'tracks', setup.trackId);
  return { ...withFuel(setup, [fuel]), fuel: fuel.name, track: track?.name ?? '' };
}

export async function editSetup(
  edit: Edit,
  id: string,
  input: SetupInput,
  options: SaveOptions,
): Promise<void> {
  const { paddock, model } = useStore.getState();
  const stored = await requireRecord(edit.sql, 'setups', id);
  const edited = { ...stored, ...(await fieldsOf(edit, input, stored)) };
  await edit.change('setups', id, edited);
  const [before, after] = await Promise.all([asLogged(edit, stored), asLogged(edit, edited)]);
  const entries = [
    ...changesBetween(before, after, paddock.reference, model),
    ...detailChanges(before, after),
  ];
  await edit.add(
    'changes',
    entries.map((entry) => ({ ...entry, id: edit.newId(), setupId: id, at: edit.at })),
  );
  if (options.proofFollows) {
    const tune = await storedTuneOf(edit, input);
    const following = proofsOf(id, paddock).filter((proof) => isSameTune(proof, before));
    await edit.changeAll(
      'proofs',
      following.map((proof) => ({ ...tune, id: proof.id })),
    );
  }
  await doAsAsked(edit, edited, options);
}

export const updateSetup = (id: string, input: SetupInput, options: SaveOptions = {}) =>
  save(input, options, (edit) => editSetup(edit, id, input, options));

export const previewSetupEdit = (id: string, input: SetupInput, options: SaveOptions) =>
  preview((edit) => editSetup(edit, id, input, options));

/** What was being tried ran right: each proof that the setup has left behind gets a new one after it. */
export const proveAgain = (id: string, message: NoticeMessage) =>
  act(message, async (edit) => {
    const { paddock, fuels } = useStore.getState();
    const setup = await requireRecord(edit.sql, 'setups', id);
    for (const proof of proofsOf(id, paddock)) {
      if (isSameTune(proof, withFuel(setup, fuels))) continue;
      if (proof.kind === 'reference') await markReference(edit, id);
      else if (isSameType(proof, setup))
        await addProof(edit, setup, { kind: 'knownGood', engineId: proof.engineId, setupId: id });
    }
  });

/** Returns the copy's id, or null if it could not be saved. Notes and the log stay with the original. */
export async function duplicateSetup(id: string, name: string): Promise<string | null> {
  const copyId = services().newId();
  const saved = await act({ code: 'setupDuplicated', name }, async (edit) => {
    const original = await requireRecord(edit.sql, 'setups', id);
    const own = {
      id: copyId,
      name: name.slice(0, TEXT_LIMITS.name),
      hidden: false,
      parentId: id,
      createdAt: edit.at,
    };
    await edit.add('setups', [{ ...original, ...own }]);
  });
  return saved ? copyId : null;
}

/** An action on one setup, which its message names. */
function actOn(id: string, code: 'setupDeleted' | 'setupHidden' | 'setupShown', work: Work) {
  let setup: StoredSetup | null = null;
  const named: Work = async (edit) => {
    setup = await findRecord(edit.sql, 'setups', id);
    await work(edit);
  };
  return act(() => ({ code, name: setup?.name }), named, { quiet: code !== 'setupDeleted' });
}

export const setHidden = (id: string, hidden: boolean) =>
  actOn(id, hidden ? 'setupHidden' : 'setupShown', (edit) => edit.change('setups', id, { hidden }));

/** Deleting the reference leaves none. An engine's proof holds its own values, and stays. */
export const deleteSetup = (id: string) =>
  actOn(id, 'setupDeleted', async (edit) => {
    if (useStore.getState().reference?.id === id) await markReference(edit, null);
    await remove(edit, 'setups', [id]);
  });
