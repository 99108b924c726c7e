import { lazy, Suspense, useState } from 'react';
import { type Clash, clashesAmong } from '../../core/garage/clashes';
import type { Kart } from '../../core/records/kart';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

const SwapDialog = lazy(async () => ({ default: (await import('../engines/SwapDialog')).SwapDialog }));
const JoinKarts = lazy(async () => ({ default: (await import('./JoinDialog')).JoinKarts }));

function ClashBanner({ over, kart, other }: Clash) {
  const { t } = useTranslation();
  const [joining, setJoining] = useState(false);
  const [swapping, setSwapping] = useState<Kart | null>(null);
  return (
    <Banner
      tone="caution"
      title={t(`garage.clash.${over}`, { name: kart.name, other: other.name })}
      text={t(`garage.clash.${over}Detail`)}
      testID={`same-${over}`}
    >
      {over === 'name' ? (
        <Button
          compact
          icon="join"
          label={t('garage.join.confirm')}
          onPress={() => setJoining(true)}
          testID="join-same-name"
        />
      ) : (
        [kart, other].map((each) => (
          <Button
            key={each.id}
            compact
            icon="swap"
            label={t('garage.clash.another', { name: each.name })}
            onPress={() => setSwapping(each)}
            testID="another-engine"
          />
        ))
      )}
      <Suspense>
        {joining && <JoinKarts kept={kart} other={other} onClose={() => setJoining(false)} />}
        {swapping && <SwapDialog kart={swapping} onClose={() => setSwapping(null)} />}
      </Suspense>
    </Banner>
  );
}

/** What a merge has left for the user to settle, each with its remedy. */
export function Clashes() {
  return clashesAmong(useStore((store) => store.karts)).map((clash) => (
    <ClashBanner key={clash.other.id} {...clash} />
  ));
}
