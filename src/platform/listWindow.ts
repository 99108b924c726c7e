import type { FlatListProps } from 'react-native';

/** How much of a long list stays drawn. */
export const listWindow: Pick<FlatListProps<unknown>, 'windowSize' | 'disableVirtualization'> = {
  windowSize: 3,
};
