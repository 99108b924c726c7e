import { kartAnswer, loggerKey } from '../../core/loggers/matching/answers';
import { awaitsDate, NEW_RUN } from '../../core/loggers/matching/match';
import { UNIT_SYSTEMS } from '../../core/records/preferences';
import { unitOf } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import type { FilePlan } from '../../state/loggers/importFiles';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { fleetOf } from '../../widgets/karts/names';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';
import type { Answer } from './useImport';
import { runLine } from './wording';

export type FileProps = { plan: FilePlan; answer: Answer };

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  label: `${unitOf('maxSpeedKmh', value).symbol}, ${unitOf('exhaustTempC', value).symbol}`,
}));

/** The questions that a file leaves open or, with `all`, those that are settled too. */
export function Questions({ plan, answer, all }: FileProps & { all?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const karts = useStore((store) => store.karts);
  const isBike = useStore(({ paddock }) => fleetOf(paddock.karts) === 'bike');
  const { file, opened, kart, starts, start, options, run, probes, unitsGuessed } = plan;
  const waiting = plan.state === 'waiting';
  const needsDate = waiting && awaitsDate(plan);
  return (
    <>
      {karts.length > 1 && (all || (waiting && !kart)) && (
        <Choice
          compact
          label={t(isBike ? 'loggers.whichBike' : 'loggers.whichKart')}
          options={karts.map(({ id, name }) => ({ value: id, label: name }))}
          value={kart?.id ?? null}
          onChange={(kartId) =>
            answer(plan, { karts: kartAnswer(file, kartId) }, { kartId, runId: undefined })
          }
          testID="which-kart"
        />
      )}
      {starts.length > 1 && (all || needsDate) && (
        <Choice
          compact
          label={t('loggers.whichDay')}
          options={starts.map(({ order, at }) => ({ value: order, label: format.date(at) }))}
          value={start?.order ?? null}
          onChange={(dateOrder) => answer(plan, { dateOrder }, { runId: undefined })}
          testID="dateOrder"
        />
      )}
      {kart && opened.inOtherUnits && (all || unitsGuessed) && (
        <Choice
          compact
          label={t('loggers.whichUnits')}
          options={UNIT_OPTIONS}
          value={file.assumedUnits}
          onChange={(units) => answer(plan, { units: { [loggerKey(file, kart.id)]: units } })}
          testID="which-units"
        />
      )}
      {probes
        .filter(({ role }) => kart && (all || !role))
        .map(({ key, channel, peakC, choices, role }) => (
          <Choice
            key={key}
            compact
            label={t('loggers.whichProbe', { channel, peak: format.quantity('waterTempC', peakC) })}
            options={choices.map((value) => ({ value, label: t(`loggers.role.${value}`) }))}
            value={role}
            onChange={(value) => answer(plan, { roles: { [key]: value } })}
            testID="which-probe"
          />
        ))}
      {!needsDate && options.length > 0 && (all || waiting) && (
        <Choice
          compact
          perLine={1}
          label={t('loggers.whichRun')}
          options={[
            ...options.map((each) => ({ value: each.id, label: runLine(each, clock, t) })),
            { value: NEW_RUN, label: t(start ? 'loggers.state.made' : 'loggers.madeNow') },
          ]}
          value={run === NEW_RUN ? run : (run?.id ?? null)}
          onChange={(runId) => answer(plan, {}, { runId })}
          testID="which-run"
        />
      )}
    </>
  );
}
