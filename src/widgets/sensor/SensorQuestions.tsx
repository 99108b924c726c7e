import { isOld } from '../../core/here/today';
import { isFromMeter } from '../../core/sensors/todaysAir';
import { useToday } from '../../state/here/today';
import { SensorNotes } from './SensorNotes';
import { WhereAreYou } from './WhereAreYou';

/** All that a sensor adds below the place and the air. On a good day, nothing. */
export function SensorQuestions({ onElsewhere }: { onElsewhere: () => void }) {
  const { weather } = useToday();
  return (
    <>
      <SensorNotes hasOtherAir={weather !== null && !isOld(weather) && !isFromMeter(weather)} />
      <WhereAreYou onElsewhere={onElsewhere} />
    </>
  );
}
