import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';

const AddKart = lazy(async () => ({ default: (await import('../../widgets/karts/AddKart')).AddKart }));

/** Today with nobody to answer for. */
export function Start() {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <Message icon="board" title={t('today.empty')} text={t('today.emptyDetail')}>
      <Button
        kind="primary"
        icon="add"
        label={t('today.addKart')}
        onPress={() => setAdding(true)}
        testID="add-kart"
      />
      <Suspense>{adding && <AddKart onClose={() => setAdding(false)} />}</Suspense>
    </Message>
  );
}
