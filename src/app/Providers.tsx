import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { driver } from '../platform/navigation/driver';
import { textZoom } from '../platform/textZoom';
import { useStore } from '../state/store';
import { TextScaleProvider } from '../ui/textScale';
import { ThemeProvider, useColours, useScheme } from '../ui/theme';

function Surround() {
  const { language } = useTranslation().i18n;
  const dark = useScheme() === 'dark';
  const { ground, panel } = useColours();
  useEffect(
    () => driver.setSurround({ language, dark, ground, bars: panel }),
    [language, dark, ground, panel],
  );
  return null;
}

export function Providers({ children }: { children: ReactNode }) {
  const theme = useStore((state) => state.preferences.theme);
  return (
    <ThemeProvider theme={theme}>
      <Surround />
      <TextScaleProvider zoom={textZoom}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
      </TextScaleProvider>
    </ThemeProvider>
  );
}
