import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FAULTS, type Fault } from '../../core/mixture/symptoms';
import { BANDS, type Band } from '../../core/records/tune';
import { Choice } from '../../ui/Choice';
import { Page } from '../../widgets/Page';
import { Diagnosis } from './Diagnosis';

export function SymptomsScreen() {
  const { t } = useTranslation();
  const [band, setBand] = useState<Band | null>(null);
  const [fault, setFault] = useState<Fault | null>(null);
  const questions = (
    <>
      <Choice
        label={t('guide.where')}
        testID="place"
        options={BANDS.map((value) => ({ value, label: t(`guide.place.${value}`) }))}
        value={band}
        onChange={(next) => {
          if (next !== band) setFault(null);
          setBand(next);
        }}
        perLine={1}
        compact
      />
      {band && (
        <Choice
          label={t('guide.how')}
          testID="symptom"
          options={FAULTS.map((value) => ({ value, label: t(`guide.symptom.${band}.${value}`) }))}
          value={fault}
          onChange={setFault}
          perLine={1}
          compact
        />
      )}
    </>
  );
  return (
    <Page title={t('guide.symptoms')} help="plug" testID="symptoms-screen" aside={questions}>
      {band && fault && <Diagnosis band={band} fault={fault} />}
    </Page>
  );
}
