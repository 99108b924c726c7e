import { useEffect } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { leaveExample } from '../../state/example/example';
import type { ExampleStatus } from '../../state/example/status';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../Page';

const NAMED = ['karts', 'engines', 'setups', 'tracks', 'fuels'] as const;
const NAMES_SHOWN = 8;

type Props = Pick<ExampleStatus, 'question'> & { atOnce: boolean };

export default function Leaving({ atOnce, question }: Props) {
  const { t } = useTranslation();
  useEffect(() => {
    if (atOnce) leaveExample().then((left) => left || services().navigator.back());
  }, [atOnce]);
  if (!question) return null;

  const { ownWork, reply } = question;
  const { runs, parts, rules, team } = ownWork;
  const names = NAMED.flatMap((kind) => ownWork[kind].flatMap(({ fact }) => fact.name || []));
  const things = [
    ...names.slice(0, NAMES_SHOWN),
    names.length > NAMES_SHOWN && '…',
    runs.length > 0 && t('example.ownRuns', { runs: runs.length }),
    parts.length + rules.length + team.length > 0 && t('example.ownChoices'),
  ];
  return (
    <Dialog
      title={t('example.keepTitle')}
      onClose={() => reply('stay')}
      testID="own-work"
      footer={
        <>
          <Button kind="primary" label={t('example.keep')} onPress={() => reply('keep')} testID="confirm" />
          <Button
            kind="danger"
            label={t('example.discard')}
            onPress={() => reply('discard')}
            testID="discard"
          />
        </>
      }
    >
      <Text variant="strong">{things.filter(Boolean).join('\n')}</Text>
      <Text tone="quiet">{t('example.keepText')}</Text>
    </Dialog>
  );
}
