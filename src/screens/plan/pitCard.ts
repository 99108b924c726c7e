import type { TFunction } from 'i18next';
import type { Advice } from '../../core/answer/answer';
import { isWarnedOf } from '../../core/answer/judge';
import type { KartPlan } from '../../core/plan/plan';
import type { Format } from '../../i18n/format';
import { placeText } from '../../widgets/here/placeText';
import { inOneLine, otherPartsText } from '../../widgets/karts/names';
import { cautionsOf } from '../../widgets/plan/cautions';
import { packBlocks } from '../../widgets/plan/packText';
import type { Cell, PrintedPage } from '../../widgets/print/page';
import { fuelText } from '../../widgets/tune/names';
import { type Planned, planWords } from './wording';

const lines = (...texts: (string | false | null)[]) => texts.filter(Boolean).join('\n');

/** The whole team on one page. */
export function teamPitCard(planned: Planned, now: string, format: Format, t: TFunction): PrintedPage {
  const { kind, place, karts, packLists } = planned;
  const words = planWords(planned, format, t);
  const warningOf = (advice: Advice | null) => advice && isWarnedOf(advice) && t('mixture.level.caution');

  function rowOf(kart: KartPlan): Cell[] {
    const { toRun } = kart.start;
    const changes = kart.changes.map((change) =>
      inOneLine(
        t('plan.change', { where: words.where(change), jet: change.advice.jetting.mainJet }),
        words.others(change.advice),
        warningOf(change.advice),
      ),
    );
    return [
      { text: words.name(kart.facts) },
      {
        figure: String(toRun?.jetting.mainJet ?? '—'),
        text: lines(
          toRun && otherPartsText(toRun.jetting, format, t),
          warningOf(toRun),
          words.toGet(kart),
          words.lacks(kart),
        ),
        marks: [!kart.safe && 'warns'],
      },
      { text: lines(...changes) || '—' },
      { figure: String(kart.safe?.jet ?? '—'), text: words.safe(kart)?.cost },
    ];
  }

  const namesByCaution = new Map<string, string[]>();
  for (const { facts, start } of karts)
    for (const caution of cautionsOf(start, t))
      namesByCaution.set(caution, [...(namesByCaution.get(caution) ?? []), words.name(facts)]);

  const fuels = new Set(karts.map(({ facts, start }) => fuelText(facts.fuel ?? start.basis.tune, format, t)));

  return {
    title:
      kind === 'ride'
        ? t('plan.kind.ride')
        : inOneLine(!place.track && t('plan.kind.day'), placeText(place, format)),
    blocks: [
      { text: inOneLine(words.span, [...fuels].join(' / '), t('plan.madeOn', { date: format.date(now) })) },
      ...[...namesByCaution].map(([caution, names]) => ({
        text: `${names.join(', ')} – ${caution}`,
        kind: 'warns' as const,
      })),
      {
        headings: [t('terms.field.name'), t('plan.start'), t('plan.changes'), t(`plan.oneJet.${kind}`)],
        widths: [3, 5, 8, 5],
        rows: karts.map(rowOf),
      },
      ...packBlocks(packLists, words.span, format, t),
      { text: words.notes },
    ],
  };
}
