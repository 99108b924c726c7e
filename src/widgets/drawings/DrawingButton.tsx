import { lazy, Suspense, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { COMPACT_CONTROL, RADIUS, SPACE } from '../../ui/theme';
import type { Subject } from './DrawingSheet';

const DrawingSheet = lazy(() => import('./DrawingSheet'));

/** For a field's `aside`. The drawings load when one is first opened. */
export function DrawingButton({ drawing, part }: Subject) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const subject = t(part ? `terms.field.${part}` : `drawings.${drawing}.title`);
  return (
    <>
      <Tap
        aria-label={t('drawings.open', { subject })}
        onPress={() => setOpen(true)}
        style={styles.button}
        testID={`drawing-${part ?? drawing}`}
      >
        <Icon name="info" tone="quiet" size={18} />
      </Tap>
      <Suspense>
        {open && <DrawingSheet drawing={drawing} part={part} onClose={() => setOpen(false)} />}
      </Suspense>
    </>
  );
}

const styles = StyleSheet.create({
  // A thumb's worth of target, most of it in the gaps above and below the label.
  button: {
    width: COMPACT_CONTROL,
    height: COMPACT_CONTROL,
    marginTop: -SPACE.m,
    marginBottom: -SPACE.xs,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.s,
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
  },
});
