import type { NearestObservation, Observation, StationSource } from '../../core/ports/stations';
import type { indexStations } from './stationIndex';

/** Enough to hold a fresh report where the nearest few have fallen silent. */
const CANDIDATES = 12;

type Imported = readonly Observation[];

const bundledSnapshot = async () => (await import('./snapshot')).default;

/** The snapshot that ships with the app, and whatever the user has imported. Nothing loads before first use. */
export class BundledStationSource implements StationSource {
  private index?: { imported: Imported } & ReturnType<typeof indexStations>;

  /** `imported` gives the same list, by identity, until it changes. */
  constructor(
    private readonly imported: () => Promise<Imported>,
    private readonly snapshot: () => Promise<unknown> = bundledSnapshot,
  ) {}

  private async load() {
    const imported = await this.imported();
    if (this.index?.imported !== imported) {
      const [{ indexStations }, snapshot] = await Promise.all([import('./stationIndex'), this.snapshot()]);
      this.index = { imported, ...indexStations(snapshot, imported) };
    }
    return this.index;
  }

  async nearest(lat: number, lon: number): Promise<NearestObservation | null> {
    const [nearest, ...alternatives] = (await this.load()).search({ lat, lon }, CANDIDATES);
    return nearest ? { ...nearest, alternatives } : null;
  }

  async byCode(code: string): Promise<Observation | null> {
    return (await this.load()).stations.find(({ id }) => id === code) ?? null;
  }
}
