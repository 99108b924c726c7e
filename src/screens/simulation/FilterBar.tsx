import { memo, useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { setFilter, useListFilter } from '../../state/setups/filter';
import { type SetupFilter, useEnginesInUse } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { type Facet, FacetChips, FacetDialog, optionOf } from '../../widgets/Facets';
import { fleetOf } from '../../widgets/karts/names';
import { modelName } from '../../widgets/tune/names';

function useFacets(filter: SetupFilter): Facet[] {
  const { t } = useTranslation();
  const karts = useStore((state) => state.karts);
  const vehicle = useStore(({ paddock }) => (fleetOf(paddock.karts) === 'bike' ? 'bike' : 'kart'));
  const tracks = useStore((state) => state.tracks);
  const engines = (useEnginesInUse().data ?? []).map((id) => ({ id, name: modelName(id) }));
  const on = (key: 'kartId' | 'presetId' | 'trackId') => ({
    value: filter[key],
    onChange: (value: string | null) => setFilter({ [key]: value }),
    testID: key,
  });
  return [
    { ...on('kartId'), label: t(`tune.vehicle.${vehicle}`), options: karts.map(optionOf) },
    {
      ...on('presetId'),
      label: t('terms.field.presetId'),
      options: engines.map(optionOf),
      testID: 'engineId',
    },
    { ...on('trackId'), label: t('terms.field.track'), options: tracks.map(optionOf) },
  ];
}

export const FilterBar = memo(function FilterBar() {
  const { t } = useTranslation();
  const filter = useListFilter();
  const facets = useFacets(filter);
  const [choosing, setChoosing] = useState(false);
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
      <FacetChips facets={facets} />
      {choosing && <FacetDialog facets={facets} onClose={() => setChoosing(false)} />}
    </Stack>
  );
});
