import { altitudeOf } from '../../core/airDraft/draft';
import { atTrack } from '../../core/setupDraft';
import { isFreshAir } from '../../core/weather/age';
import { useTranslation } from '../../i18n/useTranslation';
import { useNow } from '../../state/here/clock';
import { useToday } from '../../state/here/today';
import { CheckRow } from '../../ui/Row';
import { AirForm } from '../air/AirForm';
import type { DraftForm } from './useSetupDraft';

type Props = { form: DraftForm };

/** Today, if this is a new setup at today's place. */
export function useTodayOf({ draft, airDraft, track }: DraftForm) {
  const today = useToday();
  const here =
    (!track || track.id === today.place.track?.id) && altitudeOf(airDraft, track) === today.place.altitudeM;
  return here && !draft.setupId ? today : null;
}

/** A setup's own place and air. Today's air is on offer, and nothing here changes it. */
export function SetupAir({ form }: Props) {
  const { airDraft, track, update } = form;
  return (
    <AirForm
      draft={airDraft}
      onChange={(air) => update({ air })}
      place={track}
      onPlace={(next, air) => update(next ? atTrack(next, air) : { trackId: null, trackName: '', air })}
      today={useTodayOf(form)?.weather ?? null}
    />
  );
}

/** Whether a form's air could become today's: it is a new setup's, fresh, and not today's already. */
export function useCanBeTodaysAir({ draft, weather }: DraftForm): boolean {
  const now = useNow();
  const today = useToday();
  return (
    !draft.setupId &&
    weather !== null &&
    isFreshAir(weather, now) &&
    weather.observedAt !== today.weather?.observedAt
  );
}

export function AsTodaysAir({ form }: Props) {
  const { t } = useTranslation();
  return (
    useCanBeTodaysAir(form) && (
      <CheckRow
        flush
        label={t('wizard.asTodaysAir')}
        value={form.draft.asTodaysAir}
        onChange={(asTodaysAir) => form.update({ asTodaysAir })}
        testID="as-todays-air"
      />
    )
  );
}
