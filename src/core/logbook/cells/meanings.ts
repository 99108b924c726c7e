import { PRESSURE_KINDS } from '../../records/reading';
import { OUTINGS, PLUG_COLOURS, VERDICTS } from '../../records/run';
import { PRESET_IDS, RESTRICTORS } from '../../records/tune';
import { remembering } from '../../text/remembering';
import { dictionary, fold } from '../../text/words';
import engines from '../vocabulary/engines.json';
import words from '../vocabulary/values.json';

export const WETNESS = ['dry', 'wet'] as const;
export const GENERATIONS = ['evo', 'nonEvo'] as const;

export const pressureKindOf = dictionary(PRESSURE_KINDS, words.pressureKinds);
export const plugColourOf = dictionary(PLUG_COLOURS, words.plugColours);
export const outingOf = dictionary(OUTINGS, words.outings);
export const isSummary = dictionary(['total'], words);
export const isDitto = dictionary(['ditto'], words);
const isDegree = dictionary(['very'], words);

/** Reads a phrase whose words, but for those of degree, all mean the same: "light rain", "sunny and hot". */
function phrases<Meaning>(meaningOf: (text: string) => Meaning | undefined, doubtful?: RegExp) {
  return remembering((text: string) => {
    const telling = fold(text).split(' ');
    const [first, ...others] = telling.filter((word) => !isDegree(word)).map(meaningOf);
    if (text.includes('?') || doubtful?.test(fold(text))) return undefined;
    return meaningOf(text) ?? (others.every((other) => other === first) ? first : undefined);
  });
}
export const verdictOf = phrases(dictionary(VERDICTS, words.verdicts), new RegExp(words.hardly));
export const conditionOf = phrases(dictionary(WETNESS, words.conditions));
const answerToWet = dictionary(WETNESS, { dry: words.no, wet: words.yes });
export const wetnessOf = (cell: string) => conditionOf(cell) ?? answerToWet(cell);

const DENIED = new RegExp(`\\b(?:${words.without}) \\w+`, 'g');

/** The words of a free text that may mean rain, or a mixture that was off. A lean one comes first. */
export const hintsIn = remembering((text: string) => {
  const said = text.split('\n').flatMap((line) => fold(line).replace(DENIED, '').split(' '));
  const wordFor = (verdict: string) => said.find((word) => verdictOf(word) === verdict);
  const wet = said.find((word) => conditionOf(word) === 'wet');
  return { wet, verdict: wordFor('lean') ?? wordFor('rich') };
});

const NON_EVO = new RegExp(`\\b(?:(?:${words.without}) ?evo|qd|qs)\\b`);

/** From an engine's name, or a carburetor's: the Evo has the VHSB 34 XS, and the older engine the QD or QS. */
export const generationIn = remembering((text: string) => {
  if (NON_EVO.test(fold(text))) return 'nonEvo';
  return /\b(?:evo|xs)\b/.test(fold(text)) ? 'evo' : undefined;
});
const answerToEvo = dictionary(GENERATIONS, { evo: words.yes, nonEvo: words.no });
export const generationOf = (cell: string) => answerToEvo(cell) ?? generationIn(cell);

const exhaustOf = (mm: number) => engines.exhaust.map((word) => `${word} ${mm} mm`).join();
export const restrictorOf = dictionary(RESTRICTORS, {
  ...engines.restrictors,
  exhaust18: exhaustOf(18),
  exhaust20: exhaustOf(20),
  exhaust22: exhaustOf(22),
});

const HARMLESS = new RegExp(`\\b(?:(?:${words.without})? ?evo|${engines.harmless})\\b`, 'g');

/** The one engine that the text names and nothing else, if there is one. */
export const engineIn = remembering((text: string) => {
  const folded = fold(text);
  return PRESET_IDS.find((id) => {
    const rest = folded.replace(new RegExp(`\\b${engines.presets[id].telltale}\\b`), ' ');
    return rest !== folded && rest.replace(HARMLESS, '').trim() === '';
  });
});
