import { type FunctionComponent, memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` for a control: a new `onPress` is used, but is no reason to draw the control again. */
export function memoControl<Props extends { onPress: () => void }>(control: FunctionComponent<Props>) {
  const Drawn = memo(control);
  return function Control(props: Props) {
    return <Drawn {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
