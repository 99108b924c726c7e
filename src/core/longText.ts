import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Steps } from './steps';

const PIECE_LENGTH = 500_000;

/** Joins a text's parts into pieces that each take a moment to encode. */
export function inPieces(parts: readonly string[]): string[] {
  const pieces: string[] = [];
  let piece = '';
  for (const part of parts) {
    if (piece.length > PIECE_LENGTH) {
      pieces.push(piece);
      piece = '';
    }
    piece += part;
  }
  return [...pieces, piece];
}

/** A long text's bytes, a piece at a time. */
export function* utf8InSteps(pieces: readonly string[]): Steps<Uint8Array> {
  const encoded: Uint8Array[] = [];
  for (const piece of pieces) yield encoded.push(utf8fromString(piece)) / pieces.length;
  const bytes = new Uint8Array(encoded.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const part of encoded) {
    bytes.set(part, filled);
    filled += part.length;
    yield 1;
  }
  return bytes;
}
