import type { TFunction } from 'i18next';
import type { PackList } from '../../core/plan/packList';
import type { Span } from '../../core/plan/sweep';
import type { Quantity } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';
import { shortageText } from '../karts/shortageText';
import type { Block } from '../print/page';

/** "8 to 24 °C" */
export const spanText = (field: Quantity, { low, high }: Span, format: Format, t: TFunction) =>
  low === high
    ? format.quantity(field, high)
    : t('plan.span', { from: format.bare(field, low), to: format.quantity(field, high) });

/** "For 8 to 24 °C, pack: 125, 126 ×2, 128." With two brands, each list is named. */
export function packTexts(lists: readonly PackList[], span: string, t: TFunction) {
  return lists.map(({ family, pack, missing, shortages }) => {
    const jets = pack.map(({ jet, count }) => (count > 1 ? `${jet}\u00a0×${count}` : jet)).join(', ');
    const text = jets ? t('plan.pack', { span, jets }) : t('plan.nothingToPack', { span });
    return {
      family,
      shortages,
      pack: lists.length > 1 ? `${t(`terms.family.${family}`)}. ${text}` : text,
      missing: missing.length > 0 ? t('plan.toGet', { jets: missing.join(', ') }) : null,
    };
  });
}

export const packBlocks = (lists: readonly PackList[], span: string, format: Format, t: TFunction): Block[] =>
  packTexts(lists, span, t).flatMap(({ pack, missing, shortages }) => [
    { text: pack, kind: 'strong' as const },
    ...[
      ...(missing ? [missing] : []),
      ...shortages
        .map((shortage) => shortageText(shortage, format, t))
        .map(({ title, lines }) => `${title}. ${lines.join(' ')}`),
    ].map((text) => ({ text, kind: 'warns' as const })),
  ]);
