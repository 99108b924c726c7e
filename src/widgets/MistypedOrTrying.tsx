import type { ReactNode } from 'react';
import type { Move } from '../core/answer/moves';
import { useTranslation } from '../i18n/useTranslation';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Moves } from './answer/Moves';
import { Dialog } from './Page';

type Props = {
  title: string;
  tryingDetail: string;
  /** What the proof's following would do. */
  moves: readonly Move[];
  warnings?: ReactNode;
  onAnswer: (proofFollows: boolean) => void;
  onClose: () => void;
};

/** Asks whether a proof follows a change to what it was made from. */
export function MistypedOrTrying({ title, tryingDetail, moves, warnings, onAnswer, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose} testID="proof-question">
      <Panel rows>
        <Row
          label={t('wizard.proof.trying')}
          detail={tryingDetail}
          onPress={() => onAnswer(false)}
          testID="proof-stays"
        />
      </Panel>
      <Panel rows>
        <Row
          label={t('wizard.proof.mistyped')}
          detail={t('wizard.proof.mistypedDetail')}
          onPress={() => onAnswer(true)}
          testID="proof-follows"
        />
        {moves.length > 0 && <Moves moves={moves} />}
      </Panel>
      {warnings}
    </Dialog>
  );
}
