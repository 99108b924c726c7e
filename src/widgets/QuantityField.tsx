import { memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Stepper } from '../ui/Stepper';
import { type QuantityInput, useQuantityInput } from './useQuantityInput';

type Props = QuantityInput & { hint?: string; aside?: ReactNode; testID?: string; autoFocus?: boolean };

/** The input for every number. */
export function QuantityField(props: Props) {
  // So that a change to one field of a form draws none of the others.
  return <Input {...props} onChange={useLatestCallback(props.onChange)} />;
}

const Input = memo(function Input({ hint, aside, autoFocus, ...props }: Props) {
  const { testID = props.field } = props;
  const { control, error, offer } = useQuantityInput(props);
  return (
    <Stack gap="s">
      <Stepper {...control} error={error} hint={hint} aside={aside} testID={testID} autoFocus={autoFocus} />
      {offer && <Button compact {...offer} testID={`${testID}-offer`} />}
    </Stack>
  );
});
