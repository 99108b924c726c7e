import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { engineRequest } from '../../core/recommend/standing';
import type { Kart } from '../../core/records/kart';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { RouteParams } from '../../core/routes';
import { useModel } from '../../state/answers/model';
import { deleteKart, renameKart } from '../../state/karts/karts';
import { services } from '../../state/services';
import { useKnown } from '../../state/trusted';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { KnownGoodChoice } from '../../widgets/KnownGoodChoice';
import { Page } from '../../widgets/Page';
import { engineName, needleText } from '../../widgets/tune/names';
import { useNameKnownGood } from '../../widgets/useNameKnownGood';
import { FittedDialog } from './FittedDialog';
import { Learning } from './Learning';
import { RunList } from './RunList';

function Name({ kart }: { kart: Kart }) {
  const { t } = useTranslation();
  const [name, setName] = useState(kart.name);
  return (
    <TextField
      label={t('terms.field.name')}
      hint={engineName(kart, t)}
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
  const known = useKnown(kartId);
  const nameKnownGood = useNameKnownGood();
  const [correcting, setCorrecting] = useState(false);
  const { kart } = known;
  const { navigator } = services();
  if (!kart)
    return (
      <Page title={t('terms.field.kart')}>
        <Message icon="search" title={t('board.kartGone')} />
      </Page>
    );

  const { fitted, source } = engineRequest(kart, known, model);
  const inKart = fitted ?? known.knownGood;
  return (
    <Page title={kart.name} help="board" testID="kart" aside={<Learning kart={kart} runs={known.runs} />}>
      <Panel rows>
        <Row
          icon="parts"
          label={t('board.inIt')}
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
      <RunList kartId={kartId} />
      <Panel>
        <Name kart={kart} />
        <KnownGoodChoice
          engine={kart}
          kartId={kartId}
          value={kart.knownGoodSetupId}
          onChange={({ id }) => id !== kart.knownGoodSetupId && nameKnownGood(kart, id)}
        />
      </Panel>
      <Button
        kind="danger"
        icon="remove"
        label={t('board.deleteKart')}
        onPress={async () => (await deleteKart(kartId, { text: t('board.kartDeleted') })) && navigator.back()}
        testID="delete-kart"
      />
      {correcting && (
        <FittedDialog kartId={kartId} tune={fitted ?? source.tune} onClose={() => setCorrecting(false)} />
      )}
    </Page>
  );
}
