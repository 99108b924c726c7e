import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer } from '../../core/answer/answer';
import { CHART_AXES, type ChartAxis, jetChart, type MeasuredRequest } from '../../core/chart/jetChart';
import { packList } from '../../core/chart/packList';
import { clampToRange, inRange } from '../../core/units/quantities';
import { postNotice } from '../../state/actions/notices';
import { useModel } from '../../state/answers/model';
import { services } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Later } from '../../ui/Later';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { ChangeOver } from '../../widgets/ChangeOver';
import { Page } from '../../widgets/Page';
import { engineName } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import { ChartTable } from './ChartTable';
import { Packing, type TypedRange } from './Packing';
import { pitCardHtml } from './pitCard';
import { basisText, chartText, markedText, packText, warningTexts } from './wording';

/** From a cold morning to a hot afternoon, on either side of the reading. */
const DAY_SWING_C = 10;

/** File systems count bytes, and a name in another script takes several a letter. */
const FILE_NAME_LENGTH = 50;

const rangeAround = (temperatureC: number): TypedRange => ({
  coldest: clampToRange('temperatureC', Math.round(temperatureC) - DAY_SWING_C),
  hottest: clampToRange('temperatureC', Math.round(temperatureC) + DAY_SWING_C),
});

const isTemperature = (value: number | null): value is number =>
  value !== null && inRange('temperatureC', value);

type Props = { name: string; request: MeasuredRequest };

export function Chart({ name, request }: Props) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const wide = useWide();
  const [axis, setAxis] = useState<ChartAxis>('pressureHpa');
  const [typedRange, setRange] = useState<TypedRange | null>(null);
  const [busy, run] = useBusy();

  const { table, warnings, parts } = useMemo(() => {
    const chart = jetChart(request, axis, format.units, model);
    const today = answer(request.facts, request, model);
    return {
      table: chartText(chart, request.weather, format, t),
      warnings: warningTexts(chart, request.weather, today, t),
      parts: today.advice?.tune ?? today.basis.tune,
    };
  }, [request, axis, format, model, t]);

  const range = typedRange ?? rangeAround(request.weather.temperatureC);
  const { coldest, hottest } = range;
  const packing =
    isTemperature(coldest) && isTemperature(hottest)
      ? packText(packList(request, [coldest, hottest], model), [coldest, hottest], format, t)
      : null;
  const title = name || engineName(parts, t);
  const subtitle = [engineName(parts, t), parts.needle, parts.atomizer].join(' · ');
  const marked = markedText(request.weather, format, t);
  const basis = basisText(request, answer(request.facts, request, model), model.law, format, t);

  async function share() {
    const notes = [marked, packing?.pack, packing?.missing, ...basis].filter(
      (note) => typeof note === 'string',
    );
    const text = pitCardHtml({ language: i18n.language, title, subtitle, chart: table, warnings, notes });
    try {
      await services().files.share({
        name: `${t('chart.fileName', { name: title.slice(0, FILE_NAME_LENGTH) })}.html`,
        mimeType: 'text/html',
        text,
      });
    } catch {
      postNotice({ text: t('chart.shareFailed') }, { tone: 'error' });
    }
  }

  const pack = <Packing range={range} onChange={setRange} text={packing} />;
  return (
    <Page
      title={t('chart.title')}
      help="jetChart"
      testID="jet-chart-screen"
      aside={
        <>
          <Panel>
            <Stack gap="xs">
              <Text variant="heading">{title}</Text>
              <Text variant="small" tone="quiet" testID="chart-air">
                {marked}
              </Text>
              <ChangeOver facts={request.facts} question={request} />
            </Stack>
          </Panel>
          {warnings.length > 0 && <Banner tone="caution" text={warnings.join('\n')} testID="chart-warning" />}
          {wide && pack}
        </>
      }
      footer={
        <Button
          kind="primary"
          icon="share"
          label={t('chart.share')}
          onPress={() => run(share)}
          disabled={busy}
          testID="share-pit-card"
        />
      }
    >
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
      <ChartTable chart={table} />
      <Text variant="small" tone="quiet">
        {basis.join(' ')}
      </Text>
      {!wide && <Later>{pack}</Later>}
    </Page>
  );
}
