import { fuelNamed } from '../../core/records/fuel';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { fuelTitle } from '../../widgets/fuels/fuelTitle';
import { FittedPlate } from '../../widgets/karts/FittedPlate';
import { fleetOf, inOneLine, typeText } from '../../widgets/karts/names';
import { useFormat } from '../../widgets/useFormat';

export function Karts() {
  const { t } = useTranslation();
  const format = useFormat();
  const karts = useStore(({ paddock }) => paddock.karts);
  const onOneFuel = new Set(karts.map(({ fuel }) => fuel?.fuelId)).size === 1;
  return (
    <Panel rows label={t(`garage.${fleetOf(karts)}.all`)}>
      {karts.map((facts) => {
        const { kart, engine, type, fuels } = facts;
        if (!kart) return null;
        const model = typeText(type, t);
        return (
          <Row
            key={kart.id}
            label={kart.name}
            detail={inOneLine(
              model !== kart.name && model,
              engine?.name && t('garage.engine.named', { name: engine.name }),
              !onOneFuel && fuelTitle(fuelNamed(kart.fuelId, fuels), format, t),
            )}
            trailing={
              <Inline gap="xs">
                <FittedPlate facts={facts} />
                <Icon name="chevron" tone="quiet" />
              </Inline>
            }
            onPress={() => services().navigator.open('kart', { kartId: kart.id })}
            testID="open-kart"
          />
        );
      })}
    </Panel>
  );
}
