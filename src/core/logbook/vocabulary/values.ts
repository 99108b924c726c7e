import type { PresetId, Restrictor } from '../../records/tune';

// What people write in a logbook's cells, in the app's six languages (model-translated). Each key is a spelling too.

export const PRESSURE_KIND_WORDS = {
  local:
    'local, station, absolute, abs, actual, uncorrected, QFE, absoluta, locale, assoluta, lokal, lokaler, absolut, absoluter, absolue, vor Ort',
  seaLevel:
    'sea level, QNH, SLP, MSLP, MSL, altimeter setting, altimeter, forecast, al nivel del mar, a nivel del mar, nivel del mar, al livello del mare, sul livello del mare, livello del mare, slm, s.l.m., auf Meereshöhe, Meereshöhe, au niveau de la mer, niveau de la mer, ao nível do mar, nível do mar',
};

export const VERDICT_WORDS = {
  lean: 'seized, seizure, stuck, pobre, gripado, magra, magro, grippato, grippata, mager, Kolbenfresser, Klemmer, pauvre, serrage, gripou',
  right:
    'ok, good, spot on, perfect, correct, bien, correcta, correcto, giusta, giusto, buona, richtig, gut, passt, bon, bonne, certa, certo, correta, correto, boa, bom, buena, bueno, buono, corretta, perfecta, perfecto, perfetta, perfetto, perfekt, optimal, i.O., parfait, correcte, perfeita, perfeito',
  rich: 'fat, rica, rico, gorda, gordo, grassa, grasso, ricca, ricco, fett, riche, gras',
};

/** Words that say by themselves how the track was. Fog, snow and a drying track are left to be asked about. */
export const CONDITION_WORDS = {
  dry: 'sun, sunny, sunshine, clear, clear sky, fair, cloudy, clouds, overcast, windy, hot, seco, seca, sol, soleado, despejado, nublado, nuboso, cubierto, asciutto, asciutta, sole, soleggiato, sereno, nuvoloso, coperto, velato, trocken, Sonne, sonnig, klar, heiter, bewölkt, wolkig, bedeckt, sec, sèche, soleil, ensoleillé, beau, beau temps, dégagé, nuageux, couvert, ensolarado, céu limpo, limpo, encoberto',
  wet: 'rain, rainy, raining, rained, damp, drizzle, shower, showers, downpour, thunderstorm, wets, mojado, mojada, lluvia, lluvioso, lloviendo, llovizna, chubascos, tormenta, húmeda, bagnato, bagnata, pioggia, piove, piovoso, pioggerella, pioviggine, rovesci, temporale, umida, nass, feucht, Regen, regnerisch, Nieselregen, Niesel, Schauer, Regenschauer, Starkregen, Gewitter, Regenreifen, mouillé, mouillée, humide, pluie, pluvieux, bruine, averse, averses, orage, molhado, molhada, chuva, chuvoso, chovendo, chuvisco, garoa, aguaceiros',
};

/** How much, which changes neither a verdict nor the weather: "a little rich", "pioggia leggera". */
export const DEGREES =
  'a, bit, little, touch, tad, slightly, very, too, way, light, heavy, steady, partly, mostly, and, track, un, poco, muy, algo, demasiado, ligeramente, ligera, fuerte, intensa, parcialmente, y, pista, po, molto, troppo, leggermente, leggera, debole, forte, parzialmente, e, zu, etwas, sehr, viel, leicht, leichter, stark, starker, teils, teilweise, und, peu, trop, très, légèrement, légère, fine, faible, partiellement, et, piste, um, pouco, muito, demais, ligeiramente, leve, fraca';

export const YES = 'yes, y, true, 1, x, sí, verdadero, vero, ja, j, wahr, oui, vrai, sim, verdadeiro';
export const NO = 'no, n, false, 0, falso, nein, falsch, non, faux, não';
/** As a pattern, for folded text. */
export const WITHOUT = 'non?|not|pre|nicht|kein|vor|ohne|nao|sin|senza|sans|sem|pas de';

