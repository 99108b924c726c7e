import { type ReactNode, useEffect, useState } from 'react';
import { standingOf } from '../../core/answer/standing';
import type { Kart } from '../../core/records/kart';
import { useTranslation } from '../../i18n/useTranslation';
import type { Effect } from '../../state/actions/write';
import { joinRecords, type Pair, previewJoin } from '../../state/joins/joins';
import { type Store, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Facts } from '../../ui/Facts';
import { Text } from '../../ui/Text';
import { FormDialog } from '../FormDialog';
import { MovesOrNone } from './MovesOrNone';

type Named = { id: string; name: string };
type Props<Each> = { kept: Each; other: Each; onClose: () => void; onJoined?: () => void };

/** Shows what two records would become, and then makes them one. */
export function JoinDialog({
  kind,
  kept,
  other,
  onClose,
  onJoined,
  children,
}: Props<Named> & { kind: Pair['kind']; children?: (after: Store) => ReactNode }) {
  const { t } = useTranslation();
  const [effect, setEffect] = useState<Effect | null>(null);
  const [keptId, otherId] = [kept.id, other.id];
  useEffect(() => {
    previewJoin({ kind, keptId, otherId }).then(setEffect);
  }, [kind, keptId, otherId]);

  async function join() {
    const joined = await joinRecords(
      { kind, keptId, otherId },
      { text: t('garage.join.done'), name: kept.name },
    );
    if (joined) onJoined?.();
    return joined;
  }

  return (
    <FormDialog
      title={t('garage.join.confirm')}
      saveLabel={t('garage.join.confirm')}
      onSave={effect && join}
      onClose={onClose}
    >
      <Text testID="join-result">{t('garage.join.result', { name: kept.name, other: other.name })}</Text>
      {effect && children?.(effect.store)}
      {effect && <MovesOrNone moves={effect.moves} />}
    </FormDialog>
  );
}

function JoinedKart({ ids, after }: { ids: readonly unknown[]; after: Store }) {
  const { t } = useTranslation();
  const spares = useStore(({ paddock }) => paddock.spares.length);
  const facts = after.paddock.karts.find(({ kart }) => ids.includes(kart?.id));
  if (!facts) return null;
  const { fitted } = standingOf(facts, after.model);
  return (
    <>
      <Facts
        columns={3}
        facts={[
          { label: t('garage.runs'), value: String(facts.runs.length), testID: 'joined-runs' },
          { label: t('garage.join.proofs'), value: String(facts.proofs.length) },
          { label: t('terms.field.mainJet'), value: String(fitted?.mainJet ?? '?') },
        ]}
      />
      {after.paddock.spares.length > spares && <Banner text={t('garage.join.twoEngines')} />}
      {!fitted && <Banner text={t('garage.join.fittedUnknown')} />}
    </>
  );
}

export function JoinKarts(props: Props<Kart>) {
  return (
    <JoinDialog kind="karts" {...props}>
      {(after) => <JoinedKart ids={[props.kept.id, props.other.id]} after={after} />}
    </JoinDialog>
  );
}
