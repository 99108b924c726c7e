import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { NumberInput, type NumberProps, StepperKeys, useFrame } from './Stepper';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { FONTS, SPACE, themedStyles, useColours } from './theme';

type Props = NumberProps & {
  /** Stands for `label`, which only screen readers get. */
  caption: string;
  /** The one that is typed most. It alone has keys. */
  main: boolean;
  /** What a blank stands for. */
  standIn?: string;
  /** A word on where the figure comes from. */
  mark?: string;
  invalid: boolean;
};

const MAX_SCALE = 1.3;
const useCellScale = () => Math.min(useTextScale(), MAX_SCALE);

/** A number in as little room as a thumb allows, with its words inside the frame. */
export const FigureCell = memo(function FigureCell({
  caption,
  main,
  standIn,
  mark,
  down,
  up,
  sign,
  ...input
}: Props) {
  const styles = useStyles();
  const scale = useCellScale();
  const small = (words: string | undefined) => (
    <Text tone="quiet" maxScale={MAX_SCALE} numberOfLines={1} style={styles.small}>
      {words}
    </Text>
  );
  const width = main ? styles.main : { width: (sign ? 120 : 80) * scale };
  return (
    <View style={[useFrame(input.invalid), styles.cell, width]}>
      <View style={[styles.figure, { minHeight: 58 * scale }]}>
        <NumberInput
          {...input}
          label={mark ? `${input.label}, ${mark}` : input.label}
          placeholder={standIn}
          placeholderTextColor={useColours().quiet}
          style={[styles.input, main && input.text.length < 5 && styles.mainInput]}
        />
        <View aria-hidden style={styles.words}>
          {small(`${caption} ${input.unit}`)}
          <View testID={`${input.testID}-mark`}>{small(mark)}</View>
        </View>
      </View>
      <StepperKeys narrow sign={sign} {...(main && { down, up })} testID={input.testID} />
    </View>
  );
});

/** Cells side by side. On the smallest phones the main one has a line to itself. */
export function FigureRow({ children: [main, ...rest] }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wrap]}>
      {main}
      {rest.length > 0 && <View style={[styles.row, styles.cell]}>{rest}</View>}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  wrap: { flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
  main: { flexBasis: 196 },
  figure: { flex: 1, flexDirection: 'row' },
  input: { width: 0, paddingHorizontal: 6, fontSize: 22 },
  mainInput: { fontSize: 28 },
  words: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 6,
    right: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 14 },
}));
