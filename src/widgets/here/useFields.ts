import { currentFields } from '../../state/here/air';
import { useShown } from '../../state/here/shown';
import { useToday } from '../../state/here/today';

/** Today, with what stands in the header's fields. */
export function useFields() {
  const today = useToday();
  useShown(({ shown }) => shown?.form);
  const { draft, altitudeM } = currentFields();
  return { ...today, draft, altitudeM };
}
