import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Steps } from './steps';

const PIECE_LENGTH = 500_000;

/** A long text in pieces that each take a moment to encode. They end with a line, so no character is cut in two. */
export function piecesOf(text: string): string[] {
  const pieces: string[] = [];
  for (let from = 0; from < text.length; ) {
    const to = text.indexOf('\n', from + PIECE_LENGTH) + 1 || text.length;
    pieces.push(text.slice(from, to));
    from = to;
  }
  return pieces;
}

export function* utf8InSteps(text: string): Steps<Uint8Array> {
  const pieces = piecesOf(text);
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
