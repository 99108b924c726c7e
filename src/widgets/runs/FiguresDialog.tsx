import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { StoredRun } from '../../core/records/run';
import type { Outing } from '../../core/weekend/outings';
import { type Lane, runIn } from '../../core/weekend/review';
import { FIGURES, isUsableFigure } from '../../core/weekend/runDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { updateRuns } from '../../state/runs/runs';
import { useTrack } from '../../state/weekend/weekends';
import { Choice } from '../../ui/Choice';
import { DoneLabel } from '../../ui/doneLabel';
import { Flag } from '../../ui/Flag';
import { Stack } from '../../ui/Layout';
import { FormDialog } from '../FormDialog';
import { FigureLine, TextLine } from './FigureLine';
import { kartTitle, outingOptions } from './runText';
import { useTrackClock } from './useTrackClock';

const COLUMNS = [...FIGURES, 'gearing', 'tyres'] as const;
type Column = (typeof COLUMNS)[number];

type Props = { outing: Outing<StoredRun>; lanes: readonly Lane[]; onClose: () => void };

/** One outing's figures for the whole team, a column at a time. */
export function FiguresDialog({ outing, lanes, onClose }: Props) {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const track = useTrack(outing.runs[0]?.trackId);
  const [column, setColumn] = useState<Column>('lapTimeS');
  const [label, setLabel] = useState(outing.label);
  const [changes, setChanges] = useState<Record<string, Partial<StoredRun>>>({});
  const inputs = useRef<(TextInput | null)[]>([]);
  const lines = lanes.flatMap((lane) => {
    const run = runIn(outing, lane);
    return run ? { name: kartTitle(lane.facts, t), run: { ...run, ...changes[run.id] } } : [];
  });
  const [unusable] = FIGURES.flatMap((figure) =>
    lines.flatMap(({ name, run }) => (isUsableFigure(figure, run[figure], track) ? [] : { name, figure })),
  );

  const change = (id: string, values: Partial<StoredRun>) =>
    setChanges((all) => ({ ...all, [id]: { ...all[id], ...values } }));

  function relabel(chosen: StoredRun['outing']) {
    setLabel(chosen);
    for (const { run } of lines) change(run.id, { outing: chosen });
  }

  function goOnFrom(line: number) {
    const nextColumn = COLUMNS[COLUMNS.indexOf(column) + 1];
    if (line + 1 < lines.length) inputs.current[line + 1]?.focus();
    else if (nextColumn) setColumn(nextColumn);
    else inputs.current[line]?.blur();
  }

  function lineOf({ name, run }: (typeof lines)[number], line: number) {
    const turn = {
      label: name,
      ref: (input: TextInput | null) => {
        inputs.current[line] = input;
      },
      autoFocus: line === 0,
      onSubmitEditing: () => goOnFrom(line),
      testID: column,
    };
    const onChange = (value: string | number | null) => change(run.id, { [column]: value });
    if (column === 'gearing' || column === 'tyres')
      return <TextLine key={run.id} {...turn} text={run[column]} onChangeText={onChange} />;
    const error = isUsableFigure(column, run[column], track) ? undefined : t('wizard.lapTooFast');
    return (
      <FigureLine
        key={run.id}
        {...turn}
        field={column}
        value={run[column]}
        onChange={onChange}
        error={error}
      />
    );
  }

  return (
    <FormDialog
      title={t('run.figuresOf', { time: `${clock.weekday(outing.day)} ${clock.time(outing)}` })}
      onClose={onClose}
      unsaved={Object.keys(changes).length > 0}
      onSave={unusable ? null : () => updateRuns(changes, { text: t('run.figuresSaved') })}
      beside={
        unusable &&
        unusable.figure !== column && (
          <Flag
            centred
            tone="lean"
            text={t('run.check', { what: `${t(`run.column.${unusable.figure}`)}, ${unusable.name}` })}
            testID="figures-blocker"
          />
        )
      }
    >
      <Choice
        compact
        hideLabel
        label={t('run.figures')}
        options={COLUMNS.map((value) => ({ value, label: t(`run.column.${value}`) }))}
        value={column}
        onChange={setColumn}
        testID="column"
      />
      <DoneLabel value={t('common.next')}>
        <Stack key={column} gap="s" role="group" aria-label={t(`run.column.${column}`)} testID="figures">
          {lines.map(lineOf)}
        </Stack>
      </DoneLabel>
      <Choice
        compact
        label={t('logbook.field.outing')}
        options={outingOptions(t)}
        value={label}
        onChange={(chosen) => relabel(chosen === label ? null : chosen)}
        testID="outing"
      />
    </FormDialog>
  );
}
