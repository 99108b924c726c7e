import type { TFunction } from 'i18next';
import { sizesOff } from '../../core/mixture/sizes';
import type { Format } from '../../i18n/format';

/** How a main jet runs at full throttle: "2 sizes lean (3.1%)", or under half a size, "0.4% lean". */
export function mixtureText(mainJet: number, deltaPct: number, format: Format, t: TFunction): string {
  const count = Math.round(Math.abs(sizesOff(mainJet, deltaPct)));
  if (count === 0) return format.mixture(deltaPct);
  return t(`mixture.sizes.${deltaPct < 0 ? 'lean' : 'rich'}`, {
    count,
    amount: format.percent(Math.abs(deltaPct)),
  });
}
