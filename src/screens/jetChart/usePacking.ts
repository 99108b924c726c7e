import { useState } from 'react';
import type { Question } from '../../core/answer/answer';
import { type MainScale, mainFigureOf } from '../../core/chart/scales';
import type { EngineFacts } from '../../core/facts/paddock';
import { spanOf, type TypedSpan } from '../../core/plan/forecast';
import { packLists } from '../../core/plan/packList';
import { airAround, dayAround } from '../../core/plan/sweep';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { spanText } from '../../widgets/plan/packText';
import { useFormat } from '../../widgets/useFormat';

const TEMPERATURE_ENDS = { low: 'coldest', high: 'hottest' } as const;
const DENSITY_ENDS = { low: 'least', high: 'most' } as const;

/** The jets for a range around today's air. Null without air; `packed` is null while an end of the range is no figure. */
export function usePacking(facts: EngineFacts, today: Question | null) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const [typed, setTyped] = useState<Partial<Record<MainScale, TypedSpan>>>({});
  if (!today) return null;

  const field = mainFigureOf(today.weather).scale;
  const shown = typed[field] ?? dayAround(today.weather, format.units);
  const span = spanOf(field, shown);
  const questions =
    span && airAround(today.weather, span, format.units).map((weather) => ({ ...today, weather }));
  return {
    fields: {
      field,
      ends: field === 'temperatureC' ? TEMPERATURE_ENDS : DENSITY_ENDS,
      span: shown,
      onChange: (next: TypedSpan) => setTyped({ ...typed, [field]: next }),
    },
    packed: span &&
      questions && { lists: packLists([facts], questions, model), span: spanText(field, span, format, t) },
  };
}
