import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameFuel } from '../../core/records/pick';
import { recordFitted } from '../../state/karts';
import { services } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Beside, Columns, Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { IfLeft } from '../../widgets/advice/IfLeft';
import { PartChanges } from '../../widgets/advice/PartChanges';
import { sourceName } from '../../widgets/advice/sourceName';
import { Working } from '../../widgets/advice/Working';
import { ChangeOver } from '../../widgets/ChangeOver';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { carburetorName, engineName, fuelWords } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import type { Entry } from './useEntries';
import { Verdicts } from './Verdicts';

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

const DOUBLE_TAP_MS = 500;

type Props = {
  entry: Entry;
  wet: boolean;
  /** Called when a run is logged or the kart is opened, for a card that is shown in a sheet. */
  onDone?: () => void;
};

export function KartCard({ entry, wet, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [working, setWorking] = useState(false);
  const { kart, fit, knowsFitted, request, recommendation } = entry;
  const { source, advice, ifLeft, split, confirmCarburetor } = recommendation;
  const name = entry.name || engineName(source.tune, t);

  const [busy, run] = useBusy();
  // A card moves when its answer changes, and the second of two quick taps would log a run that never was.
  const record = (write: () => Promise<boolean>, then?: () => void) =>
    run(async () => {
      const [written] = await Promise.all([
        write(),
        new Promise<void>((done) => setTimeout(done, DOUBLE_TAP_MS)),
      ]);
      if (written) then?.();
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
            <IfLeft {...ifLeft} />
            <LeanFlag warnings={ifLeft.warnings} />
            <Text variant="small" testID="air-moved">
              {t('board.airMoved', { moved: format.signedPercent(ifLeft.airMovedPct) })}
            </Text>
          </>
        )}
        {!knowsFitted && <Text variant="strong">{engineName(source.tune, t)}</Text>}
        {!isSameFuel(request, source.tune) && (
          <Text variant="small" testID="on-fuel">
            {t('board.onFuel', fuelWords(request, format))}
          </Text>
        )}
      </Beside>
      {!knowsFitted && advice && <JettingFacts jetting={advice.jetting} />}
      {kart && source.kind === 'reference' && (
        <Banner tone="caution" text={t('board.onReference')} testID="on-reference" />
      )}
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
            onPress={() => record(() => recordFitted([fit], { text: t('board.fittedNoted') }))}
            disabled={busy}
            testID="fitted"
          />
        )}
      </Columns>
      {working && <Working split={split} />}
      {kart && knowsFitted && (
        <Verdicts
          kart={kart}
          recommendation={recommendation}
          wet={wet}
          busy={busy}
          run={(log) => record(log, onDone)}
        />
      )}
    </Panel>
  );
}
