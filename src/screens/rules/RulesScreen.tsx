import { useState } from 'react';
import { RULED_PARTS, type RuledPart } from '../../core/parts/legality';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { isOwnRule, resetRules, saveRules } from '../../state/parts/rules';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Choice } from '../../ui/Choice';
import { Flag } from '../../ui/Flag';
import { Inline } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Page } from '../../widgets/Page';
import { AddParts } from '../../widgets/parts/AddParts';
import { carburetorName, partText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

export function RulesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { rules, stock } = useModel();
  const edited = useStore((state) => state.rules.some(isOwnRule));
  const [evo, setEvo] = useState(true);
  const side = evo ? 'evo' : 'nonEvo';
  const save = (part: RuledPart, values: (string | number)[], legal: boolean) =>
    saveRules(values.map((value) => ({ carburetor: side, part, value, legal })));

  return (
    <Page title={t('parts.rulesTitle')} help="parts" testID="rules">
      <Banner text={t('parts.rulesNotice')} />
      <Choice
        hideLabel
        label={t('terms.field.evo')}
        testID="evo"
        options={[true, false].map((value) => ({ value, label: carburetorName(value, t) }))}
        value={evo}
        onChange={setEvo}
        perLine={2}
      />
      {RULED_PARTS.map((part) => {
        const values: (string | number)[] = rules[side][part];
        const lacking = values.filter(
          (value) => part !== 'floatWeight' && !stock.rotax[part].get(String(value)),
        );
        return (
          <Panel key={part} label={t(`terms.field.${part}`)}>
            {values.length === 0 && <Text tone="quiet">{t('parts.free')}</Text>}
            <Inline wrap>
              {values.map((value) => (
                <Chip
                  key={value}
                  compact
                  selected
                  icon="close"
                  label={partText(part, value, format, t)}
                  onPress={() => save(part, [value], false)}
                  testID={`rule-${part}-${value}`}
                />
              ))}
            </Inline>
            {lacking.length > 0 && (
              <Flag
                tone="caution"
                text={t('parts.notInBox', { parts: lacking.join(', ') })}
                testID={`rule-${part}-lacking`}
              />
            )}
            <AddParts kind={part} testID={`rule-${part}`} onAdd={(added) => save(part, added, true)} />
          </Panel>
        );
      })}
      <Button
        icon="undo"
        label={t('parts.resetRules')}
        disabled={!edited}
        onPress={resetRules}
        testID="reset-rules"
      />
    </Page>
  );
}
