import { useState } from 'react';
import { isUsualMainJet } from '../../core/parts/choices';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { CheckRow } from '../../ui/Row';
import { Dialog } from '../../widgets/Page';
import { QuantityField } from '../../widgets/QuantityField';

/** Makes exactly the parts that pass the test available. */
type KeepOnly = (test: (value: string) => boolean) => Promise<boolean>;

function RangeDialog({ keepOnly, onClose }: { keepOnly: KeepOnly; onClose: () => void }) {
  const { t } = useTranslation();
  const [from, setFrom] = useState<number | null>(115);
  const [to, setTo] = useState<number | null>(140);
  const [usualOnly, setUsualOnly] = useState(false);
  const valid = from !== null && to !== null && inRange('mainJet', from) && inRange('mainJet', to);
  const within = (size: number) =>
    valid && size >= Math.min(from, to) && size <= Math.max(from, to) && (!usualOnly || isUsualMainJet(size));
  const apply = async () => (await keepOnly((value) => within(Number(value)))) && onClose();
  return (
    <Dialog
      title={t('parts.rangeTitle')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t('parts.keepRange')}
          disabled={!valid}
          onPress={apply}
          testID="confirm"
        />
      }
    >
      <QuantityField
        required
        field="mainJet"
        label={t('parts.from')}
        value={from}
        onChange={setFrom}
        testID="range-from"
      />
      <QuantityField
        required
        field="mainJet"
        label={t('parts.to')}
        value={to}
        onChange={setTo}
        testID="range-to"
      />
      <CheckRow
        flush
        label={t('parts.usualOnly')}
        value={usualOnly}
        onChange={setUsualOnly}
        testID="range-usual"
      />
    </Dialog>
  );
}

export function Shortcuts({ mainJets, keepOnly }: { mainJets: boolean; keepOnly: KeepOnly }) {
  const { t } = useTranslation();
  const [ranging, setRanging] = useState(false);
  return (
    <>
      <Columns minWidth={mainJets ? 124 : 100}>
        <Button compact label={t('parts.all')} onPress={() => keepOnly(() => true)} testID="parts-all" />
        <Button compact label={t('parts.none')} onPress={() => keepOnly(() => false)} testID="parts-none" />
        {mainJets && (
          <Button
            compact
            label={t('parts.usual')}
            onPress={() => keepOnly((value) => isUsualMainJet(Number(value)))}
            testID="parts-usual"
          />
        )}
        {mainJets && (
          <Button compact label={t('parts.range')} onPress={() => setRanging(true)} testID="parts-range" />
        )}
      </Columns>
      {ranging && <RangeDialog keepOnly={keepOnly} onClose={() => setRanging(false)} />}
    </>
  );
}
