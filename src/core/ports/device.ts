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

export type Files = {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** A download in the browser, the share sheet on a phone. False when the user cancels. */
  save(file: { name: string; mimeType: string; text: string }): Promise<boolean>;
};

export type Sharing = {
  /** What a link to this app starts with: its own scheme on a phone, its address and `#/` in a browser. */
  linkBase(): string;
  /** The share sheet on a phone, the clipboard in a browser. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
};
