import { Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { CallOut, Figure, Marking } from './Figure';
import { Legend } from './Legend';
import { usePaints } from './paints';

const GROOVES = [1, 2, 3, 4, 5];
const CLIPPED = 3;
const grooveY = (groove: number) => 22 + 30 * groove;

const HEAD = `M160 22h32l6 6v19${'h-9v10h9v20'.repeat(5)}v22q-11-8-22 0t-22 0v-22${'v-20h9v-10h-9'.repeat(5)}V28z`;

export function ClipDrawing() {
  const { t } = useTranslation();
  const { alloy, accent, outline, lean, rich } = usePaints();
  const words = t('drawings.clip', { returnObjects: true });
  return (
    <>
      <Figure label={words.picture} height={240}>
        {/* The whole needle, and its head enlarged. */}
        <Path d="M36 20h8v110l-2.5 94h-3L36 130z" fill={alloy} />
        <Path d="M36 26h8M36 31h8M36 41h8M36 46h8" strokeWidth={1} />
        <Rect x={31} y={34} width={18} height={4} fill={accent} strokeWidth={1} />
        <Path
          d="M24 13h32v42H24zM56 13l96 9M56 55l96 136"
          stroke={outline}
          strokeWidth={1}
          strokeDasharray="4 4"
        />
        <Path d={HEAD} fill={alloy} />
        <Path d="M176 12v218" stroke={outline} strokeWidth={0.8} strokeDasharray="12 4 2 4" />
        <Rect x={136} y={grooveY(CLIPPED) - 5} width={80} height={10} rx={2} fill={accent} />
        {/* The clip, seen from above. */}
        <Path
          d="M116 177a25 25 0 1 0 0 34l-4-8h-9l-2 7a15 15 0 0 1-17-9l6-2v-8l-6-2a15 15 0 0 1 17-9l2 7h9z"
          fill={accent}
        />
        {GROOVES.map((groove) => (
          <CallOut
            key={groove}
            number={groove}
            at={[256, grooveY(groove)]}
            to={[groove === CLIPPED ? 217 : 193, grooveY(groove)]}
            picked={groove === CLIPPED}
          />
        ))}
        <Path d="M300 100V62h-9l14-22 14 22h-9v38z" fill={lean} stroke="none" />
        <Path d="M300 124v38h-9l14 22 14-22h-9v-38z" fill={rich} stroke="none" />
        <Marking at={[305, 24]} size={18} fill={lean}>
          {t('terms.verdict.lean')}
        </Marking>
        <Marking at={[305, 200]} size={18} fill={rich}>
          {t('terms.verdict.rich')}
        </Marking>
      </Figure>
      <Legend number={1} {...words.top} tone="lean" />
      <Legend number={CLIPPED} {...words.middle} picked />
      <Legend number={5} {...words.bottom} tone="rich" />
    </>
  );
}
