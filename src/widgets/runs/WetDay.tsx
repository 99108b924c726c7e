import { useMemo, useState } from 'react';
import type { StoredRun } from '../../core/records/run';
import { MAX_WET_JETS } from '../../core/records/team';
import { localDayOf } from '../../core/weekend/localTime';
import { lastWetRuns } from '../../core/weekend/wetRuns';
import { useTranslation } from '../../i18n/useTranslation';
import { setTeamChoices } from '../../state/preferences/preferences';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { useTrack, useWholeRuns } from '../../state/weekend/weekends';
import { Choice } from '../../ui/Choice';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { airSummary } from '../air/airText';
import { FoldedRow } from '../Folded';
import { inOneLine } from '../karts/names';
import { Dialog } from '../Page';
import { useFormat } from '../useFormat';
import { kartTitle, lapText } from './runText';
import { useTrackClock } from './useTrackClock';

function WetOffset() {
  const { t } = useTranslation();
  const wetJets = useStore(({ team }) => team.wetJets);
  const [choosing, setChoosing] = useState(false);
  const inWords = (count: number) => (count === 0 ? t('run.wet.noOffset') : t('run.wet.richer', { count }));
  async function choose(count: number) {
    if (await setTeamChoices({ wetJets: count }, { text: inOneLine(t('run.wet.offset'), inWords(count)) }))
      setChoosing(false);
  }
  return (
    <>
      <FoldedRow
        label={t('run.wet.offset')}
        summary={inWords(wetJets)}
        onOpen={() => setChoosing(true)}
        testID="wet-offset"
      />
      {choosing && (
        <Dialog title={t('run.wet.offset')} onClose={() => setChoosing(false)}>
          <Text>{t('run.wet.why')}</Text>
          <Choice
            hideLabel
            perLine={4}
            label={t('run.wet.offset')}
            options={Array.from({ length: MAX_WET_JETS + 1 }, (_, value) => ({
              value,
              label: value ? `+${value}` : '0',
            }))}
            value={wetJets}
            onChange={choose}
            testID="wetJets"
          />
        </Dialog>
      )}
    </>
  );
}

function WetRun({ name, run }: { name: string; run: StoredRun }) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = localDayOf(run);
  const { verdict, lapTimeS, weather } = run;
  const occasion = inOneLine(
    useTrackClock().days(day, day),
    useTrack(run.trackId)?.name,
    run.gearing,
    run.tyres,
  );
  return (
    <Row
      tone={verdict === 'lean' ? 'lean' : 'ink'}
      label={inOneLine(
        name,
        String(run.mainJet),
        verdict && t(`terms.verdict.${verdict}`),
        lapTimeS !== null && lapText(lapTimeS, format),
      )}
      detail={weather ? `${occasion}\n${airSummary(weather, t, format)}` : occasion}
      onPress={() => services().navigator.open('run', { runId: run.id })}
      testID="wet-run"
    />
  );
}

/** For a wet day: the team's own offset, and what each kart ran the last times that it rained. */
export function WetDay() {
  const { t } = useTranslation();
  const karts = useStore(({ paddock }) => paddock.karts);
  const runs = useWholeRuns(useMemo(() => karts.flatMap(lastWetRuns), [karts])) ?? [];
  return (
    <>
      <WetOffset />
      {runs.length > 0 && (
        <Panel rows label={t('run.wet.last')} testID="wet-runs">
          {karts.flatMap((facts) =>
            runs
              .filter(({ engineId }) => engineId === facts.engine?.id)
              .map((run) => <WetRun key={run.id} name={kartTitle(facts, t)} run={run} />),
          )}
        </Panel>
      )}
    </>
  );
}
