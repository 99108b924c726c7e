import assert from 'node:assert/strict';
import { type Answer, answer, answerJet, type Question } from '../../../core/answer/answer';
import { judge } from '../../../core/answer/judge';
import { standingOf } from '../../../core/answer/standing';
import { type EngineFacts, factsFor, nameOf, setupOf } from '../../../core/facts/paddock';
import type { Model } from '../../../core/model';
import { isSameType, tuneOf } from '../../../core/records/pick';
import type { Reading } from '../../../core/records/reading';
import type { FuelFigures } from '../../../core/records/tune';
import { todaysQuestion } from '../../here/question';
import { deleteRun, logOuting } from '../../runs/runs';
import { services } from '../../services';
import { readStore, type Store, useStore } from '../../store';
import { AIR, SAID, TUNE } from '../../testing/season';
import type { Rule } from './sequences';

const AIRS = [AIR, { ...AIR, temperatureC: 36, pressureHpa: 940 }];

export const everyAnswer = ({ paddock, model }: Store) =>
  paddock.entrants.flatMap((facts) => AIRS.map((weather) => answer(facts, { weather }, model)));

/** The full-throttle mixture by the manual's formulas, worked out apart from the code under test. */
function mixture(
  { mainJet, weather }: { mainJet: number; weather: Reading | null },
  fuel: FuelFigures | undefined,
  { law }: Model,
): number {
  assert(weather?.kind === 'measured' && weather.pressureKind === 'local' && fuel);
  const { temperatureC: t, humidityPct, pressureHpa } = weather;
  const vapour = (humidityPct / 100) * 6.1078 * 10 ** ((7.5 * t) / (t + 237.3));
  const density = ((pressureHpa - vapour) / 287.05 + vapour / 461.5) / (t + 273.15);
  const ethanol = (0.00789 * (fuel.ethanolPercent ?? 0)) / fuel.fuelDensity;
  const k = law === 'classic' ? 1 : 0.5;
  return (
    (mainJet ** 2 * (fuel.fuelDensity / density) ** k * (14.7 - 5.7 * ethanol)) / (100 + fuel.oilPercent)
  );
}

const sameFactsSameAnswer: Rule = {
  async afterEach({ after: { store } }) {
    assert.deepEqual(everyAnswer(store), everyAnswer(await readStore(services().db)));
    for (const facts of store.paddock.entrants) {
      const { toRun, advice } = answer(facts, { weather: AIR }, store.model);
      const forSetup = factsFor(store.paddock, { ...facts.type, kartId: facts.kart?.id });
      assert.deepEqual(
        answer(forSetup, { weather: AIR, entered: TUNE }, store.model).advice?.jetting,
        advice?.jetting,
      );
      assert.equal(answerJet(facts, { weather: AIR }, store.model).jet, toRun?.jetting.mainJet ?? null);
    }
  },
  async atEnd() {
    const before = useStore.getState();
    for (const facts of before.paddock.karts) {
      const details = {
        id: services().newId(),
        trackId: null,
        weather: AIR,
        verdict: 'lean',
        at: '2026-06-01T10:00:00.000Z',
      } as const;
      assert(await logOuting([{ facts, name: '', parts: { ...TUNE, mainJet: 140 }, details }], SAID));
      assert(await deleteRun(details.id, SAID));
    }
    assert.deepEqual(everyAnswer(useStore.getState()), everyAnswer(before));
  },
};

const leanMarksHold: Rule = {
  afterEach({
    after: {
      store: { paddock, model },
      stored: { records },
    },
  }) {
    for (const facts of paddock.karts) {
      const runs = records.runs
        .map(({ fact }) => fact)
        .filter(
          (run) =>
            run.engineId === facts.engine?.id &&
            isSameType(run, facts.type) &&
            run.weather?.caveats.length === 0 &&
            run.verdict,
        )
        .map((run) => ({
          ...run,
          mixture: mixture(run, records.fuels.find(({ fact }) => fact.id === run.fuelId)?.fact, model),
        }));
      const good = runs.filter(({ verdict, wet }) => verdict !== 'lean' && !wet);
      const marks = runs.filter(
        (lean) =>
          lean.verdict === 'lean' &&
          !good.some(
            (run) =>
              run.mixture <= lean.mixture * 1.000001 && run.at >= lean.at && run.entered >= lean.entered,
          ),
      );
      const answers = AIRS.flatMap((weather) =>
        [null, { ...TUNE, ...facts.type, name: '', advised: null }].map((from) =>
          answer(facts, { weather, from }, model),
        ),
      );
      for (const { tune } of answers.flatMap(({ toRun, advice }) => [toRun ?? [], advice ?? []].flat())) {
        for (const mark of marks)
          assert(mixture(tune, tune, model) > 1.01 * mark.mixture, `${tune.mainJet} is barred`);
      }
    }
  },
};

