import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { CallOut, Figure, Marking } from './Figure';
import { Legend } from './Legend';
import { usePaints } from './paints';
import { SideView } from './SideView';

export function StampDrawing() {
  const { t } = useTranslation();
  const { alloy, accent, onAccent } = usePaints();
  return (
    <>
      <Figure label={t('drawings.stamp.picture')} height={304}>
        <G transform="translate(52 8)">
          <SideView picked="stamp" />
        </G>
        <Path d="M120 66l88 36" strokeWidth={1.2} />
        <Circle cx={68} cy={60} r={52} fill={alloy} strokeWidth={2.5} />
        <Marking at={[68, 46]} size={20}>
          VHSB 34
        </Marking>
        <Rect x={45} y={64} width={46} height={30} rx={3} fill={accent} />
        <Marking at={[68, 79]} size={24} fill={onAccent}>
          XS
        </Marking>
        <CallOut number={1} at={[150, 26]} to={[111, 43]} />
        <CallOut number={2} at={[40, 142]} to={[56, 94]} picked />
      </Figure>
      <Legend number={1} {...t('drawings.stamp.model', { returnObjects: true })} />
      <Legend number={2} {...t('drawings.stamp.letters', { returnObjects: true })} picked />
    </>
  );
}
