import { StyleSheet } from 'react-native';
import { writeDayNumber } from '../../core/weekend/localTime';
import type { Weekend } from '../../core/weekend/weekends';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { useTrack } from '../../state/weekend/weekends';
import { Flag } from '../../ui/Flag';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { inOneLine } from '../../widgets/karts/names';
import { useTrackClock } from '../../widgets/runs/useTrackClock';

type Props = { weekend: Weekend; kartId?: string; doubted: ReadonlySet<string> };

export function WeekendRow({ weekend, kartId, doubted }: Props) {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const track = useTrack(weekend.trackId);
  const karts = useStore((store) => store.karts);
  const runs = weekend.runs.filter((run) => !kartId || run.kartId === kartId);
  const names = karts.filter(({ id }) => runs.some((run) => run.kartId === id)).map(({ name }) => name);
  const open = () =>
    services().navigator.open('weekend', {
      day: writeDayNumber(weekend.firstDay),
      trackId: track?.id,
      kartId,
    });
  return (
    <Tap onPress={open} style={styles.row} testID="weekend-row">
      <Stack gap="none" grow>
        <Text variant="figure">{track?.name ?? t('tracks.none')}</Text>
        <Text variant="smallStrong">{clock.days(weekend.firstDay, weekend.lastDay)}</Text>
        <Text variant="small" tone="quiet">
          {inOneLine(
            t('weekend.runs', { count: runs.length }),
            runs.some(({ wet }) => wet) && t('today.wet'),
            karts.length > 1 && names.join(', '),
          )}
        </Text>
        {runs.some(({ id }) => doubted.has(id)) && <Flag tone="lean" text={t('run.doubt.title')} />}
      </Stack>
      <Icon name="chevron" tone="quiet" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.m },
});
