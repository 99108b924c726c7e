import { answer } from '../answer/answer';
import { chooseMainJet } from '../answer/mainJet';
import type { Move } from '../answer/moves';
import { withUsableParts } from '../answer/replace';
import { standingOf, withMixture } from '../answer/standing';
import { chooseClip } from '../answer/trim';
import { nameOf, type Paddock } from '../facts/paddock';
import { conditionsOf, jetFor } from '../mixture/richness';
import { baselineTune, type Model } from '../model';
import { availableMainJets } from '../parts/choices';
import type { Reading } from '../records/reading';
import type { FormerFooting } from './karts';

/** Whose jet or clip differs from what release 0.1 said: in the air last entered or, with none, in its proof's. */
export function movesSince(
  former: readonly FormerFooting[],
  { entrants }: Paddock,
  air: Reading | null,
  model: Model,
): Move[] {
  const { law } = model;
  return entrants.flatMap((facts) => {
    const { kart, type } = facts;
    const old = former.find(({ kartId }) => kartId === (kart?.id ?? null));
    if (!old) return [];
    const weather = air ?? standingOf(facts, model).basis.tune.weather;
    const { toRun, mainJet, standing } = answer(facts, { weather }, model);

    const source = withMixture(old.parts ?? baselineTune(type, model), old.mixture, law);
    const today = { ...withUsableParts(source, model), ...facts.fuel, weather };
    const jetOf = (mixture: number) => jetFor(mixture, conditionsOf(today), law);
    // A fitted jet counted as at hand.
    const box = [...availableMainJets(type, model), standing.fitted?.mainJet ?? []]
      .flat()
      .sort((a, b) => a - b);
    const was = chooseMainJet(
      { ideal: jetOf(old.mixture), barredUpTo: jetOf(old.barredUpTo), maxLeanPct: 3 },
      box,
    );

    const moved = (part: Move['part'], from?: number | null, to?: number | null) =>
      from && to && from !== to ? [{ name: nameOf(facts), type, part, from, to }] : [];
    return [
      ...moved('mainJet', was.chosen?.jet ?? was.jetToGet, toRun?.jetting.mainJet ?? mainJet.jetToGet),
      ...moved(
        'clip',
        was.chosen && chooseClip(source, { ...today, mainJet: was.chosen.jet }, model),
        toRun?.jetting.clip,
      ),
    ];
  });
}