/** "As above". */
export const DITTO =
  '", "", \'\', “, ”, „, “”, », 〃, ″, -"-, - " -, -//-, //, ^, ↑, same, same as above, as above, idem, id, igual, lo mismo, uguale, come sopra, c.s., dito, dto, s.o., wie oben, gleich, pareil, même, mesmo, o mesmo';

/** A row that a spreadsheet works out from the others. */
export const SUMMARIES =
  'totals, grand total, subtotal, sum, average, avg, mean, totale, promedio, media, Summe, Gesamt, Mittelwert, Durchschnitt, moyenne, somme, suma, somma, soma, totales, totaux';

export const OUTING_WORDS = {
  practice:
    'free practice, FP, test, warm up, entrenamiento, entrenamientos, entrenos, libres, prove, prova, prove libere, libere, Training, freies Training, essais, essais libres, entraînement, treino, treinos, treino livre',
  qualifying:
    'qual, quali, qualy, clasificación, crono, cronos, chronos, qualifica, qualifiche, Zeittraining, qualifications, qualification, qualifs, classificação, qualificação, tomada, tomada de tempo',
  heat: 'prefinal, manga, manche, batteria, prefinale, Vorlauf, bateria',
  final: 'finale',
};

export const PLUG_WORDS = {
  white: 'blanca, blanco, bianca, bianco, weiß, blanche, blanc, branca',
  tan: 'light brown, biscuit, café con leche, canela, café com leite, nocciola, rehbraun, hellbraun, café au lait, bege',
  brown: 'dark brown, marrón, marrone, braun, dunkelbraun, brune, brun, castanha, marrom',
  black: 'sooty, negra, negro, nera, nero, schwarz, noire, noir, preta',
  oily: 'aceitosa, aceitoso, oleosa, unta, ölig, verölt, huileuse, grasse',
};

export const EXHAUST = ['exhaust', 'escape', 'scarico', 'Auslass', 'Auspuff', 'échappement'];

/** As an export writes them. */
export const RESTRICTOR_NAMES: Record<Restrictor, string> = {
  exhaust20: 'exhaust 20 mm',
  exhaust22: 'exhaust 22 mm',
  intake19: 'intake 19 mm with exhaust',
  exhaust18: 'exhaust 18 mm',
  throttleStop: 'throttle stop',
  exhaust18AndThrottleStop: 'exhaust 18 mm and throttle stop',
};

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
export const HARMLESS = `rotax|aprilia|max|fr|125|fr125|rmc|masters?|(?:${WITHOUT})? ?evo|xs|qd|qs|vhsb|34|\\d{4,}`;

/** Words around a number, and what they come to: "3ª tacca", "1 giro e mezzo". "From the bottom" would change it, and stays. */
export const NUMBER_WORDS: Record<string, [words: RegExp, put: string][] | undefined> = {
  clip: [
    [/\b(?:p|pos|position|clip|notch|groove|ranura|tacca|kerbe|cran|trava)(?![a-z])\.?/g, ''],
    [/(?:st|nd|rd|th|[eè](?:me)?|er|[aoªº°])(?= |$)/g, ''],
  ],
  airScrewTurns: [
    [/anderthalb|eineinhalb/, '1 1/2'],
    [/(?:\ba |\bune? )?(?:half(?: a\b)?|medi[oa]|mezz[oa]|(?:ein)?halbe?|demie?-?|mei[oa])/, ' 1/2'],
    [/(?:\ba |\bu[nm] |ein ?)?(?:quarter|cuarto|quarto|viertel|quart)/, ' 1/4'],
    [
      /turns?(?: out)?|vueltas?|gir[oi]|umdr(?:ehung(?:en)?)?\.?|tours?|voltas?| (?:and|y|e|und|et)(?= )/g,
      '',
    ],
    [/^(?:one|un[oae]?|eine?|uma?)\b/, '1'],
    [/^(?:two|dos|due|zwei|deux|duas)\b/, '2'],
  ],
  lapTimeS: [[/(?:"|'')(?=\d)/, '.']],
  ethanolPercent: [[/^e ?/, '']],
};
