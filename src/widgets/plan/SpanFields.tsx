import { Fragment } from 'react';
import type { TypedSpan } from '../../core/plan/forecast';
import type { Quantity } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { FigureCell, FigureRow } from '../../ui/FigureCell';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useQuantityInput } from '../useQuantityInput';

/** Each is its field's test id too. */
type End = 'coldest' | 'hottest' | 'lowestPoint' | 'highestPoint' | 'least' | 'most';

type Props = {
  field: Quantity;
  ends: Record<keyof TypedSpan, End>;
  span: TypedSpan;
  onChange: (span: TypedSpan) => void;
};

function useEnd({ field, ends, span, onChange }: Props, end: keyof TypedSpan) {
  const { t } = useTranslation();
  const testID = ends[end];
  const { control, error, offer } = useQuantityInput({
    field,
    label: t(`plan.end.${testID}`),
    value: span[end],
    onChange: (value) => onChange({ ...span, [end]: value }),
  });
  const { label } = control;
  return {
    cell: (
      <FigureCell
        key={end}
        {...control}
        main={false}
        caption={label}
        invalid={Boolean(error)}
        testID={testID}
      />
    ),
    notes: (
      <Fragment key={end}>
        {error && (
          <Text variant="smallStrong" tone="lean" role="alert" testID={`${testID}-error`}>
            {t('air.blocked.field', { label, reason: error })}
          </Text>
        )}
        {offer && <Button compact {...offer} testID={`${testID}-offer`} />}
      </Fragment>
    ),
  };
}

/** The two ends of a range, side by side. */
export function SpanFields(props: Props) {
  const ends = [useEnd(props, 'low'), useEnd(props, 'high')];
  return (
    <Stack gap="xs">
      <FigureRow>{ends.map(({ cell }) => cell)}</FigureRow>
      {ends.map(({ notes }) => notes)}
    </Stack>
  );
}
