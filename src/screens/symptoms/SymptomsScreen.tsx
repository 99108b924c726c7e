import { useState } from 'react';
import { FAULTS, type Fault } from '../../core/mixture/symptoms';
import { BANDS, type Band } from '../../core/records/tune';
import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { Page } from '../../widgets/Page';
import { Diagnosis } from './Diagnosis';
import { Step } from './Step';

export function SymptomsScreen(params: RouteParams['symptoms']) {
  const { t } = useTranslation();
  const entrants = useStore(({ paddock }) => paddock.entrants);
  const [kartId, setKartId] = useState(params.kartId ?? null);
  const facts = entrants.find(({ kart }) => entrants.length === 1 || kart?.id === kartId);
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
    <Page title={t('guide.symptoms')} help="symptoms" testID="symptoms-screen" aside={questions}>
      {band && fault && (
        <Diagnosis band={band} fault={fault}>
          {entrants.length > 1 && (
            <Choice
              label={t('guide.which')}
              testID="kartId"
              options={entrants.flatMap(({ kart }) => (kart ? { value: kart.id, label: kart.name } : []))}
              value={kartId}
              onChange={setKartId}
              compact
            />
          )}
          {facts && <Step facts={facts} symptom={{ band, fault }} onFitted={() => setFault(null)} />}
        </Diagnosis>
      )}
    </Page>
  );
}
