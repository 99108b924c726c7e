import { PRESSURE_KINDS, type PressureKind } from '../records/reading';
import { PLUG_COLOURS, VERDICTS } from '../records/run';
import { PRESET_IDS, type PresetId, RESTRICTORS, type Restrictor } from '../records/tune';
import { dictionary, fold } from '../text/words';

// What the words in a logbook's cells mean, in the app's six languages (model-translated).

export const PRESSURE_KIND_WORDS: Record<PressureKind, string> = {
  local:
    'local, station, absolute, abs, actual, uncorrected, QFE, absoluta, locale, assoluta, lokal, lokaler, absolut, absoluter, absolue, vor Ort',
  seaLevel:
    'sea level, QNH, SLP, MSLP, MSL, altimeter setting, altimeter, forecast, al nivel del mar, a nivel del mar, nivel del mar, al livello del mare, sul livello del mare, livello del mare, slm, s.l.m., auf Meereshöhe, Meereshöhe, au niveau de la mer, niveau de la mer, ao nível do mar, nível do mar',
};
export const pressureKindOf = dictionary(PRESSURE_KINDS, PRESSURE_KIND_WORDS);

export const verdictOf = dictionary(VERDICTS, {
  lean: 'too lean, pobre, magra, magro, troppo magra, troppo magro, mager, zu mager, pauvre, trop pauvre, muy pobre, muito pobre',
  right:
    'ok, good, spot on, perfect, correct, bien, correcta, correcto, giusta, giusto, buona, richtig, gut, passt, bon, bonne, certa, certo, correta, correto, boa, bom, buena, bueno, buono, corretta, perfecta, perfecto, perfetta, perfetto, perfekt, optimal, i.O., parfait, correcte, perfeita, perfeito',
  rich: 'too rich, rica, rico, gorda, gordo, muy rica, muito rica, grassa, grasso, ricca, ricco, troppo grassa, troppo grasso, fett, zu fett, riche, trop riche, gras, trop gras',
});

const YES = 'yes, y, true, 1, x, sí, verdadero, vero, ja, j, wahr, oui, vrai, sim, verdadeiro';
const NO = 'no, n, false, 0, falso, nein, falsch, non, faux, não';

export const WETNESS = ['dry', 'wet'] as const;
/** Words that say by themselves how the track was, whatever their column is called. */
export const conditionOf = dictionary(WETNESS, {
  dry: 'sun, sunny, cloudy, overcast, seco, seca, sol, soleado, nublado, asciutto, asciutta, sole, sereno, nuvoloso, trocken, Sonne, sonnig, bewölkt, sec, sèche, soleil, nuageux, couvert, ensolarado',
  wet: 'rain, rainy, damp, drizzle, showers, mojado, mojada, lluvia, húmeda, bagnato, bagnata, pioggia, umida, nass, feucht, Regen, mouillé, mouillée, humide, pluie, molhado, molhada, chuva',
});
const answerToWet = dictionary(WETNESS, { dry: NO, wet: YES });
export const wetnessOf = (cell: string) => conditionOf(cell) ?? answerToWet(cell);

export const GENERATIONS = ['evo', 'nonEvo'] as const;
export type Generation = (typeof GENERATIONS)[number];
const yesOrNo = dictionary(GENERATIONS, { evo: YES, nonEvo: NO });

const WITHOUT = 'non?|not|pre|nicht|kein|vor|ohne|nao|sin|senza|sans|sem';
const NON_EVO = new RegExp(`\\b(?:(?:${WITHOUT}) ?evo|qd|qs)\\b`);

/** From an engine's name, or a carburetor's: the Evo has the VHSB 34 XS, and the older engine the QD or QS. */
export function generationIn(text: string): Generation | undefined {
  const words = fold(text);
  if (NON_EVO.test(words)) return 'nonEvo';
  return /\b(?:evo|xs)\b/.test(words) ? 'evo' : undefined;
}

