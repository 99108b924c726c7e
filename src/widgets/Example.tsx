import { lazy, type ReactNode, Suspense } from 'react';
import type { RouteName } from '../core/routes';
import { useTranslation } from '../i18n/useTranslation';
import { takesLinks } from '../state/example/border';
import { useExample } from '../state/example/status';
import { services } from '../state/services';
import { Button } from '../ui/Button';
import { useBusy } from './useBusy';

const WayOut = lazy(() => import('./example/WayOut'));
const Leaving = lazy(() => import('./example/Leaving'));

export function LoadExample() {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  async function load() {
    const { loadExample } = await import('../state/example/example');
    const loaded = await loadExample({
      track: t('example.track'),
      practice: (kart) => t('example.practice', { kart }),
      morning: t('example.morning'),
      rain: t('example.rain'),
      note: t('example.note'),
      slicks: t('example.slicks'),
      wets: t('example.wets'),
    });
    if (loaded) services().navigator.open('today', {});
  }
  return (
    <Button
      kind="quiet"
      icon="today"
      label={t('example.load')}
      disabled={busy}
      onPress={() => run(load)}
      testID="load-example"
    />
  );
}

export function ExampleBanner() {
  const open = useExample((example) => example.open);
  return <Suspense>{open && <WayOut />}</Suspense>;
}

type Props = { route: RouteName; isTop: boolean; children: ReactNode };

/** Goes around every screen. It holds back one that takes links until the example has ended. */
export function ExampleBorder({ route, isTop, children }: Props) {
  const { open, question } = useExample();
  const held = open && takesLinks(route);
  return (
    <>
      {!held && children}
      <Suspense>{isTop && (held || question) && <Leaving atOnce={held} question={question} />}</Suspense>
    </>
  );
}
