import { heirsIn, type Revision } from '../facts/kinds';
import { type EngineFacts, nameOf, type Paddock } from '../facts/paddock';
import type { Model } from '../model';
import { goingWithout } from '../parts/shortage';
import { isSameType } from '../records/pick';
import type { EngineType } from '../records/tune';
import { type Advice, type Answer, answer, type Question } from './answer';
import { standingOf } from './standing';

/** An engine's answer before and after an action, in the same air. `name` may be empty. */
export type Move = { name: string; type: EngineType; part: 'mainJet' | 'clip'; from: number; to: number };

export const isLeaner = ({ from, to }: Move) => to < from;

type State = { paddock: Paddock; model: Model };

const everyEngine = ({ entrants, spares }: Paddock) => [
  ...entrants,
  ...spares.filter(({ engine }) => !engine?.retired),
];

const sizeIn = (advice: Advice | null, { mainJet }: Answer, part: Move['part']) =>
  advice?.jetting[part] ?? (part === 'mainJet' ? mainJet.jetToGet : null);

/** An engine on one side of an action. */
type Side = { facts: EngineFacts; model: Model } & Pick<Question, 'jetInstead'>;

function sidesIn({ paddock, model }: State, today: Question | null) {
  const short = goingWithout(paddock.entrants, today, model);
  return (facts: EngineFacts): Side => ({ facts, model, jetInstead: short.get(facts)?.jetInstead });
}

function movesOf(before: Side, after: Side, today: Question | null): Move[] {
  const { facts } = after;
  if (before.facts === facts && before.model === after.model && before.jetInstead === after.jetInstead)
    return [];
  const question = today ?? { weather: standingOf(before.facts, before.model).basis.tune.weather };
  const answerOn = ({ facts, model, jetInstead }: Side) => answer(facts, { ...question, jetInstead }, model);
  const [was, is] = [answerOn(before), answerOn(after)];
  return (['mainJet', 'clip'] as const).flatMap((part) => {
    // A fitted part may stay for now although the best one has moved, and that is worth saying too.
    const moves = (['toRun', 'advice'] as const).flatMap((which): Move[] => {
      const [from, to] = [sizeIn(was[which], was, part), sizeIn(is[which], is, part)];
      return from === null || to === null || from === to
        ? []
        : [{ name: nameOf(facts), type: facts.type, part, from, to }];
    });
    return moves.find(isLeaner) ?? moves[0] ?? [];
  });
}

/** Whose jet or clip these revisions have moved: in today's air or, with none, in that of its proof. */
export function movesBetween(
  before: State,
  after: State,
  revisions: readonly Revision[],
  today: Question | null,
): Move[] {
  const heirOf = heirsIn(revisions);
  const engines = everyEngine(after.paddock);
  const [sideBefore, sideAfter] = [sidesIn(before, today), sidesIn(after, today)];
  return everyEngine(before.paddock).flatMap((old) => {
    const ids = old.engine && [old.engine.id, heirOf('engines', old.engine.id)];
    const same = engines.filter(({ engine, type }) =>
      engine ? ids?.includes(engine.id) : !ids && isSameType(old.type, type),
    );
    const facts = same.find(({ kart }) => kart?.id === old.kart?.id) ?? same[0];
    return facts ? movesOf(sideBefore(old), sideAfter(facts), today) : [];
  });
}