export const generationOf = (cell: string) => yesOrNo(cell) ?? generationIn(cell);

export const plugColourOf = dictionary(PLUG_COLOURS, {
  white: 'blanca, blanco, bianca, bianco, weiß, blanche, blanc, branca',
  tan: 'light brown, biscuit, café con leche, canela, café com leite, nocciola, rehbraun, hellbraun, café au lait, bege',
  brown: 'dark brown, marrón, marrone, braun, dunkelbraun, brune, brun, castanha, marrom',
  black: 'sooty, negra, negro, nera, nero, schwarz, noire, noir, preta',
  oily: 'aceitosa, aceitoso, oleosa, unta, ölig, verölt, huileuse, grasse',
});

const exhaustOf = (mm: number) =>
  ['exhaust', 'escape', 'scarico', 'Auslass', 'Auspuff', 'échappement']
    .map((word) => `${word} ${mm} mm`)
    .join();

/** As an export writes them. */
export const RESTRICTOR_NAMES: Record<Restrictor, string> = {
  exhaust20: 'exhaust 20 mm',
  exhaust22: 'exhaust 22 mm',
  intake19: 'intake 19 mm with exhaust',
  exhaust18: 'exhaust 18 mm',
  throttleStop: 'throttle stop',
  exhaust18AndThrottleStop: 'exhaust 18 mm and throttle stop',
};
export const restrictorOf = dictionary(RESTRICTORS, {
  ...RESTRICTOR_NAMES,
  exhaust18: exhaustOf(18),
  exhaust20: exhaustOf(20),
  exhaust22: exhaustOf(22),
});

/** Each engine's name in an export, and the words that tell it from the others. */
export const ENGINE_NAMES: Record<PresetId, { name: string; telltale: RegExp }> = {
  'rotax-senior': { name: 'Rotax Senior Max', telltale: /\b(?:senior(?:s|es|en)?|sr|snr)(?:max)?\b/ },
  'rotax-junior': { name: 'Rotax Junior Max', telltale: /\b(?:junior(?:s|es|en)?|jr|jnr)(?:max)?\b/ },
  'rotax-mini': { name: 'Rotax Mini Max', telltale: /\bmini(?:max)?\b/ },
  'rotax-micro': { name: 'Rotax Micro Max', telltale: /\bmicro(?:max)?\b/ },
  'rotax-dd2': { name: 'Rotax DD2', telltale: /\bdd ?2\b/ },
  'rotax-supermax': { name: 'Rotax Supermax', telltale: /\bsuper ?max\b/ },
  'aprilia-rs125': { name: 'Aprilia RS 125', telltale: /\brs ?125\b/ },
  'aprilia-rotax122': { name: 'Aprilia Rotax 122', telltale: /\b(?:rotax|aprilia) ?122\b/ },
  'aprilia-rotax123': { name: 'Aprilia Rotax 123', telltale: /\b(?:rotax|aprilia) ?123\b/ },
};

/** Words that leave an engine's name as it is. Any other may make it another maker's: "X30 Senior", "Mini Rok". */
const HARMLESS = new RegExp(
  `\\b(?:rotax|aprilia|max|fr|125|fr125|rmc|masters?|(?:${WITHOUT})? ?evo|xs|qd|qs|vhsb|34|\\d{4,})\\b`,
  'g',
);

/** The one engine that the text names and nothing else, if there is one. */
export function engineIn(text: string): PresetId | undefined {
  const words = fold(text);
  return PRESET_IDS.find((id) => {
    const rest = words.replace(ENGINE_NAMES[id].telltale, ' ');
    return rest !== words && rest.replace(HARMLESS, '').trim() === '';
  });
}

/** A row that a spreadsheet works out from the others. */
export const namesSummary = dictionary(['total'], {
  total:
    'totals, grand total, subtotal, sum, average, avg, mean, totale, promedio, media, Summe, Gesamt, Mittelwert, Durchschnitt, moyenne, somme, suma, somma, soma, totales, totaux',
});
