import type { StoredRun } from '../../core/records/run';
import { airOf, runIn } from '../../core/weekend/review';
import { airSummary } from '../../widgets/air/airText';
import { inOneLine } from '../../widgets/karts/names';
import type { Cell, PrintedPage } from '../../widgets/print/page';
import { kartTitle } from '../../widgets/runs/runText';
import { chartsOf, type Plotted, type Words } from './charts';
import { cellWords, outingWords } from './wording';

const lines = (...texts: string[]) => texts.filter(Boolean).join('\n');

export function weekendPage(
  title: string,
  { lanes, outings, readings }: Plotted,
  doubted: ReadonlySet<string>,
  { t, format, clock }: Words,
): PrintedPage {
  function cellOf(run: StoredRun | undefined): Cell {
    if (!run) return {};
    const inDoubt = doubted.has(run.id);
    const { verdictText, lap } = cellWords(run, inDoubt, format, t);
    const exhaust = run.exhaustTempC === null ? '' : format.quantity('exhaustTempC', run.exhaustTempC);
    return {
      figure: String(run.mainJet),
      text: lines(verdictText, lap, exhaust),
      marks: [inDoubt && 'boxed', (inDoubt || run.verdict === 'lean') && 'warns'],
    };
  }
  const rows = outings.map((outing) => {
    const weather = airOf(outing);
    return [
      {
        text: lines(
          `${clock.weekday(outing.day)} ${clock.time(outing)}`,
          inOneLine(...outingWords(outing, t)),
        ),
      },
      { text: weather && airSummary(weather, t, format) },
      ...lanes.map((lane) => cellOf(runIn(outing, lane))),
    ];
  });
  const headings = [
    t('logbook.field.outing'),
    t('setup.air'),
    ...lanes.map(({ facts }) => kartTitle(facts, t)),
  ];
  return {
    title,
    blocks: [{ headings, widths: [1.2, 1.4, ...lanes.map(() => 1)], rows }],
    charts: chartsOf({ lanes, outings, readings }, { t, format, clock })?.all,
  };
}
