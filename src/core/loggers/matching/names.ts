import { fold } from '../../text/words';
import type { LoggerFile } from '../readLoggerFile';
import { type Answers, kartKeys, trackKey } from './answers';

type Named = { id: string; name: string };

const SAYS_NOTHING = /^(?:kart|karting|bike|moto|n|no|nr)$/;

const wordsIn = (name: string) =>
  fold(name)
    .split(' ')
    .filter((word) => word && !SAYS_NOTHING.test(word))
    .map((word) => word.replace(/^0+(?=\d+$)/, ''));

const sameAs = <Item extends Named>(words: string[], items: readonly Item[]) =>
  items.filter(({ name }) => words.length > 0 && wordsIn(name).join('') === words.join(''));

const isPartOf = (some: string[], all: string[]) =>
  some.length > 0 && some.every((word) => all.includes(word));

/** Those of this name or, with none, those whose name holds it or is held in it: "21" and "Senior 21". */
function answeringTo<Item extends Named>(words: string[], items: readonly Item[]): Item[] {
  const same = sameAs(words, items);
  return same.length > 0
    ? same
    : items.filter(({ name }) => isPartOf(words, wordsIn(name)) || isPartOf(wordsIn(name), words));
}

export const theOnly = <Item>(items: readonly Item[]) => (items.length === 1 ? items[0] : undefined);

/** Undefined where it has to be asked, as when the vehicle names one kart and the driver another. */
export function kartOfFile<Kart extends Named>(file: LoggerFile, karts: readonly Kart[], answers: Answers) {
  const keys = kartKeys(file);
  const answerFor = (key: string | null) => karts.find(({ id }) => key !== null && id === answers.karts[key]);
  const known = answerFor(keys.whole) ?? theOnly(karts);
  if (known) return known;
  // The 1 of "Driver 1" is no kart's number.
  const driver = wordsIn(file.driver ?? '').filter((word) => /\D/.test(word));
  const clues = [wordsIn(file.vehicle ?? ''), driver]
    .map((words) => answeringTo(words, karts))
    .filter((found) => found.length > 0);
  return clues.length > 0
    ? theOnly(karts.filter((kart) => clues.every((found) => found.includes(kart))))
    : answerFor(keys.serial);
}

/** The track that the file `surely` names, and one that it `perhaps` does. */
export function trackOfFile<Track extends Named>(
  file: LoggerFile,
  tracks: readonly Track[],
  answers: Answers,
) {
  const name = file.track ?? '';
  return {
    surely:
      tracks.find(({ id }) => id === answers.tracks[trackKey(name)]) ??
      theOnly(sameAs(wordsIn(name), tracks)),
    perhaps: theOnly(answeringTo(wordsIn(name), tracks)),
  };
}