const leanerIsSaid: Rule = {
  afterEach({ before: { store: before }, after: { store: after }, notice, name }) {
    const isSame = (a: EngineFacts, b: EngineFacts) =>
      a.kart?.id === b.kart?.id && a.engine?.id === b.engine?.id && isSameType(a.type, b.type);
    for (const facts of after.paddock.entrants) {
      const old = before.paddock.entrants.find((other) => isSame(other, facts));
      if (!old) continue;
      const question: Question = todaysQuestion(after) ?? {
        weather: standingOf(old, before.model).basis.tune.weather,
      };
      const [was, is] = [
        answer(old, question, before.model).toRun,
        answer(facts, question, after.model).toRun,
      ];
      for (const part of ['mainJet', 'clip'] as const) {
        if (!was || !is || is.jetting[part] >= was.jetting[part]) continue;
        const said = notice?.leaner?.map((move) => `${move.name} ${move.part} ${move.from} ${move.to}`);
        assert(
          said?.includes(`${nameOf(facts)} ${part} ${was.jetting[part]} ${is.jetting[part]}`),
          `${name} leaned in silence`,
        );
      }
    }
  },
};

const copiesAreWarnedOf: Rule = {
  afterEach({
    after: {
      store: { paddock, model, fuels },
      stored,
    },
  }) {
    const gravity = ({
      warnings,
      markedLean,
    }: Pick<NonNullable<Answer['advice']>, 'warnings' | 'markedLean'>) =>
      Math.max(
        markedLean ? 2 : 0,
        ...warnings.map(({ level }) => ['note', 'caution', 'danger'].indexOf(level)),
      );
    for (const { fact } of stored.records.setups) {
      const setup = setupOf(fact, fuels, paddock.reference);
      const facts = factsFor(paddock, setup);
      const { advice } = answer(facts, { weather: setup.weather, fuel: setup, from: setup }, model);
      const { proof, basis } = standingOf(facts, model);
      for (const judged of [{ ...judge(setup, facts, model), tune: setup }, advice ?? []].flat()) {
        const { tune } = judged;
        const leanPct =
          100 * (1 - mixture(tune, tune, model) / mixture(basis.tune, basis.tune, model)) - (proof ? 0 : 9);
        assert(
          gravity(judged) >= Number(leanPct > 3.01) + Number(leanPct > 6.01),
          `${leanPct}% lean is not warned of`,
        );
        assert(
          gravity(judged) >= gravity(judge(tuneOf(tune), facts, model)),
          'It is milder than if typed by hand',
        );
      }
    }
  },
};

const baselinesMoveNoProof: Rule = {
  afterEach({
    after: {
      store: { paddock, model },
    },
  }) {
    const senior = model.presets['rotax-senior'];
    const evo = senior.evo && { ...senior.evo, jetting: { ...senior.evo.jetting, mainJet: 125 } };
    const changed = { ...model, presets: { ...model.presets, 'rotax-senior': { ...senior, evo } } };
    for (const facts of paddock.entrants.filter((facts) => standingOf(facts, model).proof)) {
      for (const weather of AIRS) {
        const [was, is] = [model, changed].map((each) => answer({ ...facts }, { weather }, each));
        assert.deepEqual([is?.mainJet.ideal, is?.toRun?.jetting], [was?.mainJet.ideal, was?.toRun?.jetting]);
      }
    }
  },
};

export const ANSWER_RULES = {
  'the same facts give the same answer, however they came about': sameFactsSameAnswer,
  'no answer is barred by a standing lean mark': leanMarksHold,
  'an answer gets leaner only through an action that says so': leanerIsSaid,
  'a copy or an adaptation is warned of as if it were typed by hand': copiesAreWarnedOf,
  'changing a baseline moves no answer that rests on a proof': baselinesMoveNoProof,
};
