import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LONGEST_FILE, refuse } from '../../core/instrumentCsv/refusal';
import {
  type MeterLog,
  type MeterOptions,
  type MeterRefusal,
  readMeterLogInSteps,
} from '../../core/meters/readMeterLog';
import type { PickedFile } from '../../core/ports/device';
import { type Pace, runSteps } from '../actions/job';

export async function openMeterLog(
  file: PickedFile,
  options: MeterOptions,
  pace: Pace,
): Promise<MeterLog | MeterRefusal> {
  if (file.sizeBytes > LONGEST_FILE) return refuse('tooLarge');
  return runSteps(readMeterLogInSteps(legacyHookDecode(await file.bytes()), options), pace);
}
