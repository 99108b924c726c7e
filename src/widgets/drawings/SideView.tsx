import { Circle, G, Path, Rect } from 'react-native-svg';
import { Marking } from './Figure';
import { usePaints } from './paints';

/** A VHSB from the side that has the screws: the airbox goes on the left, the engine on the right. */
export function SideView({ picked }: { picked: 'stamp' | 'airScrew' }) {
  const { alloy, steel, rubber, brass, accent, onAccent, outline, ink } = usePaints();
  const stamp = picked === 'stamp';
  return (
    <>
      {/* Throttle cable, its adjuster and the cap. */}
      <Path d="M186 28C186 12 196 9 222 9" strokeWidth={4} />
      <Path d="M182 26h8v16h-8zM177 41h18v7h-18zM154 48h11v6h-11zM207 48h11v6h-11z" fill={steel} />
      <Path d="M146 65v-8l4-4h22l3-5h22l3 5h22l4 4v8z" fill={rubber} />
      {/* The choke and its lever. */}
      <Path d="M222 100h21v40h-21z" fill={alloy} />
      <Path d="M224 91h20v9h-20zM231 84h6v7h-6z" fill={brass} />
      <Path d="M228 85v-8h14l26-12 3 6-27 14z" fill={rubber} />
      {/* The float bowl and its plug. */}
      <Path d="M171 270h30v5h-30zM173 275h26v11h-26zM180 275v11M192 275v11" fill={steel} />
      <Path d="M124 220h118l-3 32q-1 9-10 10l-22 2-3 6h-36l-3-6-28-2q-9-1-10-10z" fill={alloy} />
      {/* Engine spigot, body and intake bell. */}
      <Path d="M246 129h20q4 6 8 0h14l3 3v66l-3 3h-14q-4-6-8 0h-20z" fill={alloy} />
      <Path d="M94 114q26 12 56 12h90v-3h8v84h-8v7H122l-4-5q-12 2-24 7z" fill={alloy} />
      <Path d="M60 114l3-4h7l3 3h15v-5h7v114h-7v-5H73l-3 3h-7l-3-4z" fill={alloy} />
      <Path d="M150 65h72v131q0 18-14 18h-44q-14 0-14-18z" fill={alloy} />
      <Rect x={119} y={213} width={127} height={8} rx={2} fill={steel} />
      <Path
        d="M73 115v100M88 115v100M240 128v77M266 131v68M274 131v68M159 70v16M213 70v16M159 124v66M213 124v66M136 228l2 24M230 228l-2 24M252 139h9M252 144h9M279 139h7M279 144h7"
        stroke={outline}
        strokeWidth={1}
      />
      {/* The fuel inlet, over its filter, and a vent. */}
      <Path d="M125 122v-16h-2l2-7h-2l3-9h8l3 9h-2l2 7h-2v16z" fill={brass} />
      <Path d="M121 120h18v36h-18z" fill={alloy} />
      <Circle cx={130} cy={160} r={13} fill={alloy} />
      <Path d="M121 160l4.5-8h9l4.5 8-4.5 8h-9z" fill={steel} />
      <Circle cx={203} cy={142} r={6} fill={alloy} />
      <Path d="M200 142h6v18h-6z" fill={brass} />
      {/* The knurled idle-speed screw. */}
      <Circle cx={184} cy={188} r={15} strokeWidth={3} strokeDasharray="2 1.93" strokeLinecap="butt" />
      <Circle cx={184} cy={188} r={13.5} fill={steel} />
      <Path d="M177 195l14-14" strokeWidth={2.5} />
      {/* The air screw, sunk in its boss. */}
      <Circle cx={113} cy={192} r={11} fill={steel} />
      <G stroke={stamp ? ink : onAccent}>
        <Circle cx={113} cy={192} r={7.5} fill={stamp ? brass : accent} />
        <Path d="M113 186v12" strokeWidth={2} />
      </G>
      <Rect x={156} y={90} width={60} height={30} rx={2} fill={stamp ? accent : alloy} strokeWidth={1} />
      <Marking at={[186, 99]} size={12} fill={stamp ? onAccent : ink}>
        VHSB 34
      </Marking>
      <Marking at={[186, 112]} size={10} fill={stamp ? onAccent : ink}>
        XS
      </Marking>
    </>
  );
}
