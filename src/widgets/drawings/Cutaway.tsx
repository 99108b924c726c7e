import { Path, Rect } from 'react-native-svg';
import { usePaints } from './paints';

export type DrawnPart = 'airScrewTurns' | 'idleJet' | 'needle' | 'atomizer' | 'mainJet' | 'floatWeight';

/** A VHSB cut along its bore at half throttle. Air flows from left to right. */
export function Cutaway({ picked }: { picked?: DrawnPart }) {
  const { alloy, steel, rubber, brass, fuel, panel, accent, outline, quiet } = usePaints();
  const paint = (part: DrawnPart, material: string) => (part === picked ? accent : material);
  return (
    <>
      {/* The bowl, its fuel and the floats. */}
      <Path d="M100 196h160v76q0 14-14 14h-44v18h-44v-18h-44q-14 0-14-14z" fill={alloy} />
      <Path d="M106 196h148v26H106z" fill={panel} strokeWidth={1} />
      <Path d="M106 222h148v48q0 10-10 10h-49v16h-30v-16h-49q-10 0-10-10z" fill={fuel} strokeWidth={1} />
      <Path d="M165 304h30v10h-30zM173 304v10M187 304v10" fill={steel} />
      <Path d="M133 204v76M236 204v76" />
      <Rect x={118} y={211} width={30} height={48} rx={6} fill={paint('floatWeight', steel)} />
      <Rect x={221} y={211} width={29} height={48} rx={6} fill={paint('floatWeight', steel)} />
      {/* The body, above and below the bore. */}
      <Path d="M52 92v108M296 112v68" stroke={outline} strokeWidth={1} />
      <Path d="M52 86h26q20 16 66 18V36h9v80Q84 116 52 94zM296 106h-80V36h-9v80h89z" fill={alloy} />
      <Path d="M52 204h26q10-6 22-6h66v46h28v-46h3v22h19v-22h46v-14h34v-10H153Q84 174 52 196z" fill={alloy} />
      {/* Cap, cable, spring and slide. */}
      <Path d="M180 6v62" strokeWidth={1.2} />
      <Path d="M175 14h10v14h-10z" fill={steel} />
      <Path d="M140 38v-8l4-4h72l4 4v8z" fill={rubber} />
      <Path d="M156 76h8v22h32V76h8v70h-28l-20-9z" fill={steel} />
      <Path d="M167 40l26 4-26 5 26 5-26 5 26 5-26 5 26 5-26 5" stroke={quiet} strokeWidth={1.2} />
      {/* The idle circuit: air past the screw, fuel up through the jet. */}
      <Path d="M70 188h136M206 175v44" strokeWidth={6} strokeLinecap="butt" />
      <Path d="M64 188h142M206 173v46" stroke={panel} strokeWidth={3.5} strokeLinecap="butt" />
      <Path d="M88 186l4 8v15h4v10h-6v-4h-4v4h-6v-10h4v-15z" fill={paint('airScrewTurns', brass)} />
      <Path d="M202 208h9v14h2v13h-13v-13h2z" fill={paint('idleJet', brass)} />
      <Path d="M206.5 209v25" strokeWidth={1} />
      {/* The main circuit: jet, atomizer, and the needle on its clip. */}
      <Path d="M171 168h18v82h-18z" fill={paint('atomizer', brass)} />
      <Path d="M176 168h8v82h-8z" fill={fuel} strokeWidth={1} />
      <Path d="M173 250h14v6h5v16h-24v-16h5z" fill={paint('mainJet', brass)} />
      <Path d="M178 250h4v22h-4z" fill={fuel} strokeWidth={1} />
      <Path d="M177 86h6v70l-2 56h-2l-2-56z" fill={paint('needle', panel)} strokeWidth={1.2} />
      <Path d="M170 93h20v5h-20z" fill={paint('needle', panel)} strokeWidth={1.2} />
      <Path d="M24 146h88m-10-7l10 7-10 7M248 146h88m-10-7l10 7-10 7" stroke={outline} strokeWidth={3} />
    </>
  );
}
