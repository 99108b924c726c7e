import { type AirDraft, blankAirDraft } from '../../core/airDraft/draft';
import type { Track } from '../../core/records/track';
import { useTranslation } from '../../i18n/useTranslation';
import { useToday } from '../../state/here/today';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { AirForm } from '../air/AirForm';

export type PastAirDraft = { draft: AirDraft; track: Track | null };

/** It starts with no place: the day in question may have been anywhere. */
export const blankPastAir = (): PastAirDraft => ({ draft: blankAirDraft({ assumes: true }), track: null });

type Props = {
  air: PastAirDraft;
  onChange: (air: PastAirDraft) => void;
  optional?: boolean;
  autoFocus?: boolean;
};

/** Asks for the air in which some jetting ran, as well as it is remembered. */
export function PastAir({ air: { draft, track }, onChange, optional, autoFocus }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="heading">{t('garage.found.air')}</Text>
        <Text variant="small" tone="quiet">
          {t(optional ? 'garage.found.airOptional' : 'garage.found.airHint')}
        </Text>
      </Stack>
      <AirForm
        draft={draft}
        place={track}
        autoFocus={autoFocus}
        today={!track || track.id === today.place.track?.id ? today.weather : null}
        onChange={(next) => onChange({ draft: next, track })}
        onPlace={(picked, next) => onChange({ draft: next, track: picked })}
      />
    </Stack>
  );
}
