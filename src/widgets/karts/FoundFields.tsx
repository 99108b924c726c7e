import { useState } from 'react';
import { baselineOf } from '../../core/model';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Choice } from '../../ui/Choice';
import { DrawingButton } from '../drawings/DrawingButton';
import { FoldedRow } from '../Folded';
import { KnownGoodChoice } from '../KnownGoodChoice';
import { QuantityField } from '../QuantityField';
import { JettingFields } from '../tune/JettingFields';
import { useFormat } from '../useFormat';
import { otherPartsText } from './names';
import { PastAir } from './PastAir';
import type { KartDraft } from './useKartDraft';

const REPLIES = ['right', 'unknown', 'lean', 'rich'] as const;

/** Which jet is in it now, and did it run well? */
export function FoundFields({ shown, asksVerdict, update, updateParts }: KartDraft) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const [allParts, setAllParts] = useState(false);
  const { type, setup, parts, verdict, air } = shown;
  return (
    <>
      <KnownGoodChoice
        engine={type}
        value={setup?.id ?? null}
        onChange={(chosen) => update({ setup: chosen.id === setup?.id ? null : chosen })}
      />
      {allParts ? (
        <JettingFields setup={{ ...type, ...parts }} onChange={updateParts} />
      ) : (
        <QuantityField
          field="mainJet"
          label={t('garage.found.jet')}
          aside={<DrawingButton drawing="parts" part="mainJet" />}
          hint={parts.mainJet === null ? t('garage.found.jetHint') : undefined}
          start={baselineOf(type, model).jetting.mainJet}
          value={parts.mainJet}
          onChange={(mainJet) => updateParts({ mainJet })}
        />
      )}
      {asksVerdict && (
        <Choice
          label={t('garage.found.how')}
          testID="ran"
          options={REPLIES.map((value) => ({ value, label: t(`garage.found.${value}`) }))}
          value={shown.reply}
          onChange={(reply) => update({ reply })}
          perLine={2}
        />
      )}
      {verdict && (
        <PastAir
          autoFocus
          air={air}
          onChange={(next) => update({ air: next })}
          optional={verdict !== 'right'}
        />
      )}
      {parts.mainJet !== null && !allParts && (
        <FoldedRow
          label={t('garage.found.otherParts')}
          summary={otherPartsText(parts, format, t)}
          onOpen={() => setAllParts(true)}
          testID="other-parts"
        />
      )}
    </>
  );
}
