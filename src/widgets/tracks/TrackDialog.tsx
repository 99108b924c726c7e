import { useState } from 'react';
import { placeAt } from '../../core/here/changes';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { nameKey, type Track } from '../../core/records/track';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { addTrack, deleteTrack, trackNamed, updateTrack } from '../../state/tracks/tracks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { EditButtons } from '../EditButtons';
import { placeText } from '../here/placeText';
import { Dialog } from '../Page';
import { QuantityField } from '../QuantityField';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';
import { AltitudeField } from './AltitudeField';
import { JoinQuestion } from './JoinQuestion';

type Values = Pick<Track, 'name' | 'altitudeM' | 'lengthM'>;

const BLANK: Values = { name: '', altitudeM: null, lengthM: null };
const FIGURES = ['altitudeM', 'lengthM'] as const;

type Props = { track?: Track; onSaved?: (track: Track) => void; onClose: () => void };

/** Edits a track or, given none, adds one. */
export function TrackDialog({ track, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const start = track ?? BLANK;
  // A merge or an undo can leave two tracks of one name.
  const twin = useStore(
    ({ tracks }) =>
      track && tracks.find(({ id, name }) => id !== track.id && nameKey(name) === nameKey(track.name)),
  );
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [tried, setTried] = useState(false);
  const [joining, setJoining] = useState<Track>();
  const [busy, run] = useBusy();
  const values = { ...start, ...edits };
  const name = values.name.trim();
  const namesake = busy || nameKey(name) === nameKey(start.name) ? undefined : trackNamed(name);
  const taken = !track && namesake && t('tracks.nameTaken');
  const figuresOk = FIGURES.every((field) => values[field] === null || inRange(field, values[field]));

  function finish() {
    const saved = trackNamed(name);
    if (saved) onSaved?.(saved);
    onClose();
  }

  function save() {
    setTried(true);
    if (name === '' || taken) return;
    if (namesake) return setJoining(namesake);
    run(
      async () => (await (track ? updateTrack(track.id, { ...edits, name }) : addTrack(values))) && finish(),
    );
  }

  if (track && joining)
    return (
      <JoinQuestion track={track} into={joining} onJoined={finish} onCancel={() => setJoining(undefined)} />
    );
  return (
    <Dialog
      title={track?.name ?? t('tracks.add')}
      onClose={onClose}
      unsaved={name !== start.name || FIGURES.some((field) => values[field] !== start[field])}
      testID="track-form"
      footer={
        track ? (
          <EditButtons
            canSave={figuresOk}
            onSave={save}
            onDelete={() => run(async () => (await deleteTrack(track.id)) && onClose())}
          />
        ) : (
          <Button
            kind="primary"
            label={t('common.add')}
            disabled={!figuresOk}
            onPress={save}
            testID="confirm"
          />
        )
      }
    >
      <TextField
        label={t('terms.field.name')}
        error={taken || (tried && name === '' ? t('tracks.nameMissing') : undefined)}
        value={values.name}
        onChange={(typed) => setEdits({ ...edits, name: typed })}
        maxLength={TEXT_LIMITS.name}
        autoFocus={!track}
        testID="trackName"
      />
      <AltitudeField
        value={values.altitudeM}
        onChange={(altitudeM) => setEdits((latest) => ({ ...latest, altitudeM }))}
      />
      <QuantityField
        field="lengthM"
        value={values.lengthM}
        onChange={(lengthM) => setEdits({ ...edits, lengthM })}
        start={1000}
        hint={t('common.optional')}
      />
      {twin && (
        <Button
          compact
          icon="join"
          label={t('garage.join.with', { name: placeText(placeAt(twin), format) })}
          onPress={() => setJoining(twin)}
          testID="join-track"
        />
      )}
    </Dialog>
  );
}
