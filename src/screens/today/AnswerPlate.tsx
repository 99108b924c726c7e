import { memo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Plate } from '../../ui/Plate';

type Props = { jet: number | null; leave: boolean; size: 'small' | 'large' };

/** Yellow only when there is a jet to change. */
export const AnswerPlate = memo(function AnswerPlate({ jet, leave, size }: Props) {
  const { t } = useTranslation();
  const caption = t(leave ? 'today.leave' : 'today.fit');
  if (jet === null) return <Plate size={size} value="—" plain />;
  return <Plate size={size} caption={caption} value={String(jet)} plain={leave} />;
});
