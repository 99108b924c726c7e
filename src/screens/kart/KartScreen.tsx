import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseSource } from '../../core/recommend/source';
import type { Kart, Run } from '../../core/records/kart';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { RouteParams } from '../../core/routes';
import { deleteKart, renameKart, setKnownGood } from '../../state/karts';
import { useModel } from '../../state/model';
import { RECENT_RUNS, useRuns } from '../../state/runs';
import { services } from '../../state/services';
import { useTrusted } from '../../state/trusted';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { KnownGoodChoice } from '../../widgets/KnownGoodChoice';
import { Page } from '../../widgets/Page';
import { engineName, needleText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { FittedDialog } from './FittedDialog';
import { Learning } from './Learning';
import { RunDialog } from './RunDialog';

const RUNS_A_PAGE = 10;

function RunList({ kartId }: { kartId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(RUNS_A_PAGE);
  const [editing, setEditing] = useState<Run | null>(null);
  const runs = useRuns(kartId, Math.max(RECENT_RUNS, count + 1)) ?? [];
  return (
    <>
      {runs.length > 0 && (
        <Panel rows label={t('data.list.runs')}>
          {runs.slice(0, count).map((run) => (
            <Row
              key={run.id}
              tone={run.verdict}
              label={`${t(`terms.verdict.${run.verdict}`)} · ${run.tune.mainJet}`}
              detail={[
                format.dateTime(run.at),
                run.wet && t('logbook.answer.wet'),
                run.lapTimeS && format.quantity('lapTimeS', run.lapTimeS),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setEditing(run)}
              testID="run-row"
            />
          ))}
          {runs.length > count && (
            <Row label={t('board.olderRuns')} onPress={() => setCount(count + RUNS_A_PAGE)} />
          )}
        </Panel>
      )}
      {editing && <RunDialog run={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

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
  const trusted = useTrusted(kartId);
  const runs = useRuns(kartId);
  const [correcting, setCorrecting] = useState(false);
  const kart = trusted?.kart;
  const { navigator } = services();
  if (!kart)
    return (
      <Page title={t('terms.field.kart')}>
        {trusted && <Message icon="search" title={t('board.kartGone')} />}
      </Page>
    );

  const known = kart.fitted?.tune ?? trusted.knownGood;
  return (
    <Page title={kart.name} help="board" testID="kart" aside={runs && <Learning kart={kart} runs={runs} />}>
      <Panel rows>
        <Row
          icon="parts"
          label={t('board.inIt')}
          detail={known ? `${known.mainJet} · ${needleText(known, t)}` : '—'}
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
          onChange={({ id }) => setKnownGood(kartId, id)}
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
        <FittedDialog
          kartId={kartId}
          tune={known ?? chooseSource(kart, trusted, model).tune}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Page>
  );
}
