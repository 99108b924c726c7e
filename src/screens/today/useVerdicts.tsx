import { lazy, Suspense, useState } from 'react';
import { runLeftWaiting } from '../../core/here/entry';
import type { Verdict } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import type { NamedEntry } from './entries';
import { logVerdict } from './record';
import type { JetQuestion } from './WhichJet';

const WhichJet = lazy(async () => ({ default: (await import('./WhichJet')).WhichJet }));

/** `give` logs a verdict, or shows `question` where it may be about the jet that has just come out. */
export function useVerdicts() {
  const { t } = useTranslation();
  const [asked, ask] = useState<JetQuestion | null>(null);
  async function give(entry: NamedEntry, verdict: Verdict): Promise<boolean> {
    const waiting = runLeftWaiting(entry.facts, timestamp());
    if (!waiting) return logVerdict(entry, verdict, t);
    ask({ entry, verdict, waiting });
    return true;
  }
  return {
    give,
    question: <Suspense>{asked && <WhichJet {...asked} onClose={() => ask(null)} />}</Suspense>,
  };
}
