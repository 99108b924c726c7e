import { isSameType } from '../core/records/pick';
import type { Setup } from '../core/records/setup';
import type { EngineType } from '../core/records/tune';
import { useTranslation } from '../i18n/useTranslation';
import { useSetupList } from '../state/setups/queries';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Inline } from '../ui/Layout';
import { setupName } from './setup/setupName';

type Props = { engine: EngineType; kartId?: string; value: string | null; onChange: (setup: Setup) => void };

/** The setups of this engine that no other kart has. */
export function KnownGoodChoice({ engine, kartId, value, onChange }: Props) {
  const { t } = useTranslation();
  const list = useSetupList({ presetId: engine.presetId, evo: engine.evo });
  const setups =
    list.data?.filter((setup) => isSameType(setup, engine) && (!setup.kartId || setup.kartId === kartId)) ??
    [];
  if (setups.length === 0 && !list.hasNextPage) return null;
  return (
    <Field label={t('garage.proof.knownGood')}>
      <Inline wrap>
        {setups.map((setup) => (
          <Chip
            key={setup.id}
            compact
            label={`${setupName(setup, t)} · ${setup.mainJet}`}
            selected={setup.id === value}
            onPress={() => onChange(setup)}
            testID="known-good"
          />
        ))}
        {list.hasNextPage && (
          <Button compact label={t('compare.older')} onPress={() => list.fetchNextPage()} />
        )}
      </Inline>
    </Field>
  );
}
