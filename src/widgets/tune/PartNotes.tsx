import { unknownParts } from '../../core/mixture/needle';
import { isLegal, RULED_PARTS, type RuledPart, ruleListsOf } from '../../core/parts/legality';
import type { EngineType } from '../../core/records/tune';
import type { JettingDraft } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../useFormat';
import { partText } from './names';

type Props = { setup: EngineType & JettingDraft; parts?: readonly RuledPart[] };

/** Says which parts are outside the rules, and which the curve has no dimensions for. */
export function PartNotes({ setup, parts = RULED_PARTS }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const unknown: readonly RuledPart[] = unknownParts(setup, model);
  return parts.flatMap((part) => {
    const value = setup[part];
    const illegal = value && !isLegal(setup, part, value, model);
    if (!value || !(illegal || unknown.includes(part))) return [];
    const words = { part: t(`terms.field.${part}`), value: partText(part, value, format, t) };
    const legal = ruleListsOf(setup, model)[part].map((entry) => partText(part, entry, format, t));
    return [
      illegal && (
        <Banner
          key={`${part}-illegal`}
          tone="caution"
          testID="not-legal"
          title={t('tune.notLegal')}
          text={t('tune.notLegalDetail', { ...words, legal: legal.join(', ') })}
        />
      ),
      unknown.includes(part) && (
        <Banner key={`${part}-unknown`} testID="unknown-part" text={t('tune.unknownPart', words)} />
      ),
    ];
  });
}
