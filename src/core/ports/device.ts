export type Position = { lat: number; lon: number; altitudeM: number | null };

export type Location = {
  /** Asks for permission when it has not been given yet. */
  current(): Promise<{ ok: true; position: Position } | { ok: false; reason: 'denied' | 'unavailable' }>;
  /** Null where the system's settings cannot be opened from the app. */
  openSettings: (() => void) | null;
};

export type Network = {
  /** Reports the state at once and on each change. Returns a function that stops it. */
  watch(listener: (connected: boolean) => void): () => void;
};

export type PickedFile = { name: string; sizeBytes: number; bytes(): Promise<Uint8Array> };

/** A long `text` comes in pieces, and the screen gets a turn between them. */
export type OutgoingFile = { name: string; mimeType: string; text: string | string[] };

/**
 * `handedOver`: the browser or another app has the file, and does not say what became of it.
 * `offered`: the share sheet has closed without saying whether any app took the file.
 */
export type Delivery = 'saved' | 'handedOver' | 'offered' | 'cancelled';

export type Files = {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Empty when the user cancels. */
  pickSeveral(): Promise<PickedFile[]>;
  /** The system's Save dialog on a phone, a download in a browser. */
  save(file: OutgoingFile): Promise<Delivery>;
  /** The share sheet. Where there is none, or it refuses the file, a download. */
  share(file: OutgoingFile): Promise<Delivery>;
  /** False where `share` does the same as `save`, so that one button is enough. */
  canShare: boolean;
};

export type Sharing = {
  /** What a link to this app starts with: its own scheme on a phone, its address and `#/` in a browser. */
  linkBase(): string;
  /** The share sheet on a phone, the clipboard in a browser. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
};

/**
 * On an iPhone or iPad, whether the browser app runs from the home screen, where its data is kept, or in a
 * tab, where it is not. Null on all other devices, and in the phone app.
 */
export type HomeScreen = 'added' | 'notAdded' | null;
