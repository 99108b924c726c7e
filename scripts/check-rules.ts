import { parseArgs } from 'node:util';
import { ANSWER_RULES } from '../src/state/invariants/testing/answerRules';
import { DATA_RULES } from '../src/state/invariants/testing/dataRules';
import { checkRules } from '../src/state/invariants/testing/sequences';

const { values } = parseArgs({
  options: {
    sequences: { type: 'string', default: '1000' },
    actions: { type: 'string', default: '40' },
    seed: { type: 'string', default: '1' },
  },
});
const rules = Object.values({ ...ANSWER_RULES, ...DATA_RULES });

checkRules(
  rules,
  { seed: Number(values.seed), numRuns: Number(values.sequences) },
  Number(values.actions),
).then(() =>
  console.log(
    `All ${rules.length} rules held over ${values.sequences} sequences of up to ${values.actions} actions`,
  ),
);
