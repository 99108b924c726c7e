import { useState } from 'react';
import type { Verdict } from '../../core/records/run';
import { nextStep, type Question, REPLIES, type Reply } from '../../core/verdict/notSure';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PlugTip } from '../drawings/PlugTip';

export type NotSureProps = {
  evo: boolean;
  /** Called, after `onClose`, when the user takes the verdict that the questions led to. */
  onVerdict: (verdict: Verdict) => void;
  onClose: () => void;
};

const PLUGS: Partial<Record<Reply, Verdict>> = { white: 'lean', brown: 'right', black: 'rich' };

function Ask({ question, onReply }: { question: Question; onReply: (reply: Reply) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {t(`notSure.question.${question}`)}
      </Text>
      <Panel rows>
        {REPLIES[question].map((reply) => (
          <Row
            key={reply}
            label={t(`notSure.reply.${reply}`)}
            trailing={PLUGS[reply] && <PlugTip verdict={PLUGS[reply]} size={56} />}
            onPress={() => onReply(reply)}
            testID={`reply-${reply}`}
          />
        ))}
      </Panel>
    </>
  );
}

/** Three or four questions, one at a time, that end in a verdict or in "this is not jetting". */
export function NotSure({ evo, onVerdict, onClose }: NotSureProps) {
  const { t } = useTranslation();
  const [replies, setReplies] = useState<Reply[]>([]);
  const step = nextStep(replies, evo);

  const finish = (verdict: Verdict | null) => (
    <Button
      kind="primary"
      label={verdict ? t('notSure.use', { verdict: t(`terms.verdict.${verdict}`) }) : t('notSure.noVerdict')}
      onPress={() => {
        onClose();
        if (verdict) onVerdict(verdict);
      }}
      testID="not-sure-done"
    />
  );

  const footer = replies.length > 0 && (
    <>
      {'finding' in step && finish(step.verdict)}
      <Button
        compact
        kind="quiet"
        icon="back"
        label={t('common.back')}
        onPress={() => setReplies(replies.slice(0, -1))}
        testID="not-sure-back"
      />
    </>
  );

  return (
    <Sheet
      title={t('notSure.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={footer}
      testID="not-sure-sheet"
    >
      <Stack aria-live="polite">
        {'question' in step ? (
          <Ask question={step.question} onReply={(reply) => setReplies([...replies, reply])} />
        ) : (
          <Banner
            tone={step.verdict ?? 'caution'}
            title={t(`notSure.outcome.${step.verdict ?? 'notJetting'}`)}
            text={t(`notSure.finding.${step.finding}`)}
            testID="not-sure-finding"
          />
        )}
      </Stack>
    </Sheet>
  );
}
