import { useTranslation } from 'react-i18next';
import { isExample } from '../core/records/exampleId';
import { useStore } from '../state/store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useBusy } from './useBusy';

const actions = () => import('../state/example');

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
  if (!loaded) return null;
  return (
    <Banner tone="caution" text={t('home.example')} testID="example">
      <Button
        compact
        label={t('home.removeExample')}
        disabled={busy}
        onPress={() => run(remove)}
        testID="remove-example"
      />
    </Banner>
  );
}
