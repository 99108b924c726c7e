import { nextStep, REPLIES } from './notSure';

/** Every way through the questions. */
function endings(evo, replies = []) {
  const step = nextStep(replies, evo);
  return step.question
    ? REPLIES[step.question].flatMap((reply) => endings(evo, [...replies, reply]))
    : [{ replies, ...step }];
}

const ALL = [...endings(true), ...endings(false)];
const verdictsWhere = (holds) =>
  new Set(ALL.filter(({ replies }) => holds(replies)).map((end) => end.verdict));

test.each([
  ['a clean run with a brown plug is right', true, 'clean picksUp brown steady', 'right'],
  ['an older carburetor that does not pop is right', false, 'clean picksUp unread', 'right'],
  ['an Evo that sounds clean but loses revs when hot is lean', true, 'clean picksUp brown suffers', 'lean'],
  ['an Evo with only its sound to go by is taken as lean', true, 'clean picksUp unread unnoticed', 'lean'],
  ['four-stroking is rich', true, 'burbles picksUp unread untried', 'rich'],
  ['a stumble on a black plug is rich', true, 'stumbles picksUp black differs', 'rich'],
  ['a stumble that could be either is taken as lean', true, 'stumbles picksUp unread untried', 'lean'],
  ['a hollow bog outweighs signs of rich', false, 'burbles bogs black untried', 'lean'],
  ['a stumble on every jet is not jetting', true, 'stumbles picksUp brown same', null],
  ['a bog on every jet is not jetting', false, 'clean bogs unread same', null],
])('%s', (_, evo, replies, verdict) => {
  expect(nextStep(replies.split(' '), evo)).toMatchObject({ verdict });
});

test('hanging out of slow corners points to the low circuit, even with a black plug', () => {
  expect(nextStep(['clean', 'hangs', 'black'], false)).toEqual({ finding: 'lowCircuit', verdict: null });
});

test('every way through takes three or four questions', () => {
  expect(new Set(ALL.map(({ replies }) => replies.length))).toEqual(new Set([3, 4]));
});

test.each(['white', 'pops', 'fades', 'suffers'])('"%s" ends in Lean whatever else is said', (sign) => {
  expect(verdictsWhere((replies) => replies.includes(sign))).toEqual(new Set(['lean']));
});

test('a run that misbehaved anywhere is never Right', () => {
  const misbehaved = (replies) => !replies.includes('clean') || !replies.includes('picksUp');
  expect(verdictsWhere(misbehaved)).toEqual(new Set(['lean', 'rich', null]));
});

test('no two questions share a reply, which would answer both', () => {
  const replies = Object.values(REPLIES).flat();
  expect([...new Set(replies)]).toEqual(replies);
});
