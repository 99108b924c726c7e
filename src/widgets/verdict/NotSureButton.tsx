import { lazy, Suspense, useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import type { NotSureProps } from './NotSure';

const NotSure = lazy(async () => ({ default: (await import('./NotSure')).NotSure }));

/** Stands beside the verdicts. The questions load when it is first pressed. */
export function NotSureButton(props: Omit<NotSureProps, 'onClose'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        kind="quiet"
        icon="guide"
        label={t('notSure.title')}
        onPress={() => setOpen(true)}
        testID="not-sure"
      />
      <Suspense>{open && <NotSure {...props} onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
