import { createContext, createElement, type ReactNode, useContext, useMemo } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;

const NARROW_BELOW = 360;

const ScaleContext = createContext({ zoom: 1, scale: 1, narrow: false });

/** `zoom` is an enlargement that the user has asked for and the platform does not apply by itself. */
export function TextScaleProvider({ zoom, children }: { zoom: number; children?: ReactNode }) {
  const { fontScale, width } = useWindowDimensions();
  const narrow = width < NARROW_BELOW;
  const value = useMemo(() => ({ zoom, scale: zoom * fontScale, narrow }), [zoom, fontScale, narrow]);
  return createElement(ScaleContext, { value }, children);
}

/** How much larger than usual the user's text is, for widths that have to hold words. */
export const useTextScale = () => Math.min(MAX_TEXT_SCALE, Math.max(1, useContext(ScaleContext).scale));

/** Whether this is one of the smallest phones, where words need the room that decoration would take. */
export const useNarrow = () => useContext(ScaleContext).narrow;

/** The props that size a text or a field: it grows with the user's setting, up to `maxScale`. */
export function useScaledText(style: StyleProp<TextStyle>, maxScale = MAX_TEXT_SCALE) {
  const zoom = Math.min(useContext(ScaleContext).zoom, maxScale);
  if (zoom <= 1) return { style, maxFontSizeMultiplier: maxScale };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const zoomed = { fontSize: fontSize && fontSize * zoom, lineHeight: lineHeight && lineHeight * zoom };
  return { style: [style, zoomed], maxFontSizeMultiplier: maxScale };
}
