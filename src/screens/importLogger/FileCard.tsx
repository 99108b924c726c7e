import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Flag } from '../../ui/Flag';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { inOneLine } from '../../widgets/karts/names';
import { Dialog } from '../../widgets/Page';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';
import { type FileProps, Questions } from './Questions';
import { TrackChoice, useTrackText } from './TrackChoice';
import { cautionsOf, figureFacts, fileTitle, runLine, runningTimeText } from './wording';

/** Every answer about a file, whether the user gave it, now or earlier, or the app found it. */
function ChangeDialog({ onClose, ...props }: FileProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { plan, answer } = props;
  const leftOut = plan.state === 'leftOut';
  return (
    <Dialog
      title={t('loggers.change')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.done')} onPress={onClose} testID="file-changed" />}
      testID="file-answers"
    >
      <Text tone="quiet">{fileTitle(plan.opened.name)}</Text>
      {!leftOut && <Questions {...props} all />}
      {plan.state === 'made' && <TrackChoice {...props} />}
      <CheckRow
        flush
        label={t('loggers.leaveOut')}
        value={leftOut}
        onChange={(value) => answer(plan, {}, { leftOut: value, runId: undefined })}
        testID="leave-out"
      />
    </Dialog>
  );
}

/** One file: the kart and run that it goes to, its figures, and what is still to be asked. */
export function FileCard(props: FileProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const [changing, setChanging] = useState(false);
  const { plan } = props;
  const {
    file,
    opened,
    kart,
    state,
    ranAs,
    holder,
    start = file.starts.length === 1 ? file.starts[0] : undefined,
  } = plan;
  const formerKart = useStore(({ karts }) => karts.find(({ id }) => id === holder?.kartId));
  const track = useTrackText(plan);
  const names = inOneLine(file.vehicle, file.driver);
  return (
    <Panel testID="logger-file">
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2} testID="file-kart">
            {kart?.name ?? (names || fileTitle(opened.name))}
          </Text>
          <Text variant="small" testID="file-run">
            <Text variant="smallStrong" tone={state === 'waiting' ? 'caution' : 'ink'}>
              {t(`loggers.state.${state}`)}
            </Text>
            {ranAs && `\n${inOneLine(runLine(ranAs, clock, t), state === 'made' && track)}`}
          </Text>
        </Stack>
        <IconButton
          icon="edit"
          label={inOneLine(t('loggers.change'), opened.name)}
          onPress={() => setChanging(true)}
          testID="change-file"
        />
      </Inline>
      {state !== 'leftOut' && <Facts columns={3} facts={figureFacts(file, format, t)} />}
      <Text variant="small" tone="quiet">
        {inOneLine(
          fileTitle(opened.name),
          kart && names,
          start && (file.hasTimeOfDay ? format.dateTime(start.at) : format.date(start.at)),
          runningTimeText(file),
        )}
      </Text>
      {holder && ranAs && holder.id !== ranAs.id && (
        <Flag
          tone="caution"
          text={t('loggers.moves', { run: inOneLine(formerKart?.name, clock.dateTime(holder)) })}
          testID="file-moves"
        />
      )}
      {cautionsOf(plan).map((caution) => (
        <Flag
          key={caution}
          tone="caution"
          text={t(`loggers.caution.${caution}`)}
          testID={`file-${caution}`}
        />
      ))}
      {state !== 'leftOut' && !changing && <Questions {...props} />}
      {changing && <ChangeDialog {...props} onClose={() => setChanging(false)} />}
    </Panel>
  );
}
