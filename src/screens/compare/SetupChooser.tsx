import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { useSetupList } from '../../state/setups/queries';
import { Button } from '../../ui/Button';
import { PEN_COUNT } from '../../ui/chart/lines';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Dialog } from '../../widgets/Page';
import { setupName } from '../../widgets/setup/setupName';
import { engineName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

type Props = { chosen: readonly string[]; onChange: (ids: string[]) => void; onClose: () => void };

export function SetupChooser({ chosen, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const list = useSetupList({ search });
  const setups = list.data?.filter(({ isReference }) => !isReference);
  const footer = (
    <>
      {chosen.length === PEN_COUNT && (
        <Text variant="small" centred>
          {t('compare.full', { limit: PEN_COUNT })}
        </Text>
      )}
      <Button kind="primary" label={t('common.done')} onPress={onClose} testID="confirm" />
    </>
  );
  return (
    <Dialog title={t('compare.choose')} onClose={onClose} footer={footer}>
      <TextField
        hideLabel
        label={t('home.search')}
        placeholder={t('home.search')}
        value={search}
        onChange={setSearch}
        testID="search"
      />
      {setups?.length === 0 ? (
        <Text tone="quiet">{t('home.noMatch')}</Text>
      ) : (
        <Panel rows>
          {setups?.map((setup) => (
            <CheckRow
              key={setup.id}
              label={setupName(setup, t)}
              detail={[setup.mainJet, engineName(setup, t), format.date(setup.createdAt)].join(' · ')}
              value={chosen.includes(setup.id)}
              onChange={(on) =>
                onChange(
                  on ? [...chosen, setup.id].slice(-PEN_COUNT) : chosen.filter((id) => id !== setup.id),
                )
              }
              testID="compare-option"
            />
          ))}
        </Panel>
      )}
      {list.hasNextPage && <Button compact label={t('compare.older')} onPress={() => list.fetchNextPage()} />}
    </Dialog>
  );
}
