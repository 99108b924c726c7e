import { Fragment, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { StoredRun } from '../../core/records/run';
import type { Outing } from '../../core/weekend/outings';
import { type Lane, quickestOf, type Review, runIn } from '../../core/weekend/review';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { COLUMN_WIDTH, PAGE_WIDTH, RADIUS, SPACE, themedStyles, useWide } from '../../ui/theme';
import { FiguresDialog } from '../../widgets/runs/FiguresDialog';
import { kartTitle } from '../../widgets/runs/runText';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';
import { EmptyCell, Fine, GRID_TEXT_SCALE, GridCell } from './GridCell';
import { cellWords, outingWords } from './wording';

const HEAD_WIDTH = 70;
const CELL_WIDTH = 56;
const OUTINGS_A_PAGE = 40;

const keyOf = ({ runs }: Outing<StoredRun>) => runs[0]?.id;

type Props = Review & { doubted: ReadonlySet<string> };

function Table({
  lanes,
  outings,
  doubted,
  scale,
  onFigures,
}: Props & { scale: number; onFigures: (key?: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const styles = useStyles();
  const head = [styles.head, { width: HEAD_WIDTH * scale }];
  const quickest = lanes.map(({ runs }) => quickestOf(runs));

  function cell(outing: Outing<StoredRun>, lane: Lane) {
    const run = runIn(outing, lane);
    if (!run) return <EmptyCell key={lane.id} />;
    return (
      <GridCell
        key={lane.id}
        where={`${kartTitle(lane.facts, t)}, ${clock.time(run)}`}
        jet={run.mainJet}
        verdict={run.verdict}
        doubted={doubted.has(run.id)}
        quickest={quickest.includes(run)}
        {...cellWords(run, doubted.has(run.id), format, t)}
        onPress={() => services().navigator.open('run', { runId: run.id })}
      />
    );
  }

  // Each day has the names again, so that they are never far above a figure.
  const names = (day: number) => (
    <View style={[styles.line, styles.names]} testID="grid-day">
      <View style={head}>
        <Fine strong tone="ground">
          {clock.day(day)}
        </Fine>
      </View>
      {lanes.map(({ id, facts }) => (
        <Fine key={id} strong tone="ground" numberOfLines={3} style={styles.name}>
          {kartTitle(facts, t)}
        </Fine>
      ))}
    </View>
  );

  return (
    <View style={styles.table}>
      {outings.map((outing, at) => (
        <Fragment key={keyOf(outing)}>
          {outing.day !== outings[at - 1]?.day && names(outing.day)}
          <View style={[styles.line, styles.ruled]} testID="grid-outing">
            <Tap style={head} onPress={() => onFigures(keyOf(outing))} testID="outing-figures">
              <Fine strong>{clock.time(outing)}</Fine>
              {outingWords(outing, t).map((word) => (
                <Fine key={word} tone="quiet">
                  {word}
                </Fine>
              ))}
              <Icon name="edit" tone="quiet" size={14} />
            </Tap>
            {lanes.map((lane) => cell(outing, lane))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** Karts across and outings down. Karts that do not fit go in a second table, so nothing scrolls sideways. */
export function Grid({ lanes, outings, doubted }: Props) {
  const { t } = useTranslation();
  const [count, setCount] = useState(OUTINGS_A_PAGE);
  const [openKey, setOpenKey] = useState<string>();
  const opened = outings.find((outing) => keyOf(outing) === openKey);
  const scale = Math.min(useTextScale(), GRID_TEXT_SCALE);
  const { width } = useWindowDimensions();
  const room = (useWide() ? Math.min(width, PAGE_WIDTH) / 2 : Math.min(width, COLUMN_WIDTH)) - 2 * SPACE.m;
  const tables = Math.ceil(lanes.length / Math.max(1, Math.floor((room / scale - HEAD_WIDTH) / CELL_WIDTH)));
  const each = Math.ceil(lanes.length / tables);
  return (
    <Stack gap="s" testID="grid">
      {Array.from({ length: tables }, (_, at) => lanes.slice(at * each, (at + 1) * each)).map((some) => (
        <Table
          key={some[0]?.id}
          lanes={some}
          outings={outings.slice(0, count)}
          doubted={doubted}
          scale={scale}
          onFigures={setOpenKey}
        />
      ))}
      {outings.length > count && (
        <Button
          compact
          icon="expand"
          label={t('weekend.moreOutings')}
          onPress={() => setCount(count + OUTINGS_A_PAGE)}
        />
      )}
      <Text variant="small" tone="quiet">
        {t('weekend.gridHint')}
      </Text>
      {opened && <FiguresDialog outing={opened} lanes={lanes} onClose={() => setOpenKey(undefined)} />}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  table: {
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colours.hairline },
  names: { alignItems: 'center', paddingVertical: SPACE.xs, backgroundColor: colours.ink },
  name: { flex: 1, borderLeftWidth: 1, borderColor: colours.outline },
  head: { alignItems: 'center', justifyContent: 'center', paddingVertical: 2 },
}));
