import type { Answer } from '../../core/answer/answer';
import { useTranslation } from '../../i18n/useTranslation';
import { Panel } from '../../ui/Panel';
import { MixturePreview } from '../mixture/MixturePreview';
import { basisLabel } from './basisName';

/** The recommended mixture against the one that it sets out to keep. */
export function AdviceCurve({ answer: { advice, basis } }: { answer: Answer }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <MixturePreview
        subject={advice && { name: t('advice.recommended'), tune: advice.tune }}
        against={{ name: basisLabel(basis, t), tune: basis.tune }}
      />
    </Panel>
  );
}
