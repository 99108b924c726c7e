import { kartsOfType } from '../../core/facts/paddock';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { fitInNewKart } from '../../state/setups/firstKart';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { vehicleOf } from '../karts/names';
import { engineName } from '../tune/names';
import { useBusy } from '../useBusy';

/** Leads a starting jet that has no kart to go in on to one, and to a first verdict. */
export function FirstRun({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const hasKart = useStore(({ paddock }) => kartsOfType(paddock, setup).length > 0);
  const [busy, run] = useBusy();
  if (hasKart || setup.isReference || setup.advised?.basis.kind !== 'baseline') return null;

  async function fit() {
    const name = engineName(setup, t);
    if (await fitInNewKart(setup, name, { text: t('adapt.firstRun.added', { name }) }))
      services().navigator.open('today', {});
  }

  return (
    <Banner
      testID="first-run"
      title={t('adapt.firstRun.title', { jet: setup.mainJet })}
      text={t('adapt.firstRun.text')}
    >
      <Button
        compact
        label={t(`adapt.firstRun.fitted.${vehicleOf(setup)}`)}
        disabled={busy}
        onPress={() => run(fit)}
        testID="fit-starting-jet"
      />
    </Banner>
  );
}
