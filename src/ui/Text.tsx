import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, useScaledText } from './textScale';
import { FONTS, type Tone, themedStyles } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 28 },
  bigFigure: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 44 },
  plate: { fontFamily: FONTS.display, fontSize: 84, lineHeight: 96 },
});

const useTones = themedStyles((colours) => {
  const toned = (tone: Tone) => ({
    color: colours[tone],
    fontVariant: ['tabular-nums' as const],
    flexShrink: 1,
  });
  return {
    ink: toned('ink'),
    quiet: toned('quiet'),
    ground: toned('ground'),
    onAccent: toned('onAccent'),
    lean: toned('lean'),
    rich: toned('rich'),
    right: toned('right'),
    caution: toned('caution'),
  };
});

const centredStyle = StyleSheet.create({ text: { textAlign: 'center' } }).text;

export type TextVariant = keyof typeof variants;

/** As on the phones' own screens, what is large already grows less. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.35,
  heading: 1.8,
  figure: 1.5,
  bigFigure: 1.3,
  plate: 1.15,
};

type Props = Omit<TextProps, 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** For text in a grid that cannot grow with it. */
  maxScale?: number;
};

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  centred,
  maxScale,
  style,
  ...rest
}: Props) {
  const sized = useScaledText(
    [variants[variant], useTones()[tone], centred && centredStyle, style],
    maxScale ?? MAX_SCALES[variant] ?? MAX_TEXT_SCALE,
  );
  return <NativeText {...rest} {...sized} />;
});
