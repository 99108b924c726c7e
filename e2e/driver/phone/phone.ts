import type { Position } from '../../../src/core/ports/device';
import type { SavedFile, TestFile } from '../app';
import type { Paddock } from '../bluetooth/paddock';

/** The phone around the app. It outlasts a restart. */
export type Phone = {
  system: 'android' | 'ios';
  dataFolder: string;
  /** Its altitude is above the sea. */
  position: Position | 'denied';
  /** The user allows only an approximate position, is indoors, or has switched location off. */
  locating?: 'approximate' | 'indoors' | 'off';
  offline: boolean;
  picked: TestFile | TestFile[] | null;
  /** The picked files are in a cloud drive that does not give their size. */
  inCloud?: boolean;
  /** How the Save dialog and the share sheet end, if not well. */
  sending?: 'cancelled' | 'failed';
  paddock?: Paddock;
  saved?: SavedFile;
  shared?: string;
};
