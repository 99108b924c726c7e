import { useTranslation } from '../../i18n/useTranslation';
import { changeCount, type DayPlan } from '../../state/meters/importDay';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { AirSummary } from '../../widgets/air/AirSummary';
import { Moves } from '../../widgets/answer/Moves';
import { placeText } from '../../widgets/here/placeText';
import { useFormat } from '../../widgets/useFormat';

/** What importing the day would do. */
export function Effects({ plan }: { plan: DayPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const karts = useStore((store) => store.karts);
  const { added, moved, runs, leftOut, unusualHpa } = plan;
  const place = placeText(plan.place, format);
  const all = plan.day.readings.length;
  return (
    <>
      {leftOut > 0 && (
        <Banner
          tone="caution"
          title={t('meter.leftOut', { some: format.number(leftOut), all: format.number(all) })}
          text={plan.place.altitudeM === null ? t('meter.noPressure') : t('meter.misfit', { place })}
          testID="meter-left-out"
        />
      )}
      {unusualHpa !== null && (
        <Banner
          tone="caution"
          text={t('meter.unusual', { place, pressure: format.quantity('pressureHpa', unusualHpa) })}
          testID="meter-unusual"
        />
      )}
      <Moves moves={plan.moves} />
      {leftOut < all && (
        <Panel testID="meter-effects">
          {changeCount(plan) === 0 && <Text>{t('meter.nothingNew')}</Text>}
          {added.length > 0 && <Text>{t('meter.adds', { number: added.length })}</Text>}
          {moved.length > 0 && <Text>{t('meter.moves', { number: moved.length })}</Text>}
          {runs.length > 0 && <Text>{t('meter.givesAir', { number: runs.length })}</Text>}
          {runs.map(({ run, weather }) => (
            <Stack key={run.id} gap="none" testID="run-given-air">
              <Text variant="strong">
                {[
                  format.time(new Date(run.atMs).toISOString()),
                  karts.find(({ id }) => id === run.kartId)?.name,
                  run.mainJet,
                  run.verdict && t(`terms.verdict.${run.verdict}`),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              <AirSummary weather={weather} />
            </Stack>
          ))}
        </Panel>
      )}
    </>
  );
}
