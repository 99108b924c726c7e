import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasNoReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Fitting } from '../../core/records/fitting';
import type { Kart } from '../../core/records/kart';
import { jettingOf, typeOf } from '../../core/records/pick';
import { proveJetting } from '../../state/proofs/proofs';
import { Flag } from '../../ui/Flag';
import { airBlocker } from '../../widgets/air/airText';
import { FormDialog } from '../../widgets/karts/FormDialog';
import { blankPastAir, PastAir } from '../../widgets/karts/PastAir';
import { useFormat } from '../../widgets/useFormat';

/** Makes a proof of what is fitted, on the fuel in the tank. */
export function RanWellDialog({ kart, fitted, onClose }: { kart: Kart; fitted: Fitting; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [air, setAir] = useState(blankPastAir);
  const resolved = resolveAir(air.draft, air.track);
  const blocker = airBlocker(resolved, t, format);
  const tune = resolved.ok && { ...typeOf(fitted), ...jettingOf(fitted), fuelId: kart.fuelId, weather: resolved.weather };
  return (
    <FormDialog
      title={t('garage.proof.prove', { jet: fitted.mainJet })}
      onSave={tune ? () => proveJetting(kart.engineId, tune, { text: t('garage.proof.proven'), name: kart.name }) : null}
      beside={blocker ? <Flag centred tone="caution" text={blocker} testID="blocker" /> : null}
      unsaved={!hasNoReading(air.draft)}
      onClose={onClose}
    >
      <PastAir air={air} onChange={setAir} />
    </FormDialog>
  );
}
