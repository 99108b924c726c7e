import { useTranslation } from '../i18n/useTranslation';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Choice, type Option } from '../ui/Choice';
import { Inline } from '../ui/Layout';
import { Dialog } from './Page';

/** One way to narrow a list. */
export type Facet = {
  label: string;
  options: readonly Option<string>[];
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  testID: string;
};

const ALL = 'all';

export const optionOf = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

/** The choices in force, each of which a tap takes away. */
export function FacetChips({ facets }: { facets: readonly Facet[] }) {
  const chips = facets.flatMap(({ options, value, onChange, testID }) =>
    options
      .filter((option) => option.value === value)
      .map(({ label }) => (
        <Chip
          key={testID}
          compact
          selected
          icon="close"
          label={label}
          onPress={() => onChange(null)}
          testID={`clear-${testID}`}
        />
      )),
  );
  return chips.length > 0 && <Inline wrap>{chips}</Inline>;
}

export function FacetDialog({ facets, onClose }: { facets: readonly Facet[]; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('home.filter')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.done')} onPress={onClose} testID="confirm" />}
    >
      {facets
        .filter(({ options }) => options.length > 0)
        .map(({ label, options, value, onChange, testID }) => (
          <Choice
            key={testID}
            compact
            label={label}
            testID={`filter-${testID}`}
            options={[{ value: ALL, label: t('home.all') }, ...options]}
            value={value ?? ALL}
            onChange={(chosen) => onChange(chosen === ALL ? null : chosen)}
          />
        ))}
    </Dialog>
  );
}
