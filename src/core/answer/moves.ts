import { nameOf, type Paddock } from '../facts/paddock';
import type { Model } from '../model';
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

/** Whose jet or clip differs between two states: in today's air or, with none, in that of its proof. */
export function movesBetween(before: State, after: State, today: Question | null): Move[] {
  const earlier = everyEngine(before.paddock);
  return everyEngine(after.paddock).flatMap((facts) => {
    const { engine, kart, type } = facts;
    const same = earlier.filter((old) =>
      engine ? old.engine?.id === engine.id : !old.engine && isSameType(old.type, type),
    );
    const old = same.find((other) => other.kart?.id === kart?.id) ?? same[0];
    if (!old || (old === facts && before.model === after.model)) return [];
    const question = today ?? { weather: standingOf(old, before.model).basis.tune.weather };
    const [was, is] = [answer(old, question, before.model), answer(facts, question, after.model)];
    return (['mainJet', 'clip'] as const).flatMap((part) => {
      // A fitted part may stay for now although the best one has moved, and that is worth saying too.
      const moves = (['toRun', 'advice'] as const).flatMap((which): Move[] => {
        const [from, to] = [sizeIn(was[which], was, part), sizeIn(is[which], is, part)];
        return from === null || to === null || from === to
          ? []
          : [{ name: nameOf(facts), type, part, from, to }];
      });
      return moves.find(isLeaner) ?? moves[0] ?? [];
    });
  });
}
