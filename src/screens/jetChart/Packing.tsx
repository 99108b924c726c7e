import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { QuantityField } from '../../widgets/QuantityField';
import type { PackText } from './wording';

export type TypedRange = Record<'coldest' | 'hottest', number | null>;

type Props = {
  range: TypedRange;
  onChange: (range: TypedRange) => void;
  /** Null while an end of the range is not a valid temperature. */
  text: PackText | null;
};

export function Packing({ range, onChange, text }: Props) {
  const { t } = useTranslation();
  return (
    <Panel label={t('chart.packing')}>
      {text && (
        <Text variant="heading" testID="jets-to-pack" aria-live="polite">
          {text.pack}
        </Text>
      )}
      {text?.missing && <Banner tone="caution" text={text.missing} testID="jets-missing" />}
      <Columns minWidth={240}>
        {(['coldest', 'hottest'] as const).map((end) => (
          <QuantityField
            key={end}
            field="temperatureC"
            label={t(`chart.${end}`)}
            testID={end}
            value={range[end]}
            onChange={(value) => onChange({ ...range, [end]: value })}
            required
          />
        ))}
      </Columns>
    </Panel>
  );
}
