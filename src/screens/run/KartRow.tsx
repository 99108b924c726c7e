import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { optionOf } from '../../widgets/Facets';
import { Folded } from '../../widgets/Folded';
import type { Fields } from './panels';

/** For a run that was logged on the wrong kart. */
export function KartRow({ draft, update }: Fields) {
  const { t } = useTranslation();
  const karts = useStore((store) => store.karts);
  if (karts.every(({ id }) => id === draft.kartId)) return null;
  const label = t('terms.field.kart');
  return (
    <Folded label={label} summary={karts.find(({ id }) => id === draft.kartId)?.name ?? ''} testID="run-kart">
      <Choice
        compact
        label={label}
        options={karts.map(optionOf)}
        value={draft.kartId}
        onChange={(kartId) => update({ kartId })}
        testID="kartId"
      />
    </Folded>
  );
}
