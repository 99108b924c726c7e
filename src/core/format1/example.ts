import { type Data1, type Kart1, LIST_NAMES_1, type Run1, type Track1, type Weather1 } from './schemas';

/* Release 0.1 kept its example weekend among the user's records. These are its values, in its six languages. */

const KART_NAMES = ['Mini 7', 'Junior 14', 'Senior 21'];
const TRACK_NAMES = [
  'Example circuit',
  'Circuito de ejemplo',
  'Pista di esempio',
  'Beispielstrecke',
  'Circuit d’exemple',
  'Pista de exemplo',
];
const NOTES = [
  'Went up four sizes for the rain. Too rich out of the hairpin.',
  'Cuatro puntos más por la lluvia. Demasiado rico al salir de la horquilla.',
  'Quattro punti in più per la pioggia. Troppo grassa fuori dal tornante.',
  'Vier Größen mehr für den Regen. Aus der Kehre zu fett.',
  'Quatre points de plus pour la pluie. Trop riche en sortie d’épingle.',
  'Quatro pontos a mais pela chuva. Rica demais na saída do grampo.',
];
const RUNS = ['rich 51.84', 'right 51.42', 'lean 51.66', 'right 51.18', 'rich wet 63.05'];

export const isExample = ({ id }: { id: string }) => id.startsWith('example:');

/** A sample station's air was marked too, but it was not typed. */
export const isExampleAir = ({ source, caveats }: Weather1) =>
  source === 'manual' && caveats.includes('sample');

function isAsLogged(run: Run1): boolean {
  const { verdict, wet, lapTimeS, maxSpeedKmh, peakRpm, exhaustTempC, waterTempC, plugColour, note } = run;
  const said = [
    verdict,
    wet && 'wet',
    lapTimeS,
    maxSpeedKmh,
    peakRpm,
    exhaustTempC,
    waterTempC,
    plugColour,
    note,
  ];
  return RUNS.includes(said.filter(Boolean).join(' ')) && isExampleAir(run.tune.weather);
}

const isAsNamed = ({ name, knownGoodSetupId: id }: Kart1) =>
  KART_NAMES.includes(name) && (!id || isExample({ id }));

const isAsSurveyed = ({ name, lengthM, altitudeM }: Track1) =>
  TRACK_NAMES.includes(name) && lengthM === 1200 && altitudeM === 110;

/** Without the example's records that the user has neither changed nor added anything to. */
export function withoutUntouchedExample(data: Data1): Data1 {
  const { boardAir: air } = data.settings;
  const hasRecords = LIST_NAMES_1.some((list) => data[list].some(isExample));
  if (!hasRecords && !(air && isExampleAir(air.weather))) return data;

  const needed = new Set<string | null>();
  function staying<Item extends { id: string }>(
    items: Item[],
    isUntouched: (item: Item) => boolean,
    needs: (item: Item) => (string | null)[] = () => [],
  ): Item[] {
    const kept = items.filter((item) => !isExample(item) || needed.has(item.id) || !isUntouched(item));
    for (const id of kept.flatMap(needs)) needed.add(id);
    return kept;
  }
  const runs = staying(data.runs, isAsLogged, ({ kartId, trackId }) => [kartId, trackId]);
  const notes = staying(
    data.notes,
    ({ text }) => NOTES.includes(text),
    ({ setupId }) => [setupId],
  );
  for (const { setupId } of data.changes) needed.add(setupId);
  const karts = staying(data.karts, isAsNamed, ({ knownGoodSetupId }) => [knownGoodSetupId]);
  const kept = staying(
    data.setups,
    (setup) => setup.updatedAt === setup.createdAt,
    ({ trackId }) => [trackId],
  );
  const tracks = staying(data.tracks, isAsSurveyed);

  const left = new Set([...karts, ...kept, ...tracks].filter(isExample).map(({ id }) => id));
  const linked = (id: string | null) => (id && isExample({ id }) && !left.has(id) ? null : id);
  const setups = kept.map((setup) => ({
    ...setup,
    kartId: linked(setup.kartId),
    parentId: linked(setup.parentId),
    // The user's own engines never took advice from it.
    isReference: setup.isReference && !isExample(setup),
  }));
  const boardAir = air && !isExampleAir(air.weather) ? { ...air, trackId: linked(air.trackId) } : null;
  return { ...data, runs, notes, karts, setups, tracks, settings: { ...data.settings, boardAir } };
}
