import { Gunzip, strFromU8 } from 'fflate';
import { MAX_OBSERVATION_BYTES, type Refused, refuse } from './fileLimits';

/** Deflate expands at most 1,032 times, so one slice adds at most 17 MB before the limit is checked. */
const SLICE_BYTES = 16 * 1024;

const isGzip = (bytes: Uint8Array) => bytes[0] === 0x1f && bytes[1] === 0x8b;

function gunzip(packed: Uint8Array): Uint8Array | Refused {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((part) => {
    parts.push(part);
    size += part.length;
  });
  try {
    for (let start = 0; start < packed.length; start += SLICE_BYTES) {
      stream.push(packed.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= packed.length);
      if (size > MAX_OBSERVATION_BYTES) return refuse('tooLarge');
    }
    // A gzip file ends with its unpacked size, which fflate does not check.
    const stated = new DataView(packed.buffer, packed.byteOffset).getUint32(packed.length - 4, true);
    if (stated !== size) return refuse('damaged');
  } catch {
    return refuse('damaged');
  }
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The text of a file that may be gzipped. */
export function unpackText(file: Uint8Array): { ok: true; text: string } | Refused {
  if (file.length > MAX_OBSERVATION_BYTES) return refuse('tooLarge');
  const bytes = isGzip(file) ? gunzip(file) : file;
  if (!(bytes instanceof Uint8Array)) return bytes;
  try {
    return { ok: true, text: strFromU8(bytes).trim() };
  } catch {
    return refuse('notObservations');
  }
}
