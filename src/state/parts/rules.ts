import { DEFAULT_RULES } from '../../catalog/rules';
import { type Rule, ruleId } from '../../core/records/parts';
import { act } from '../actions/act';
import type { Edit } from '../actions/write';
import { useStore } from '../store';

type Entry = Omit<Rule, 'id'>;

const isBundled = ({ carburetor, part, value }: Entry) =>
  DEFAULT_RULES[carburetor][part].some((listed) => listed === value);

export const isOwnRule = (rule: Entry) => rule.legal !== isBundled(rule);

function setRules(edit: Edit, entries: readonly Entry[]): Promise<void> {
  const distinct = new Map(entries.map((entry) => [ruleId(entry), entry]));
  return edit.set(
    'rules',
    [...distinct].map(([id, entry]) => ({
      blank: { ...entry, id, legal: isBundled(entry) },
      values: { legal: entry.legal },
    })),
  );
}

/** Adds parts to the rule lists, or takes them off. */
export const saveRules = (entries: readonly Entry[]) =>
  act(
    { code: 'rulesChanged', name: entries.map(({ value }) => value).join(', ') },
    (edit) => setRules(edit, entries),
    {
      quiet: entries.every(({ legal }) => legal),
    },
  );

export const resetRules = () =>
  act({ code: 'rulesReset' }, (edit) =>
    setRules(
      edit,
      useStore.getState().rules.map((rule) => ({ ...rule, legal: isBundled(rule) })),
    ),
  );
