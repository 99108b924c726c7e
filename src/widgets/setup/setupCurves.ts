import type { TFunction } from 'i18next';
import type { Setup } from '../../core/records/setup';
import { PEN_COUNT } from '../../ui/chart/lines';
import type { Curve } from '../mixture/MixtureGraph';
import { setupName } from './setupName';

/** The reference in bold, then as many of the others as there are pens, lettered from A. */
export function setupCurves(reference: Setup | null, setups: readonly Setup[], t: TFunction): Curve[] {
  const curve = (setup: Setup) => ({ key: setup.id, name: setupName(setup, t), tune: setup });
  const others = setups
    .filter(({ id }) => id !== reference?.id)
    .slice(0, PEN_COUNT)
    .map((setup, pen) => ({ ...curve(setup), pen, tag: 'ABCDEFG'.charAt(pen) }));
  return reference ? [{ ...curve(reference), pen: 'bold', tag: 'R' }, ...others] : others;
}
