import type { TFunction } from 'i18next';
import { nameOf } from '../../core/facts/paddock';
import type { Shortage } from '../../core/parts/shortage';
import type { Format } from '../../i18n/format';
import { mixtureText } from '../mixture/mixtureText';

/** The size that runs out, and a line for each kart that goes without. */
export const shortageText = ({ jet, have, needed, without }: Shortage, format: Format, t: TFunction) => ({
  title: t('garage.shortage.title', { jet, have, needed }),
  lines: without.map(({ facts, instead }) =>
    instead
      ? t('garage.shortage.instead', {
          name: nameOf(facts),
          jet: instead.jet,
          mixture: mixtureText(instead.jet, instead.deltaPct, format, t),
        })
      : t('garage.shortage.none', { name: nameOf(facts), jet }),
  ),
});
