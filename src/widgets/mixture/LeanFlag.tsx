import { type Alarm, alarmOf, type Judgement } from '../../core/answer/judge';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';

const FLAGS = {
  danger: { tone: 'lean', words: 'mixture.level.danger', testID: 'flag-danger' },
  markedLean: { tone: 'lean', words: 'mixture.markedLean', testID: 'flag-marked-lean' },
  caution: { tone: 'caution', words: 'mixture.level.caution', testID: 'flag-caution' },
  leanWithoutAir: { tone: 'caution', words: 'mixture.leanWithoutAir', testID: 'flag-lean-without-air' },
} as const;

export function AlarmFlag({ alarm, text }: { alarm: Alarm; text?: string }) {
  const { t } = useTranslation();
  const { words, ...flag } = FLAGS[alarm];
  return <Flag {...flag} text={text ?? t(words)} />;
}

/** The gravest warning in a few words, for where there is no room for its banner. */
export function LeanFlag({ judgement }: { judgement: Judgement | null | undefined }) {
  const alarm = alarmOf(judgement);
  return alarm && <AlarmFlag alarm={alarm} />;
}
