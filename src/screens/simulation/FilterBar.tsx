import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setFilter, useListFilter } from '../../state/setups/filter';
import { useEnginesInUse } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { Dialog } from '../../widgets/Page';
import { modelName } from '../../widgets/tune/names';

const ALL = 'all';
const TEST_IDS = { kartId: 'kartId', presetId: 'engineId', trackId: 'trackId' };

function useFacets() {
  const { t } = useTranslation();
  const karts = useStore((state) => state.karts);
  const tracks = useStore((state) => state.tracks);
  const engines = useEnginesInUse().data ?? [];
  const named = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });
  return [
    { key: 'kartId', label: t('terms.field.kart'), options: karts.map(named) },
    {
      key: 'presetId',
      label: t('terms.field.presetId'),
      options: engines.map((id) => named({ id, name: modelName(id) })),
    },
    { key: 'trackId', label: t('terms.field.track'), options: tracks.map(named) },
  ] as const;
}

export const FilterBar = memo(function FilterBar() {
  const { t } = useTranslation();
  const filter = useListFilter();
  const facets = useFacets();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const active = facets.flatMap(({ key, options }) =>
    options.filter(({ value }) => value === filter[key]).map(({ label }) => ({ key, label })),
  );
  return (
    <Stack gap="s">
      <Inline gap="xs">
        <Stack grow>
          <TextField
            hideLabel
            label={t('home.search')}
            placeholder={t('home.search')}
            inputMode="search"
            autoCorrect={false}
            value={filter.search}
            onChange={(search) => setFilter({ search })}
            testID="search"
          />
        </Stack>
        <IconButton
          icon="filter"
          label={t('home.filter')}
          onPress={() => setChoosing(true)}
          testID="open-filter"
        />
      </Inline>
      {active.length > 0 && (
        <Inline wrap>
          {active.map(({ key, label }) => (
            <Chip
              key={key}
              compact
              selected
              icon="close"
              label={label}
              onPress={() => setFilter({ [key]: null })}
              testID={`clear-${TEST_IDS[key]}`}
            />
          ))}
        </Inline>
      )}
      {choosing && (
        <Dialog
          title={t('home.filter')}
          onClose={close}
          footer={<Button kind="primary" label={t('common.done')} onPress={close} testID="confirm" />}
        >
          {facets
            .filter(({ options }) => options.length > 0)
            .map(({ key, label, options }) => (
              <Choice
                key={key}
                compact
                label={label}
                testID={`filter-${TEST_IDS[key]}`}
                options={[{ value: ALL, label: t('home.all') }, ...options]}
                value={filter[key] ?? ALL}
                onChange={(value) => setFilter({ [key]: value === ALL ? null : value })}
              />
            ))}
        </Dialog>
      )}
    </Stack>
  );
});
