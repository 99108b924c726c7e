import { isPartlyAssumed, type Reading } from '../../core/records/reading';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';

/** What a setup's air is marked with. Advice that rests on made-up air is made up too, whatever air it was for. */
export function AirFlags({ weather, restsOnSample }: { weather: Reading; restsOnSample?: boolean }) {
  const { t } = useTranslation();
  const marks = new Set<Reading['caveats'][number] | 'assumed'>(weather.caveats);
  if (restsOnSample) marks.add('sample');
  if (isPartlyAssumed(weather)) marks.add('assumed');
  return [...marks].map((mark) => <Flag key={mark} tone="caution" text={t(`home.caveat.${mark}`)} />);
}
