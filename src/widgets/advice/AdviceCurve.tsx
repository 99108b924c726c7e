import { useTranslation } from 'react-i18next';
import type { Recommendation } from '../../core/answer/answer';
import { Panel } from '../../ui/Panel';
import { MixturePreview } from '../mixture/MixturePreview';
import { sourceLabel } from './sourceName';

/** The recommended mixture against the one that it sets out to keep. */
export function AdviceCurve({ recommendation: { advice, source } }: { recommendation: Recommendation }) {
  const { t } = useTranslation();
  const { snapshot } = source;
  return (
    <Panel>
      <MixturePreview
        subject={advice && { name: t('advice.recommended'), tune: advice.tune }}
        against={{ name: sourceLabel(snapshot, t), tune: snapshot.tune }}
      />
    </Panel>
  );
}
