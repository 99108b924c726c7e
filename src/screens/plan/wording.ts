import type { TFunction } from 'i18next';
import type { Advice } from '../../core/answer/answer';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import type { Place } from '../../core/here/today';
import type { Forecast } from '../../core/plan/forecast';
import type { Change, KartPlan, Plan } from '../../core/plan/plan';
import type { Outlook } from '../../core/plan/sweep';
import type { Format } from '../../i18n/format';
import { mixtureText } from '../../widgets/mixture/mixtureText';
import { spanText } from '../../widgets/plan/packText';
import { engineName, partText } from '../../widgets/tune/names';

/** A plan, with what it was made for. */
export type Planned = Plan & Pick<Forecast, 'kind' | 'wet'> & { outlook: Outlook; place: Place };

/** The words that the screen and the pit card share. */
export function planWords({ kind, wet, outlook }: Planned, format: Format, t: TFunction) {
  const temperatures = spanText('temperatureC', outlook.temperatureC, format, t);
  const hottest = format.quantity('temperatureC', outlook.temperatureC.high);
  return {
    span:
      kind === 'ride'
        ? `${spanText('altitudeM', outlook.altitudeM, format, t)}, ${temperatures}`
        : temperatures,
    notes: [t(`plan.changeBack.${kind}`), t('plan.assumes'), wet && t('plan.forWet')]
      .filter(Boolean)
      .join(' '),
    name: (facts: EngineFacts) => nameOf(facts) || engineName(facts.type, t),

    /** "From 17 °C", "From 700 m" or "At 2400 m, from 17 °C". */
    where({ weather: { temperatureC, altitudeM } }: Change): string {
      const altitude = format.quantity('altitudeM', altitudeM);
      if (temperatureC === outlook.temperatureC.low) return t('plan.from', { value: altitude });
      const value = format.quantity('temperatureC', temperatureC);
      return kind === 'ride' ? t('plan.atTopFrom', { altitude, value }) : t('plan.from', { value });
    },

    /** What changes with the main jet: "Clip 2". */
    others: ({ changes }: Advice) =>
      changes
        .filter(({ part }) => part !== 'mainJet')
        .map(({ part, to }) => `${t(`terms.field.${part}`)} ${partText(part, to, format, t)}`)
        .join(' · '),

    safe: ({ safe }: KartPlan) =>
      safe && {
        claim: t(`plan.safe.${kind}`, { jet: safe.jet }),
        cost: t(`plan.richest.${kind}`, {
          temperature: hottest,
          mixture: mixtureText(safe.jet, safe.richestPct, format, t),
        }),
      },

    lacks: ({ lacks }: KartPlan) => lacks !== null && t('today.lacks', { jet: lacks }),

    toGet: ({ start: { leave, mainJet } }: KartPlan) =>
      !leave && mainJet.jetToGet !== null && t('advice.get', { jet: mainJet.jetToGet }),
  };
}

export type PlanWords = ReturnType<typeof planWords>;
