import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPARED, type JetStep, type JetTest, jetTestsIn } from '../../core/weekend/jetTests';
import { type Lane, quickestOf } from '../../core/weekend/review';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { inOneLine } from '../../widgets/karts/names';
import { Dialog } from '../../widgets/Page';
import { kartTitle, lapText } from '../../widgets/runs/runText';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';
import { Fine } from './GridCell';
import { cellWords, jetsText, stepWords } from './wording';

/** Five columns cannot give way. */
const TABLE_TEXT_SCALE = 1.15;

type Doubts = { doubted: ReadonlySet<string> };

function Figures({ runs, doubted }: Pick<JetTest, 'runs'> & Doubts) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const quickest = quickestOf(runs);
  return (
    <Panel rows>
      <View style={styles.line}>
        <Fine strong maxScale={TABLE_TEXT_SCALE} style={styles.column}>
          {t('weekend.test.jet')}
        </Fine>
        {COMPARED.map((figure) => (
          <View key={figure} style={styles.column}>
            <Fine strong maxScale={TABLE_TEXT_SCALE}>
              {t(`run.column.${figure}`)}
            </Fine>
            <Fine tone="quiet" maxScale={TABLE_TEXT_SCALE}>
              {format.symbol(figure)}
            </Fine>
          </View>
        ))}
      </View>
      {runs.map((run) => (
        <View key={run.id} accessible style={styles.run} testID="test-run">
          <Inline gap="none">
            <Text variant="figure" centred style={styles.column}>
              {run.mainJet}
            </Text>
            {COMPARED.map((figure) => {
              const value = run[figure];
              const isLap = figure === 'lapTimeS';
              return (
                <Text
                  key={figure}
                  variant={isLap && run === quickest ? 'smallStrong' : 'small'}
                  centred
                  maxScale={TABLE_TEXT_SCALE}
                  style={styles.column}
                >
                  {value === null ? '–' : isLap ? lapText(value, format) : format.bare(figure, value)}
                </Text>
              );
            })}
          </Inline>
          <Fine
            centred={false}
            tone={doubted.has(run.id) ? 'lean' : (run.verdict ?? 'quiet')}
            style={styles.about}
          >
            {inOneLine(
              cellWords(run, doubted.has(run.id), format, t).verdictText,
              clock.time(run),
              run.wet && t('today.wet'),
              run.gearing,
              run.tyres,
            )}
          </Fine>
        </View>
      ))}
    </Panel>
  );
}

function Step({ step, doubted }: { step: JetStep } & Doubts) {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const { result, scatter, also } = stepWords(step, useFormat(), t);
  return (
    <Stack gap="none" style={styles.step} testID="test-step">
      <Inline wrap>
        <Text variant="figure">{`${step.from.mainJet} → ${step.to.mainJet}`}</Text>
        <Text variant="small" tone="quiet">
          {clock.time(step.to)}
        </Text>
      </Inline>
      <Text variant="smallStrong">{result}</Text>
      {also ? <Flag tone="caution" text={also} /> : null}
      {scatter ? (
        <Text variant="small" tone={step.withinScatter ? 'caution' : 'quiet'}>
          {scatter}
        </Text>
      ) : null}
      {doubted.has(step.to.id) && <Flag tone="lean" text={t('run.doubt.title')} />}
    </Stack>
  );
}

/** Each day on which a kart ran more than one jet, and its runs side by side. */
export function JetTests({ lanes, doubted }: { lanes: readonly Lane[] } & Doubts) {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const [openKey, setOpenKey] = useState<string>();
  const tests = lanes.flatMap(({ id, facts, runs }) =>
    jetTestsIn(runs).map((test) => ({
      ...test,
      key: `${id} ${test.day}`,
      title: inOneLine(kartTitle(facts, t), clock.day(test.day)),
    })),
  );
  const opened = tests.find(({ key }) => key === openKey);
  if (tests.length === 0) return null;
  return (
    <>
      <Panel rows label={t('weekend.test.title')}>
        {tests.map((test) => (
          <Row
            key={test.key}
            label={test.title}
            detail={jetsText(test)}
            onPress={() => setOpenKey(test.key)}
            testID="jet-test"
          />
        ))}
      </Panel>
      {opened && (
        <Dialog title={opened.title} onClose={() => setOpenKey(undefined)} testID="jet-comparison">
          <Figures runs={opened.runs} doubted={doubted} />
          <Panel rows label={t('weekend.test.steps')}>
            {opened.steps.map((step) => (
              <Step key={step.to.id} step={step} doubted={doubted} />
            ))}
          </Panel>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingVertical: SPACE.xs },
  column: { flex: 1 },
  run: { paddingVertical: SPACE.xs },
  about: { paddingHorizontal: SPACE.m },
  step: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});
