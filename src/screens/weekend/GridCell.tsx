import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { Verdict } from '../../core/records/run';
import { memoControl } from '../../ui/memoControl';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { CONTROL, themedStyles } from '../../ui/theme';

/** Beyond this a grid would hold one kart. */
export const GRID_TEXT_SCALE = 1.5;

/** The small print of a table. */
export function Fine({ strong, style, ...text }: ComponentProps<typeof Text> & { strong?: boolean }) {
  return (
    <Text
      variant={strong ? 'smallStrong' : 'small'}
      centred
      maxScale={GRID_TEXT_SCALE}
      {...text}
      style={[useStyles().fine, style]}
    />
  );
}

type Props = {
  /** Whose run it is and when, for screen readers. */
  where: string;
  jet: number;
  verdict: Verdict | null;
  verdictText: string;
  doubted: boolean;
  lap: string;
  quickest: boolean;
  onPress: () => void;
};

export const GridCell = memoControl(function GridCell({
  where,
  jet,
  verdict,
  verdictText,
  doubted,
  lap,
  quickest,
  onPress,
}: Props) {
  const styles = useStyles();
  const signal = doubted ? 'lean' : verdict;
  return (
    <Tap
      onPress={onPress}
      aria-label={`${where}: ${[jet, verdictText, lap].filter(Boolean).join(' ')}`}
      style={[styles.cell, signal && styles[signal], doubted && styles.doubted]}
      testID="grid-run"
    >
      <Text variant="figure" centred>
        {jet}
      </Text>
      {signal && (
        <Fine strong tone={signal}>
          {verdictText}
        </Fine>
      )}
      {lap ? (
        <Fine strong={quickest} style={[styles.lap, quickest && styles.quickest]}>
          {lap}
        </Fine>
      ) : null}
    </Tap>
  );
});

export const EmptyCell = () => <View style={useStyles().cell} />;

const useStyles = themedStyles((colours) => ({
  fine: { fontSize: 13, lineHeight: 16 },
  cell: {
    flex: 1,
    minHeight: CONTROL,
    paddingVertical: 2,
    borderLeftWidth: 1,
    borderColor: colours.hairline,
  },
  lean: { backgroundColor: colours.leanWash },
  right: { backgroundColor: colours.rightWash },
  rich: { backgroundColor: colours.richWash },
  doubted: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'dashed', outlineColor: colours.lean },
  lap: { marginTop: 'auto' },
  quickest: { textDecorationLine: 'underline' },
}));
