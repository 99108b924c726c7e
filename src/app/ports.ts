import { BundledStationSource } from '../catalog/stations/BundledStationSource';
import { openDatabase } from '../platform/database';
import { files } from '../platform/files';
import { newId } from '../platform/ids';
import { location } from '../platform/location';
import { navigator } from '../platform/navigation/stack';
import { network } from '../platform/network';
import { sharing } from '../platform/sharing';
import { keepStorage } from '../platform/storage';
import type { Ports } from '../state/database/start';

export const ports: Ports = {
  navigator,
  location,
  network,
  files,
  sharing,
  stations: new BundledStationSource(async () =>
    (await import('../state/stations/observations')).importedObservations(),
  ),
  loadSensors: async () => (await import('../platform/sensors/driver')).sensors,
  openDatabase,
  keepStorage,
  now: () => new Date(Date.now()),
  newId,
};
