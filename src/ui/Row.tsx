import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Layout';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { CONTROL, RADIUS, SPACE, type Tone, themedStyles } from './theme';

type Labels = { label: string; detail?: string; testID?: string };

function RowText({ label, detail, tone }: Labels & { tone?: Tone }) {
  return (
    <Stack gap="none" grow>
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

type RowProps = Labels & {
  icon?: IconName;
  tone?: Tone;
  /** A chevron unless told. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A line of a list or a menu. */
export const Row = memoControl(function Row({ icon, trailing, onPress, testID, ...text }: RowProps) {
  return (
    <Tap onPress={onPress} testID={testID} style={useStyles().row}>
      {icon && <Icon name={icon} tone={text.tone} />}
      <RowText {...text} />
      {trailing === undefined ? <Icon name="chevron" tone="quiet" /> : trailing}
    </Tap>
  );
});

type CheckProps = Labels & { value: boolean; onChange: (value: boolean) => void; flush?: boolean };

/** A yes or no. `flush` drops the side padding, for use among fields. */
export function CheckRow({ value, onChange, testID, flush, ...text }: CheckProps) {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={[styles.row, flush && styles.flush]}
    >
      <View style={[styles.box, value && styles.ticked]}>{value && <Icon name="check" tone="ground" />}</View>
      <RowText {...text} />
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  flush: { paddingHorizontal: 0 },
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
  },
  ticked: { backgroundColor: colours.ink, borderColor: colours.ink },
}));
