import { baselineOf } from '../../core/model';
import { needlesLeanToRich } from '../../core/parts/needleOrder';
import type { EngineType, Family } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { saveParts } from '../../state/parts/parts';
import { useStore } from '../../state/store';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useFormat } from '../../widgets/useFormat';

const COMMONEST: Record<Family, EngineType> = {
  rotax: { presetId: 'rotax-senior', evo: true, restrictor: null },
  aprilia: { presetId: 'aprilia-rs125', evo: false, restrictor: null },
};

/** From lean to rich, against the standard needle of the team's carburetor. */
export function Needles({ family }: { family: Family }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const own = useStore(({ paddock }) =>
    paddock.entrants.find(({ type }) => model.presets[type.presetId].family === family),
  );
  const type = own?.type ?? COMMONEST[family];
  const standard = baselineOf(type, model).jetting;
  const stock = model.stock[family].needle;

  function effectText(needle: string, deltaPct: number | null) {
    if (deltaPct === null) return t('parts.unknownEffect');
    return needle === standard.needle ? t('parts.standard') : format.mixture(deltaPct);
  }

  return (
    <Stack gap="s">
      <Text variant="small" tone="quiet">
        {t('parts.needleOrder', { needle: standard.needle, clip: standard.clip })}
      </Text>
      <Panel rows testID="needles">
        {needlesLeanToRich([...stock.keys()], type, model).map(({ needle, deltaPct }) => (
          <CheckRow
            key={needle}
            label={needle}
            detail={effectText(needle, deltaPct)}
            value={stock.get(needle) === true}
            onChange={(available) => saveParts([{ family, kind: 'needle', value: needle, available }])}
            testID={`part-${needle}`}
          />
        ))}
      </Panel>
    </Stack>
  );
}
