import { useDeferredValue, useMemo, useState } from 'react';
import { answer } from '../../core/answer/answer';
import { type ChartAxis, jetChart } from '../../core/chart/jetChart';
import { assumedAir } from '../../core/chart/scales';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useToday } from '../../state/here/today';
import { useFormat } from '../../widgets/useFormat';
import type { Subject } from './useChartSubject';
import { chartText, noteTexts, warningTexts } from './wording';

const MIDDLE_C = 20;

/** The chart around today's reading. Without one it is for assumed air and marks no cell, and without a place it runs over altitude. */
export function useChart({ facts, from }: Subject) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const { place, toConfirm, weather, wet } = useDeferredValue(useToday());
  const [chosenAxis, setAxis] = useState<ChartAxis>('pressureHpa');
  const altitudeM = toConfirm ? null : place.altitudeM;
  const axis = altitudeM === null ? 'altitudeM' : chosenAxis;

  const drawn = useMemo(() => {
    const question = { weather: weather ?? assumedAir(MIDDLE_C, altitudeM ?? 0), wet, from };
    const chart = jetChart(facts, question, { axis, units: format.units }, model);
    const middle = answer(facts, question, model);
    return {
      today: weather && question,
      parts: (middle.toRun ?? middle.basis).tune,
      table: chartText(chart, weather !== null, format, t),
      warnings: warningTexts(chart, weather, middle, t),
      notes: noteTexts(facts, question, middle, model, format, t),
    };
  }, [facts, from, weather, wet, altitudeM, axis, model, format, t]);

  const choosesAxis = altitudeM !== null && weather?.kind !== 'density';
  return { ...drawn, place: toConfirm ? null : place, axis: choosesAxis ? axis : null, setAxis };
}
