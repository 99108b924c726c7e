import { Circle, G, Path } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { useFormat } from '../useFormat';
import { CallOut, Figure, Marking } from './Figure';
import { Legend } from './Legend';
import { usePaints } from './paints';
import { SideView } from './SideView';

const SWEEP = 35;

/** An arrow round the screw, between two angles in degrees clockwise from the top. */
function Turn({ from, to }: { from: number; to: number }) {
  const { ink } = usePaints();
  const way = Math.sign(to - from);
  const neck = to - 14 * way;
  const point = (degrees: number) => {
    const angle = (degrees * Math.PI) / 180;
    return `${(SWEEP * Math.sin(angle)).toFixed(1)} ${(-SWEEP * Math.cos(angle)).toFixed(1)}`;
  };
  const flags = `${Number(Math.abs(neck - from) > 180)} ${Number(way > 0)}`;
  return (
    <>
      <Path d={`M${point(from)}A${SWEEP} ${SWEEP} 0 ${flags} ${point(neck)}`} strokeWidth={2.5} />
      <Path d={`M0 ${-SWEEP - 5}l${9 * way} 6L0 ${5 - SWEEP}z`} fill={ink} transform={`rotate(${neck})`} />
    </>
  );
}

/** The screw's head this many turns out, with a dot on one end of its slot. */
function Head({ x, turns }: { x: number; turns: number }) {
  const { steel, accent, onAccent } = usePaints();
  const format = useFormat();
  return (
    <G transform={`translate(${x} 54)`}>
      <Circle r={26} fill={steel} />
      <G stroke={onAccent} transform={`rotate(${-360 * turns})`}>
        <Circle r={20} fill={accent} />
        <Path d="M0-19V19" strokeWidth={4} strokeLinecap="butt" />
        <Circle cy={-13} r={4.5} fill={onAccent} />
      </G>
      {turns === 0 ? <Turn from={-110} to={0} /> : <Turn from={-6} to={-360 * turns} />}
      <Marking at={[0, 56]} size={22}>
        {format.number(turns, 1, 0)}
      </Marking>
    </G>
  );
}

export function AirScrewDrawing() {
  const { t } = useTranslation();
  const words = t('drawings.airScrew', { returnObjects: true });
  return (
    <>
      <Figure label={words.picture} height={218}>
        <G transform="translate(54 2) scale(0.72)">
          <SideView picked="airScrew" />
        </G>
        <CallOut number={1} at={[64, 186]} to={[128, 145]} picked />
        <CallOut number={2} at={[292, 186]} to={[196, 142]} />
      </Figure>
      <Legend number={1} {...words.screw} picked />
      <Legend number={2} {...words.idleSpeed} />
      <Figure label={words.turnsPicture} height={128}>
        <Head x={70} turns={0} />
        <Head x={200} turns={0.5} />
        <Head x={302} turns={1} />
        <CallOut number={3} at={[22, 22]} />
        <CallOut number={4} at={[148, 22]} />
      </Figure>
      <Legend number={3} {...words.close} />
      <Legend number={4} {...words.count} />
    </>
  );
}
