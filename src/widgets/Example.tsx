import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isExample } from '../core/records/exampleId';
import { useStore } from '../state/store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Menu } from './Menu';
import { useBusy } from './useBusy';

const actions = () => import('../state/example/example');

export function LoadExample() {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  const load = async () =>
    (await actions()).loadExample({
      track: t('home.exampleTrack'),
      practice: (kart) => t('home.examplePractice', { kart }),
      morning: t('home.exampleMorning'),
      rain: t('home.exampleRain'),
      note: t('home.exampleNote'),
    });
  return (
    <Button
      kind="quiet"
      icon="board"
      label={t('home.loadExample')}
      disabled={busy}
      onPress={() => run(load)}
      testID="load-example"
    />
  );
}

/** Shown for as long as the example's karts, track or reference are there. */
export function ExampleBanner() {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  const loaded = useStore(({ karts, tracks, reference }) =>
    [...karts, ...tracks, reference].some((record) => record && isExample(record)),
  );
  const remove = async () => (await actions()).removeExample({ text: t('home.exampleRemoved') });
  const [asking, setAsking] = useState(false);
  const removeOrAsk = async () =>
    (await (await actions()).exampleHoldsOwnWork()) ? setAsking(true) : remove();
  if (!loaded) return null;
  return (
    <Banner tone="caution" text={t('home.example')} testID="example">
      <Button
        compact
        label={t('home.removeExample')}
        disabled={busy}
        onPress={() => run(removeOrAsk)}
        testID="remove-example"
      />
      {asking && (
        <Menu
          title={t('home.exampleChanged')}
          onClose={() => setAsking(false)}
          items={[
            {
              icon: 'remove',
              danger: true,
              label: t('home.removeExample'),
              detail: t('home.exampleChangedDetail'),
              testID: 'confirm',
              onPress: () => run(remove),
            },
          ]}
        />
      )}
    </Banner>
  );
}
