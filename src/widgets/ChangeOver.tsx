import type { TFunction } from 'i18next';
import { relativeFromDensity } from '../core/air/density';
import type { Question } from '../core/answer/answer';
import { changeOver, type ChangeOver as Span } from '../core/chart/changeOver';
import type { EngineFacts } from '../core/facts/paddock';
import { roundTo, unitOf } from '../core/units/quantities';
import type { Format } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { useModel } from '../state/answers/model';
import { Text } from '../ui/Text';
import { useFormat } from './useFormat';

/** Both ends are rounded inward, so the jet is right at each figure shown. */
function endsOf({ along, from, to }: Span, format: Format) {
  const isTemperature = along === 'temperatureC';
  const places = isTemperature ? 0 : 1;
  const shown = isTemperature ? unitOf(along, format.units).fromMetric : relativeFromDensity;
  const inward = (value: number, round: (value: number) => number) =>
    format.number(round(roundTo(shown(value) * 10 ** places, 6)) / 10 ** places, places);
  return {
    from: inward(from.value, Math.ceil),
    to: format.withUnit(inward(to.value, Math.floor), isTemperature ? format.symbol(along) : '%'),
  };
}

/** "130 holds from 12 to 28 °C at this pressure." and under it "Colder: 132. Warmer: 128." */
function changeOverText(span: Span, format: Format, t: TFunction): string {
  const beyond = (['from', 'to'] as const).flatMap((end) => {
    const jet = span[end].nextJet;
    return jet === null ? [] : t(`chart.beyond.${span.along}.${end}`, { jet });
  });
  const holds = t(`chart.holds.${span.along}`, { jet: span.jet, ...endsOf(span, format) });
  return `${holds}\n${beyond.join(' ')}`.trim();
}

/** How long the recommended jet stays right. */
export function ChangeOver({ facts, question }: { facts: EngineFacts; question: Question }) {
  const { t } = useTranslation();
  const format = useFormat();
  const span = changeOver(facts, question, useModel());
  return (
    span && (
      <Text variant="small" testID="change-over">
        {changeOverText(span, format, t)}
      </Text>
    )
  );
}
