import { standingOf } from '../../core/answer/standing';
import type { EngineFacts } from '../../core/facts/paddock';
import { useModel } from '../../state/answers/model';
import { Plate } from '../../ui/Plate';

export function FittedPlate({ facts }: { facts: EngineFacts }) {
  return <Plate plain size="small" value={String(standingOf(facts, useModel()).fitted?.mainJet ?? '?')} />;
}
