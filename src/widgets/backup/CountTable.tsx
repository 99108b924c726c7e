import type { Kind, Records } from '../../core/facts/kinds';
import { useTranslation } from '../../i18n/useTranslation';
import { Facts } from '../../ui/Facts';
import { Panel } from '../../ui/Panel';
import { useFormat } from '../useFormat';

const LISTS = ['setups', 'notes', 'changes', 'tracks', 'karts', 'runs'] as const;

/** How much the file holds and, with `here`, how much that takes the place of. */
export function CountTable({ records, here }: { records: Records; here: ((kind: Kind) => number) | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = LISTS.filter((kind) => kind === 'setups' || records[kind].length > 0 || here?.(kind)).map(
    (kind) => ({
      label: t(`merge.list.${kind}`),
      value: [here?.(kind) ?? [], records[kind].length]
        .flat()
        .map((count) => format.number(count))
        .join(' → '),
      testID: `restore-${kind}`,
    }),
  );
  return (
    <Panel>
      <Facts facts={facts} />
    </Panel>
  );
}
