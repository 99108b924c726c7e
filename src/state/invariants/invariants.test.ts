import { ANSWER_RULES } from './testing/answerRules';
import { DATA_RULES } from './testing/dataRules';
import { checkRules } from './testing/sequences';

const RULES = Object.entries({ ...ANSWER_RULES, ...DATA_RULES }).map(([name, rule], seed) => [
  name,
  rule,
  seed,
]);

test.each(RULES)('%s', (_, rule, seed) => checkRules([rule], { seed, numRuns: 20 }), 180_000);
