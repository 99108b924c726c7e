import { createContext, createElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  ground: '#EEF0F2',
  panel: '#FFFFFF',
  sunken: '#E2E5E9',
  hairline: '#D3D8DE',
  outline: '#737C89',
  ink: '#0E1116',
  quiet: '#414853',
  accent: '#FFD400',
  onAccent: '#0E1116',
  scrim: 'rgba(6, 8, 11, 0.62)',
  lean: '#9B1010',
  leanWash: '#FDECEA',
  rich: '#0B449C',
  richWash: '#E7EFFC',
  right: '#0A5528',
  rightWash: '#E5F4EA',
  caution: '#634000',
  cautionWash: '#FFF4CC',
  /** Graph lines. None is the red of lean or the blue of rich. */
  series: ['#C25A00', '#00807A', '#8436CF', '#5C7A00', '#C2188A', '#7A5230', '#5A6472'],
};

export type Colours = typeof light;

const dark: Colours = {
  ground: '#0B0D10',
  panel: '#171A1F',
  sunken: '#252A32',
  hairline: '#2F353E',
  outline: '#76808E',
  ink: '#F4F6F8',
  quiet: '#B4BCC8',
  accent: '#FFD400',
  onAccent: '#0E1116',
  scrim: 'rgba(0, 0, 0, 0.72)',
  lean: '#FFA198',
  leanWash: '#361513',
  rich: '#8FC1FF',
  richWash: '#10233F',
  right: '#7FDDA0',
  rightWash: '#0F2B1A',
  caution: '#FFD975',
  cautionWash: '#30270A',
  series: ['#FFA552', '#3FD6C9', '#C79BFF', '#B5D94A', '#FF86CF', '#D2AE86', '#9AA6B6'],
};

export const COLOURS = { light, dark };
export type Scheme = keyof typeof COLOURS;

/** A meaning that has a text colour and a wash to stand it on. */
export type Signal = 'lean' | 'rich' | 'right' | 'caution';
export type Tone = Signal | 'ink' | 'quiet' | 'onAccent' | 'ground';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = 6;
export const CONTROL = 56;
export const COMPACT_CONTROL = 44;
export const FONTS = {
  regular: 'Barlow-Medium',
  bold: 'Barlow-Bold',
  display: 'BarlowCondensed-Bold',
} as const;
export const COLUMN_WIDTH = 680;
export const PAGE_WIDTH = 1200;

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ theme, children }: { theme: Scheme | 'system'; children?: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return createElement(SchemeContext, { value: theme === 'system' ? system : theme }, children);
}

export const useScheme = () => useContext(SchemeContext);
export const useColours = () => COLOURS[useScheme()];

/** Whether there is room for two columns. */
export const useWide = () => useWindowDimensions().width >= 900;

/** Builds a style sheet once for each scheme that is used, and returns the hook that picks it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(build(COLOURS[scheme]));
    return sheets[scheme];
  };
}
