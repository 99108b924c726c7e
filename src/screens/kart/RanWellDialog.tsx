import { useState } from 'react';
import { hasNoReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { EngineFacts } from '../../core/facts/paddock';
import type { Fitting } from '../../core/records/fitting';
import type { FuelMix } from '../../core/records/tune';
import { type FuelDraft, resolveFuel } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { proveJetting } from '../../state/proofs/proofs';
import { Flag } from '../../ui/Flag';
import { airBlocker } from '../../widgets/air/airText';
import { Folded } from '../../widgets/Folded';
import { blankPastAir, PastAir } from '../../widgets/karts/PastAir';
import { ProveButton } from '../../widgets/karts/ProveButton';
import { Dialog } from '../../widgets/Page';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { fuelText } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';

type Props = { facts: EngineFacts; name: string; fitted: Fitting; usualFuel: FuelMix; onClose: () => void };

/** Makes a proof of what is fitted. */
export function RanWellDialog({ facts, name, fitted, usualFuel, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [air, setAir] = useState(blankPastAir);
  const [fuel, setFuel] = useState<FuelDraft>(usualFuel);
  const [mix, resolved] = [resolveFuel(fuel), resolveAir(air.draft, air.track)];
  const blocker = airBlocker(resolved, t, format);
  const tune = mix && resolved.ok ? { ...fitted, ...mix, weather: resolved.weather } : null;
  const [, run] = useBusy();

  async function prove() {
    const message = { text: t('garage.proof.proven'), name };
    if (tune && (await proveJetting(fitted.engineId, { ...tune, track: air.track }, message))) onClose();
  }

  return (
    <Dialog
      title={t('garage.proof.prove', { jet: fitted.mainJet })}
      footer={
        <>
          {blocker ? <Flag centred tone="caution" text={blocker} testID="blocker" /> : null}
          <ProveButton
            claim={tune && { tune, facts }}
            label={t('common.save')}
            disabled={!tune}
            onPress={() => run(prove)}
          />
        </>
      }
      unsaved={!hasNoReading(air.draft)}
      onClose={onClose}
    >
      <Folded label={t('garage.found.fuel')} summary={fuelText(usualFuel, format, t)} testID="other-fuel">
        <FuelFields fuel={fuel} onChange={(change) => setFuel((current) => ({ ...current, ...change }))} />
      </Folded>
      <PastAir air={air} onChange={setAir} />
    </Dialog>
  );
}
