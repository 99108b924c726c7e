import type { ReactNode } from 'react';
import { type RouteName, TABS, type TabName } from '../core/routes';
import { useTranslation } from '../i18n/useTranslation';
import { services } from '../state/services';
import type { IconName } from '../ui/icons';
import { TabBar } from '../ui/TabBar';
import { ExampleBanner } from '../widgets/Example';
import { Upgraded } from './Upgraded';

const KEYS: Record<TabName, { icon: IconName; testID: string }> = {
  today: { icon: 'today', testID: 'open-board' },
  simulation: { icon: 'simulation', testID: 'open-simulation' },
  logbook: { icon: 'logbook', testID: 'open-logbook' },
  garage: { icon: 'garage', testID: 'open-garage' },
};

/** Lies outside the tab's screen, so the bar keeps the focus, and works while that loads or after it has crashed. */
export function Tabs({ current, children }: { current: RouteName; children: ReactNode }) {
  const { t } = useTranslation();
  const tabs = TABS.map((name) => ({
    ...KEYS[name],
    label: t(`tabs.${name}`),
    selected: name === current,
    onPress: () => services().navigator.open(name, {}),
  }));
  return (
    <TabBar tabs={tabs}>
      {children}
      <Upgraded />
      <ExampleBanner />
    </TabBar>
  );
}
