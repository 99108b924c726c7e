import { useMemo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Plate } from '../../ui/Plate';

type Props = { jet: number | null; leave: boolean; size: 'small' | 'large' };

/** Yellow only when there is a jet to change. */
export function AnswerPlate({ jet, leave, size }: Props) {
  const { t } = useTranslation();
  const caption = useMemo(() => t(leave ? 'today.leave' : 'today.fit'), [leave, t]);
  if (jet === null) return <Plate size={size} value="—" plain />;
  return <Plate size={size} caption={caption} value={String(jet)} plain={leave} />;
}
