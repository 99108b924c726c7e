import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

type Props = {
  label?: string;
  /** For `Row`s: no padding, and a hairline between them. */
  rows?: boolean;
  testID?: string;
  children: ReactNode;
};

/** A section of a screen. */
export function Panel({ label, rows, testID, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="s" testID={testID}>
      {label !== undefined && (
        <Text variant="label" tone="quiet" role="heading" aria-level={2}>
          {label}
        </Text>
      )}
      <View style={[styles.panel, !rows && styles.padded]}>
        {rows
          ? Children.toArray(children).map((child, index) => (
              <Fragment key={isValidElement(child) ? child.key : index}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
          : children}
      </View>
    </Stack>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colours) => ({
  panel: {
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  padded: { padding: SPACE.m, gap: SPACE.m },
  divider: { height: 1, backgroundColor: colours.hairline },
}));
