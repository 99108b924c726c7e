import { useState } from 'react';
import { fuelNamed, mixOf } from '../../core/records/fuel';
import { isSameFuel } from '../../core/records/pick';
import type { FuelDraft } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { QuantityField } from '../QuantityField';
import { useFormat } from '../useFormat';
import { blendName } from './names';

type Figures = Omit<FuelDraft, 'fuelId'>;
type Props<Draft> = { fuel: Draft; onChange: (change: Partial<Draft>) => void };

const PUMP_BLENDS = [0, 5, 10];
const OTHER = 'other';

function EthanolField({ fuel: { ethanolPercent }, onChange }: Props<Figures>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const other = typing || (ethanolPercent !== null && !PUMP_BLENDS.includes(ethanolPercent));
  return (
    <>
      <Choice<number | typeof OTHER>
        compact
        label={t('terms.field.ethanolPercent')}
        testID="ethanolPercent"
        options={[
          ...PUMP_BLENDS.map((value) => ({ value, label: blendName(value, format) })),
          { value: OTHER, label: t('tune.other') },
        ]}
        value={other ? OTHER : ethanolPercent}
        onChange={(choice) => {
          setTyping(choice === OTHER);
          if (choice !== OTHER) onChange({ ethanolPercent: choice });
        }}
        hint={ethanolPercent === null ? t('tune.ethanolHint') : undefined}
      />
      {other && (
        <QuantityField
          field="ethanolPercent"
          label={t('tune.ethanolShare')}
          value={ethanolPercent}
          onChange={(share) => {
            setTyping(true);
            onChange({ ethanolPercent: share });
          }}
        />
      )}
    </>
  );
}

export function FuelFigureFields({ fuel, onChange }: Props<Figures>) {
  const { t } = useTranslation();
  return (
    <>
      <QuantityField
        required
        field="fuelDensity"
        value={fuel.fuelDensity}
        onChange={(fuelDensity) => onChange({ fuelDensity })}
      />
      <QuantityField
        required
        field="oilPercent"
        value={fuel.oilPercent}
        onChange={(oilPercent) => onChange({ oilPercent })}
        hint={t('tune.oilHint')}
      />
      <EthanolField fuel={fuel} onChange={onChange} />
    </>
  );
}

/** A form's fuel: its figures and, for a team with several fuels, the named ones to fill them from. */
export function FuelFields({ fuel, onChange }: Props<FuelDraft>) {
  const { t } = useTranslation();
  const fuels = useStore((state) => state.fuels);
  const named = fuels.filter(({ name }) => name);
  const matching = fuels.filter((known) => isSameFuel(known, fuel));
  return (
    <>
      {fuels.length > 1 && named.length > 0 && (
        <Choice
          compact
          label={t('tune.fuel')}
          testID="fuelId"
          options={named.map(({ id, name }) => ({ value: id, label: name }))}
          value={(matching.find(({ id }) => id === fuel.fuelId) ?? matching[0])?.id ?? null}
          onChange={(id) => onChange(mixOf(fuelNamed(id, fuels)))}
        />
      )}
      <FuelFigureFields fuel={fuel} onChange={onChange} />
    </>
  );
}
