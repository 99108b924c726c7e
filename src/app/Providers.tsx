import { type ReactNode, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import { driver } from '../platform/navigation/driver';
import { textZoom } from '../platform/textZoom';
import { useStore } from '../state/store';
import { DoneLabel } from '../ui/doneLabel';
import { TextScaleProvider } from '../ui/textScale';
import { ThemeProvider, useColours, useScheme } from '../ui/theme';
import { ReloadOffer } from './ReloadOffer';

function Surround() {
  const { language } = useTranslation();
  const dark = useScheme() === 'dark';
  const { ground, panel } = useColours();
  useEffect(
    () => driver.setSurround({ language, dark, ground, bars: panel }),
    [language, dark, ground, panel],
  );
  return null;
}

export function Providers({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useStore((state) => state.preferences.theme);
  return (
    <ThemeProvider theme={theme}>
      <Surround />
      <TextScaleProvider zoom={textZoom}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DoneLabel value={t('common.done')}>{children}</DoneLabel>
          <ReloadOffer />
        </SafeAreaProvider>
      </TextScaleProvider>
    </ThemeProvider>
  );
}
