import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import type { Kart } from '../records/kart';

/** Who is filled from the team's can: the karts or, with none, the bikes. A bike may inject its oil, and a kart never does. */
export function sharingFuel(team: readonly EngineFacts[], model: Model): Kart[] {
  const karts = team.filter(({ type }) => model.presets[type.presetId].family !== 'aprilia');
  return (karts.length > 0 ? karts : team).flatMap(({ kart }) => kart ?? []);
}
