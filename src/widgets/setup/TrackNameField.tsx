import { useTranslation } from 'react-i18next';
import { isElsewhere } from '../../core/atTrack';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { nameKey } from '../../core/records/track';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../useFormat';
import type { DraftForm } from './useSetupDraft';

const SUGGESTED = 4;

/** The track's name, with the known tracks that match what has been typed. */
export function TrackNameField({ form }: { form: DraftForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tracks = useStore((state) => state.tracks);
  const { draft, track, weather, update, setTrack } = form;
  const matches = tracks.filter(
    (other) => other !== track && nameKey(other.name).includes(nameKey(draft.trackName)),
  );

  // A known track's length goes with its name, so that it is not saved under another.
  const rename = (trackName: string) =>
    update({ trackName, ...(track && draft.lengthM === track.lengthM && { lengthM: null }) });

  return (
    <Stack gap="s">
      <TextField
        label={t('wizard.trackName')}
        placeholder={t('common.optional')}
        value={draft.trackName}
        onChange={rename}
        maxLength={TEXT_LIMITS.name}
        testID="trackName"
      />
      {matches.length > 0 && (
        <Inline wrap>
          {matches.slice(0, SUGGESTED).map((match) => (
            <Button
              key={match.id}
              compact
              icon="track"
              label={match.name}
              onPress={() => setTrack(match)}
              testID="track-suggestion"
            />
          ))}
        </Inline>
      )}
      {track?.altitudeM != null && isElsewhere(weather, track) && (
        <Banner
          tone="caution"
          testID="track-elsewhere"
          text={t('wizard.trackElsewhere', {
            name: track.name,
            altitude: format.quantity('altitudeM', track.altitudeM),
          })}
        />
      )}
    </Stack>
  );
}
