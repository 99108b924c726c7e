import { TEXT_LIMITS } from '../records/ranges';
import { readField } from '../typing/readField';
import { canonicalPartName } from './names';

/** A part as the user typed it for a list: a catalogue spelling, or a size. Null if it is neither. */
export function readPart(
  kind: 'needle' | 'atomizer' | 'mainJet' | 'idleJet' | 'floatWeight',
  text: string,
): string | number | null {
  if (kind === 'needle' || kind === 'atomizer') {
    const name = canonicalPartName(text);
    return name && name.length <= TEXT_LIMITS.part ? name : null;
  }
  const reading = readField(kind, text, 'metric');
  return reading.ok ? reading.value : null;
}
