import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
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

type Props = TextProps & { variant?: TextVariant; tone?: Tone; centred?: boolean };

export function Text({ variant = 'body', tone = 'ink', centred, style, ...rest }: Props) {
  return (
    <NativeText {...rest} style={[variants[variant], useTones()[tone], centred && centredStyle, style]} />
  );
}
