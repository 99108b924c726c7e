import { useState } from 'react';
import { averageSpeedKmh } from '../../core/lap';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { nameKey } from '../../core/records/track';
import { atTrack } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { QuantityField } from '../../widgets/QuantityField';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { TrackDialog } from '../../widgets/tracks/TrackDialog';
import { useFormat } from '../../widgets/useFormat';

type Props = { form: DraftForm };

const SUGGESTED = 4;

/** The track's name, with the known tracks that match what has been typed. */
function TrackName({ form: { draft, track, update } }: Props) {
  const { t } = useTranslation();
  const tracks = useStore((state) => state.tracks);
  const shown = track && nameKey(track.name) !== nameKey(draft.trackName) ? track.name : draft.trackName;
  const matches = tracks.filter((other) => other !== track && nameKey(other.name).includes(nameKey(shown)));
  const rename = (trackName: string) =>
    update({
      trackName,
      trackId: tracks.find(({ name }) => nameKey(name) === nameKey(trackName))?.id ?? null,
    });
  return (
    <Stack gap="s">
      <TextField
        label={t('wizard.trackName')}
        placeholder={t('common.optional')}
        value={shown}
        onChange={rename}
        maxLength={TEXT_LIMITS.name}
        testID="trackName"
      />
      {matches.length > 0 && (
        <Inline wrap>
          {matches.slice(0, SUGGESTED).map(({ id, name }) => (
            <Button
              key={id}
              compact
              icon="track"
              label={name}
              onPress={() => rename(name)}
              testID="track-suggestion"
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** Says which altitude counts, where the air had another than the track that is now named. */
function Elsewhere({ form: { airDraft, track, update } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = airDraft.altitude?.trackId === track?.id ? (airDraft.altitude?.value ?? null) : null;
  if (own === null || track?.altitudeM == null || own === track.altitudeM) return null;
  const words = {
    name: track.name,
    altitude: format.quantity('altitudeM', track.altitudeM),
    own: format.quantity('altitudeM', own),
  };
  return (
    <Banner
      tone="caution"
      testID="track-elsewhere"
      text={t(airDraft.recorded ? 'wizard.trackElsewhere' : 'wizard.trackWins', words)}
    >
      {airDraft.recorded && (
        <Button
          compact
          label={t('wizard.useAltitude', words)}
          onPress={() => update(atTrack(track, airDraft))}
          testID="use-track-altitude"
        />
      )}
    </Banner>
  );
}

/** A length that the track has is the track's to change, not this setup's. */
function Length({ form: { draft, track, trackName, update } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  return (
    <>
      {track?.lengthM ? (
        <Panel rows>
          <Row
            icon="edit"
            label={format.quantity('lengthM', track.lengthM)}
            detail={t('wizard.tracksLength')}
            onPress={() => setEditing(true)}
            testID="edit-track"
          />
        </Panel>
      ) : (
        <QuantityField
          field="lengthM"
          value={draft.lengthM}
          onChange={(lengthM) => update({ lengthM })}
          error={draft.lengthM !== null && !trackName ? t('wizard.lengthNeedsName') : undefined}
        />
      )}
      {editing && track && <TrackDialog track={track} onClose={() => setEditing(false)} />}
    </>
  );
}

export function TrackStep({ form }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, lengthM, lapTooFast, complete, update } = form;
  const { lapTimeS, maxSpeedKmh } = draft;
  const average =
    complete.track && lengthM && lapTimeS
      ? format.quantity('maxSpeedKmh', averageSpeedKmh(lengthM, lapTimeS))
      : null;
  return (
    <>
      <Text tone="quiet">{t('wizard.trackOptional')}</Text>
      <TrackName form={form} />
      <Elsewhere form={form} />
      <Length form={form} />
      <QuantityField
        field="lapTimeS"
        value={lapTimeS}
        onChange={(value) => update({ lapTimeS: value })}
        hint={average ? t('wizard.average', { speed: average }) : t('wizard.lapHint')}
        error={lapTooFast ? t('wizard.lapTooFast') : undefined}
      />
      <QuantityField
        field="maxSpeedKmh"
        value={maxSpeedKmh}
        onChange={(value) => update({ maxSpeedKmh: value })}
      />
    </>
  );
}
