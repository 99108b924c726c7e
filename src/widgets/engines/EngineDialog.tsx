import { useState } from 'react';
import { firstRecorded } from '../../core/garage/firstRecorded';
import { freeName, isNameTaken } from '../../core/garage/names';
import { dayText, readPastDay } from '../../core/garage/rebuildDay';
import { EQUIPMENT, type Equipment, NO_ENGINE_DETAILS } from '../../core/records/engine';
import { isSameType, typeOf } from '../../core/records/pick';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { EngineType } from '../../core/records/tune';
import { isEngineComplete } from '../../core/tuneDraft';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { createEngine, type EngineValues, updateEngine } from '../../state/engines/engines';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Flag } from '../../ui/Flag';
import { Columns, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Folded } from '../Folded';
import { FormDialog } from '../FormDialog';
import { typeText } from '../karts/names';
import { QuantityField } from '../QuantityField';
import { EngineFields } from '../tune/EngineFields';
import { engineName } from '../tune/names';
import type { OwnEngine } from './peers';

/** The engines as they were when a form opened, so that saving one does not make its own name look taken. */
const useOtherEngines = (ownId?: string) =>
  useState(() => useStore.getState().engines.filter(({ id }) => id !== ownId))[0];

type NameProps = { value: string; onChange: (name: string) => void; taken: boolean; placeholder?: string };

function EngineName({ taken, ...field }: NameProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('garage.engine.name')}
      error={taken ? t('garage.nameTaken') : undefined}
      autoCorrect={false}
      maxLength={TEXT_LIMITS.name}
      testID="engine-name"
    />
  );
}

/** For a spare or, with `kartId`, for that kart. */
export function NewEngineDialog({
  like,
  kartId = null,
  onClose,
}: {
  like: EngineType;
  kartId?: string | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const model = useModel();
  const others = useOtherEngines();
  const [typed, setTyped] = useState('');
  const [type, setType] = useState(like);
  const usualName = freeName(engineName(type, t), others);
  const name = typed.trim() || usualName;
  const taken = isNameTaken(name, others);
  const add = () =>
    createEngine({ ...NO_ENGINE_DETAILS, ...type, name }, kartId, { text: t('garage.engine.added'), name });
  return (
    <FormDialog
      title={t(kartId ? 'garage.engine.new' : 'garage.engine.addSpare')}
      saveLabel={t('common.add')}
      onSave={!taken && isEngineComplete(type, model) ? add : null}
      unsaved={typed.trim() !== ''}
      onClose={onClose}
    >
      <EngineName value={typed} onChange={setTyped} taken={taken} placeholder={usualName} />
      <EngineFields engine={type} onChange={setType} />
    </FormDialog>
  );
}

export function EngineDialog({ facts, onClose }: { facts: OwnEngine; onClose: () => void }) {
  const { engine } = facts;
  const { t } = useTranslation();
  const model = useModel();
  const others = useOtherEngines(engine.id);
  const [changes, setChanges] = useState<Partial<EngineValues>>({});
  const storedDay = engine.rebuiltAt ? dayText(engine.rebuiltAt) : '';
  const [day, setDay] = useState(storedDay);
  const update = (change: typeof changes) => setChanges((current) => ({ ...current, ...change }));
  const draft = { ...engine, ...changes };
  const name = draft.name.trim();
  const taken = changes.name !== undefined && isNameTaken(name, others);
  const badDay = day.trim() !== '' && draft.rebuiltAt === null;
  const { exhaustLimitC } = draft;
  const [wasOn, setWasOn] = useState<Partial<Record<keyof Equipment, boolean>>>({});
  const asked = firstRecorded(facts, draft, model);
  const unanswered = asked.some((piece) => wasOn[piece] === undefined);
  const newPieces = asked.filter((piece) => !wasOn[piece]);
  const valid =
    !unanswered &&
    !taken &&
    !badDay &&
    isEngineComplete(draft, model) &&
    (exhaustLimitC === null || inRange('exhaustTempC', exhaustLimitC));

  function rebuild(text: string, rebuiltAt: string | null) {
    setDay(text);
    update({ rebuiltAt });
  }

  return (
    <FormDialog
      title={t('terms.field.presetId')}
      onSave={
        valid
          ? () =>
              updateEngine(
                engine.id,
                { ...changes, name },
                { text: t('garage.engine.saved'), name },
                newPieces,
              )
          : null
      }
      beside={
        unanswered && <Flag centred tone="caution" text={t('garage.engine.sayWasOn')} testID="blocker" />
      }
      unsaved={Object.keys(changes).length > 0}
      onClose={onClose}
    >
      <EngineName
        value={draft.name}
        onChange={(next) => update({ name: next })}
        taken={taken}
        placeholder={t('common.optional')}
      />
      <Folded label={t('tune.model')} summary={typeText(engine, t)} testID="other-type">
        <EngineFields engine={typeOf(draft)} onChange={update} />
      </Folded>
      {!isSameType(draft, engine) && (
        <Banner tone="caution" text={t('garage.engine.otherType')} testID="type-changed" />
      )}
      <Stack gap="s">
        <TextField
          label={t('garage.engine.rebuilt')}
          placeholder={t('common.optional')}
          value={day}
          onChange={(text) => rebuild(text, readPastDay(text, timestamp()))}
          error={badDay ? t('garage.engine.badDay', { example: dayText(timestamp()) }) : undefined}
          autoCorrect={false}
          maxLength={TEXT_LIMITS.name}
          testID="rebuiltAt"
        />
        <Button
          compact
          label={t('garage.engine.rebuiltToday')}
          onPress={() => rebuild(dayText(timestamp()), timestamp())}
          testID="rebuilt-today"
        />
      </Stack>
      <Stack gap="s">
        <Columns minWidth={150}>
          {EQUIPMENT.map((piece) => (
            <TextField
              key={piece}
              label={t(`garage.engine.${piece}`)}
              value={draft[piece]}
              onChange={(text) => update({ [piece]: text })}
              autoCorrect={false}
              maxLength={TEXT_LIMITS.name}
              testID={piece}
            />
          ))}
        </Columns>
        {asked.map((piece) => (
          <Choice
            key={piece}
            compact
            label={t('garage.engine.wasOn', { piece: t(`garage.engine.${piece}`) })}
            options={[
              { value: true, label: t('garage.found.right') },
              { value: false, label: t('garage.engine.wasNotOn') },
            ]}
            value={wasOn[piece] ?? null}
            onChange={(reply) => setWasOn((current) => ({ ...current, [piece]: reply }))}
            perLine={2}
            testID={`${piece}-was-on`}
          />
        ))}
        <Text variant="small" tone="quiet">
          {t('garage.engine.equipmentHint')}
        </Text>
      </Stack>
      <QuantityField
        field="exhaustTempC"
        label={t('garage.engine.limit')}
        hint={t('garage.engine.limitHint')}
        value={exhaustLimitC}
        onChange={(next) => update({ exhaustLimitC: next })}
        testID="exhaustLimitC"
      />
    </FormDialog>
  );
}
