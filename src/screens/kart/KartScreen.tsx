import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { standingOf } from '../../core/answer/standing';
import type { Kart } from '../../core/records/kart';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { RouteParams } from '../../core/routes';
import { useKartFacts } from '../../state/answers/facts';
import { useModel } from '../../state/answers/model';
import { deleteKart, renameKart } from '../../state/karts/karts';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { KnownGoodChoice } from '../../widgets/KnownGoodChoice';
import { FittedDialog } from '../../widgets/karts/FittedDialog';
import { Page } from '../../widgets/Page';
import { needleText } from '../../widgets/tune/names';
import { useNameKnownGood } from '../../widgets/useNameKnownGood';
import { Learning } from './Learning';
import { RunList } from './RunList';

function Name({ kart }: { kart: Kart }) {
  const { t } = useTranslation();
  const [name, setName] = useState(kart.name);
  return (
    <TextField
      label={t('terms.field.name')}
      value={name}
      onChange={(next) => {
        setName(next);
        if (next.trim()) renameKart(kart.id, next);
      }}
      maxLength={TEXT_LIMITS.name}
      testID="name"
    />
  );
}

export function KartScreen({ kartId }: RouteParams['kart']) {
  const { t } = useTranslation();
  const model = useModel();
  const facts = useKartFacts(kartId);
  const nameKnownGood = useNameKnownGood();
  const [correcting, setCorrecting] = useState(false);
  const kart = facts?.kart;
  const { navigator } = services();
  if (!kart)
    return (
      <Page title={t('terms.field.kart')}>
        <Message icon="search" title={t('garage.gone')} />
      </Page>
    );

  const { fitted: inKart, proof } = standingOf(facts, model);
  return (
    <Page
      title={kart.name}
      help="board"
      testID="kart"
      aside={<Learning facts={facts} engineId={kart.engineId} />}
    >
      <Panel rows>
        <Row
          icon="parts"
          label={t('garage.fitted.title')}
          detail={inKart ? `${inKart.mainJet} · ${needleText(inKart, t)}` : '—'}
          onPress={() => setCorrecting(true)}
          testID="correct-fitted"
        />
        <Row
          icon="chart"
          label={t('setup.jetChart')}
          onPress={() => navigator.open('jetChart', { kartId })}
          testID="open-jet-chart"
        />
        <Row
          icon="add"
          label={t('home.new')}
          onPress={() => navigator.open('wizard', { kartId })}
          testID="new-kart-setup"
        />
      </Panel>
      <RunList engineId={kart.engineId} />
      <Panel>
        <Name kart={kart} />
        <KnownGoodChoice
          engine={facts.type}
          kartId={kartId}
          value={proof?.setupId ?? null}
          onChange={({ id }) => id !== proof?.setupId && nameKnownGood(kart, id)}
        />
      </Panel>
      <Button
        kind="danger"
        icon="remove"
        label={t('garage.kart.delete')}
        onPress={async () =>
          (await deleteKart(kartId, { text: t('garage.kart.deleted') })) && navigator.back()
        }
        testID="delete-kart"
      />
      {correcting && <FittedDialog facts={facts} name={kart.name} onClose={() => setCorrecting(false)} />}
    </Page>
  );
}
