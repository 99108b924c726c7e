import { openDatabase } from '../platform/database';
import { files } from '../platform/files';
import { newId } from '../platform/ids';
import { location } from '../platform/location';
import { navigator } from '../platform/navigation/stack';
import { network } from '../platform/network';
import { sharing } from '../platform/sharing';
import type { Ports } from '../state/start';

export const ports: Ports = {
  navigator,
  location,
  network,
  files,
  sharing,
  openDatabase,
  now: () => new Date(Date.now()),
  newId,
};
