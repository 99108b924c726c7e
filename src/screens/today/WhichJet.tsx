import type { RunBrief } from '../../core/facts/runBrief';
import type { Verdict } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { Menu } from '../../widgets/Menu';
import type { NamedEntry } from './entries';
import { logVerdict, logVerdictOn } from './record';

export type JetQuestion = { entry: NamedEntry; verdict: Verdict; waiting: RunBrief };

export function WhichJet({ entry, verdict, waiting, onClose }: JetQuestion & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Menu
      title={t('today.whichJet.title', { verdict: t(`terms.verdict.${verdict}`) })}
      onClose={onClose}
      items={[
        {
          icon: 'logbook',
          label: t('today.whichJet.before', { jet: waiting.mainJet }),
          testID: 'on-jet-before',
          onPress: () => logVerdictOn(waiting, entry, verdict, t),
        },
        {
          icon: 'parts',
          label: t('today.whichJet.now', { jet: entry.ranOn?.mainJet ?? '' }),
          testID: 'on-jet-now',
          onPress: () => logVerdict(entry, verdict, t),
        },
      ]}
    />
  );
}
