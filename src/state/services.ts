import type { Files, Location, Network, Sharing } from '../core/ports/device';
import type { Navigator } from '../core/ports/navigator';
import type { Sensors } from '../core/ports/sensor';
import type { Database, OpenDatabase } from '../core/ports/sql';
import type { StationSource } from '../core/ports/stations';

export type Services = {
  navigator: Navigator;
  location: Location;
  network: Network;
  files: Files;
  sharing: Sharing;
  stations: StationSource;
  loadSensors(): Promise<Sensors>;
  openDatabase: OpenDatabase;
  /** Asks the system never to clear the app's data by itself, and says whether it agreed. */
  keepStorage(): Promise<boolean>;
  db: Database;
  now(): Date;
  newId(): string;
};

let current: Services | undefined;

export function setServices(next: Services): void {
  current = next;
}

/** The ports that start-up has wired in. */
export function services(): Services {
  if (!current) throw new Error('services() was called before start()');
  return current;
}

/** The time, as records store it. */
export const timestamp = () => services().now().toISOString();
