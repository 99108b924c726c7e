import type { Model } from '../../model';
import type { EngineType } from '../../records/tune';
import { engineIn, generationIn, generationOf, restrictorOf } from '../cells/meanings';
import { oneLine } from '../cells/values';
import type { RowReader } from './rowReader';

/**
 * The row's engine: from its cells, else from its kart if the app knows that, else by asking.
 * Each kart is asked about by itself, since two that are both "Senior" can have different carburetors.
 */
export function readEngine(row: RowReader, kartName: string, kart: EngineType | undefined, model: Model) {
  const text = oneLine(row.peek('engine'));
  const subject = kartName && text ? `${kartName} · ${text}` : kartName + text;
  const named = engineIn(text);
  // A serial number, or a name that had to be asked about, says more than the engine does and goes to the note.
  if (named && !/\d{4}/.test(text)) row.take('engine');

  const kartsOwn = text ? undefined : kart?.presetId;
  const presetId = named ?? kartsOwn ?? row.ask('engine', subject);
  if (presetId === 'skip') row.problems.push({ code: 'skippedEngine', cell: subject });
  if (!presetId || presetId === 'skip') return undefined;
  const preset = model.presets[presetId];
  const sameKart = kart?.presetId === presetId ? kart : undefined;

  const [inName, inColumn] = [generationIn(text), generationOf(row.peek('evo'))];
  const contradicts = Boolean(inName && inColumn && inName !== inColumn);
  if (inColumn && !contradicts) row.take('evo');
  const stated = contradicts ? undefined : (inName ?? inColumn);
  const kartsGeneration = sameKart && !contradicts && (sameKart.evo ? 'evo' : 'nonEvo');
  const generation = preset.evo ? (stated ?? (kartsGeneration || row.ask('evo', subject))) : 'nonEvo';

  const options = preset.restrictors;
  const written = oneLine(row.peek('restrictor'));
  const statedRestrictor = options.find((option) => option === restrictorOf(written));
  if (statedRestrictor) row.take('restrictor');
  const restrictor =
    options.length === 0
      ? null
      : (statedRestrictor ??
        (written ? undefined : sameKart?.restrictor) ??
        row.ask('restrictor', [subject, written].filter(Boolean).join(' · '), { options }));

  if (!generation || restrictor === undefined) return undefined;
  if (sameKart && (!named || (preset.evo && !stated) || (restrictor && !written))) {
    row.fills.push({ from: 'kart', value: kartName });
  }
  return { presetId, evo: generation === 'evo', restrictor };
}
