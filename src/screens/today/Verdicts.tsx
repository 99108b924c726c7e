import { useTranslation } from 'react-i18next';
import { restsOnSample } from '../../core/recommend/standing';
import { type Kart, VERDICTS, type Verdict } from '../../core/records/kart';
import { logRun } from '../../state/runs/runs';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Columns, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { Entry } from './useEntries';

type Props = Pick<Entry, 'recommendation'> & {
  kart: Kart;
  wet: boolean;
  busy: boolean;
  run: (log: () => Promise<boolean>) => void;
};

/** One tap logs a run, with the board's air and the fitted parts. */
export function Verdicts({ kart, recommendation: { ifLeft, source }, wet, busy, run }: Props) {
  const { t } = useTranslation();
  const trackId = useStore((state) => state.boardAir?.trackId ?? null);
  const { tune } = ifLeft;
  const { caveats } = tune.weather;

  // A verdict in air that was not the run's would teach a wrong mixture. Only a made-up kart may play with that.
  if (caveats.includes('stale') || (caveats.includes('sample') && !restsOnSample(source)))
    return (
      <Text variant="smallStrong" tone="quiet" testID="needs-fresh-air">
        {t('board.needsFreshAir')}
      </Text>
    );

  const judge = (verdict: Verdict) =>
    run(() => {
      const text = t('board.logged', { name: kart.name, verdict: t(`terms.verdict.${verdict}`) });
      return logRun({ kartId: kart.id, trackId, tune, verdict, wet }, { text });
    });

  return (
    <Stack gap="xs">
      <Text variant="smallStrong">{t(wet ? 'board.howWet' : 'board.howDry', { jet: tune.mainJet })}</Text>
      <Columns minWidth={70}>
        {VERDICTS.map((verdict) => (
          <Button
            key={verdict}
            kind={verdict}
            label={t(`terms.verdict.${verdict}`)}
            disabled={busy}
            onPress={() => judge(verdict)}
            testID={`verdict-${verdict}`}
          />
        ))}
      </Columns>
    </Stack>
  );
}
