import { CHART_AXES } from '../../core/chart/jetChart';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Choice } from '../../ui/Choice';
import { Later } from '../../ui/Later';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { airSummary } from '../../widgets/air/airText';
import { ChangeOver } from '../../widgets/ChangeOver';
import { Blocker } from '../../widgets/here/Blocker';
import { HereAndNow } from '../../widgets/here/HereAndNow';
import { placeText } from '../../widgets/here/placeText';
import { inOneLine } from '../../widgets/karts/names';
import { Page } from '../../widgets/Page';
import { PackLists } from '../../widgets/plan/PackLists';
import { packBlocks } from '../../widgets/plan/packText';
import { SharePitCard } from '../../widgets/plan/SharePitCard';
import { SpanFields } from '../../widgets/plan/SpanFields';
import type { PrintedPage } from '../../widgets/print/page';
import { engineName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { ChartTable } from './ChartTable';
import { printedChart } from './pitCard';
import { useChart } from './useChart';
import type { Subject } from './useChartSubject';
import { usePacking } from './usePacking';

export function Chart({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { place, today, parts, table, warnings, notes, axis, setAxis } = useChart(subject);
  const packing = usePacking(subject.facts, today);
  const title = subject.name || engineName(parts, t);

  function card(): PrintedPage {
    const at = today?.weather.observedAt;
    const air = today && inOneLine(airSummary(today.weather, t, format), at && format.dateTime(at));
    const key = [t('chart.cellKey'), air && t('chart.marked', { air }), table.boxed];
    return {
      title,
      blocks: [
        {
          text: inOneLine(
            engineName(parts, t),
            parts.needle,
            parts.atomizer,
            place && placeText(place, format),
          ),
        },
        ...warnings.map((text) => ({ text, kind: 'warns' as const })),
        printedChart(table),
        { text: key.filter(Boolean).join(' ') },
        ...(packing?.packed ? packBlocks(packing.packed.lists, packing.packed.span, format, t) : []),
        { text: notes.join(' ') },
      ],
    };
  }

  const pack = packing && (
    <Panel label={t('plan.packing')}>
      <SpanFields {...packing.fields} />
      {packing.packed && <PackLists {...packing.packed} />}
    </Panel>
  );
  return (
    <Page
      title={t('chart.title')}
      help="jetChart"
      testID="jet-chart-screen"
      aside={
        <>
          <HereAndNow />
          <Blocker />
          <Stack gap="none">
            <Text variant="heading">{title}</Text>
            {today && <ChangeOver facts={subject.facts} question={today} />}
          </Stack>
          {warnings.length > 0 && <Banner tone="caution" text={warnings.join('\n')} testID="chart-warning" />}
          {wide && pack}
        </>
      }
      footer={<SharePitCard card={card} />}
    >
      {axis && (
        <Choice
          label={t('chart.against')}
          testID="axis"
          options={CHART_AXES.map((value) => ({ value, label: t(`terms.field.${value}`) }))}
          value={axis}
          onChange={setAxis}
          perLine={2}
          compact
          hideLabel
        />
      )}
      <ChartTable chart={table} />
      <Text variant="small" tone="quiet">
        {notes.join(' ')}
      </Text>
      {!wide && <Later>{pack}</Later>}
    </Page>
  );
}
