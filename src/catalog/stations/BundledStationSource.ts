import type { NearestObservation, Observation, StationSource } from '../../core/ports/stations';
import type { indexStations } from './stationIndex';

const SHOWN_STATIONS = 3;

type Imported = readonly Observation[];

const bundledSnapshot = async () => (await import('./snapshot')).default;

/** The snapshot that ships with the app, and whatever the user has imported. Nothing loads before first use. */
export class BundledStationSource implements StationSource {
  private index?: { imported: Imported; search: ReturnType<typeof indexStations> };

  /** `imported` gives the same list, by identity, until it changes. */
  constructor(
    private readonly imported: () => Promise<Imported>,
    private readonly snapshot: () => Promise<unknown> = bundledSnapshot,
  ) {}

  async nearest(lat: number, lon: number): Promise<NearestObservation | null> {
    const imported = await this.imported();
    if (this.index?.imported !== imported) {
      const [{ indexStations }, snapshot] = await Promise.all([import('./stationIndex'), this.snapshot()]);
      this.index = { imported, search: indexStations(snapshot, imported) };
    }
    const [nearest, ...alternatives] = this.index.search({ lat, lon }, SHOWN_STATIONS);
    return nearest ? { ...nearest, alternatives } : null;
  }
}
