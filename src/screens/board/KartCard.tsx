import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICTS, type Verdict } from '../../core/records/kart';
import { recordFitted } from '../../state/karts';
import { logRun } from '../../state/runs';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Beside, Columns, Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { PartChanges } from '../../widgets/advice/PartChanges';
import { sourceName } from '../../widgets/advice/sourceName';
import { Working } from '../../widgets/advice/Working';
import { ChangeOver } from '../../widgets/ChangeOver';
import { Delta } from '../../widgets/mixture/Delta';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { carburetorName, engineName, needleText } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import type { Entry } from './useEntries';

export function EntryPlate({ entry, size }: { entry: Entry; size: 'small' | 'large' }) {
  const { t } = useTranslation();
  const { advice } = entry.recommendation;
  return (
    <Plate
      size={size}
      caption={t(entry.leave ? 'board.leave' : 'board.fit')}
      value={advice ? String(advice.jetting.mainJet) : '—'}
      plain={entry.leave || !advice}
    />
  );
}

type Props = {
  entry: Entry;
  wet: boolean;
  /** Called when a run is logged or the kart is opened, for a card that is shown in a sheet. */
  onDone?: () => void;
};

export function KartCard({ entry, wet, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const trackId = useStore((state) => state.boardAir?.trackId ?? null);
  const [working, setWorking] = useState(false);
  const [busy, run] = useBusy();
  const { kart, fit, knowsFitted, request, recommendation } = entry;
  const { source, advice, ifLeft, split, mainJet, confirmCarburetor } = recommendation;
  const name = entry.name || engineName(source.tune, t);

  const judge = (kartId: string, verdict: Verdict) =>
    run(async () => {
      const text = t('board.logged', { name, verdict: t(`terms.verdict.${verdict}`) });
      if (await logRun({ kartId, trackId, tune: ifLeft.tune, verdict, wet }, { text })) onDone?.();
    });

  function openKart(kartId: string) {
    onDone?.();
    services().navigator.open('kart', { kartId });
  }

  return (
    <Panel testID="board-card">
      <Inline>
        <Stack gap="none" grow>
          <Text variant="title">{name}</Text>
          <Text variant="small" tone="quiet">
            {t('advice.from', { source: sourceName(source, t) })}
          </Text>
        </Stack>
        {kart && (
          <IconButton
            icon="chevron"
            label={t('board.openKart', { name })}
            onPress={() => openKart(kart.id)}
            testID="open-kart"
          />
        )}
      </Inline>
      <Beside lead={<EntryPlate entry={entry} size="large" />}>
        {advice && knowsFitted && <PartChanges changes={advice.changes} />}
        {knowsFitted && (
          <>
            <Text variant="small" testID="if-left">
              {t('advice.ifLeft', { jet: ifLeft.tune.mainJet })}{' '}
              <Delta pct={ifLeft.deltas.high} variant="smallStrong" />
            </Text>
            <LeanFlag warnings={ifLeft.warnings} />
            <Text variant="small" testID="air-moved">
              {t('board.airMoved', { moved: format.signedPercent(ifLeft.airMovedPct) })}
            </Text>
          </>
        )}
        {!knowsFitted && advice && <Text variant="strong">{needleText(advice.jetting, t)}</Text>}
        {mainJet.heldRicher && <Text variant="small">{t('board.heldRicher')}</Text>}
      </Beside>
      <AdviceNotes recommendation={recommendation} />
      <ChangeOver request={request} />
      <Columns>
        <Button
          kind="quiet"
          icon={working ? 'collapse' : 'expand'}
          label={t('board.working')}
          onPress={() => setWorking(!working)}
          testID="show-working"
        />
        {fit && (
          <Button
            icon="check"
            label={
              confirmCarburetor
                ? t('board.fittedIn', { carburetor: carburetorName(source.tune.evo, t) })
                : t('board.fitted')
            }
            onPress={() => recordFitted([fit])}
            testID="fitted"
          />
        )}
      </Columns>
      {working && <Working split={split} />}
      {kart && knowsFitted && (
        <Stack gap="xs">
          <Text variant="smallStrong">
            {t(wet ? 'board.howWet' : 'board.howDry', { jet: ifLeft.tune.mainJet })}
          </Text>
          <Columns minWidth={70}>
            {VERDICTS.map((verdict) => (
              <Button
                key={verdict}
                label={t(`terms.verdict.${verdict}`)}
                disabled={busy}
                onPress={() => judge(kart.id, verdict)}
                testID={`verdict-${verdict}`}
              />
            ))}
          </Columns>
        </Stack>
      )}
    </Panel>
  );
}
