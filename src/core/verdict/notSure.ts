import type { Verdict } from '../records/run';

/** What the driver can be asked, and the replies to choose from. */
export const REPLIES = {
  straight: ['clean', 'pops', 'fades', 'burbles', 'stumbles'],
  corners: ['picksUp', 'bogs', 'hangs'],
  plug: ['white', 'brown', 'black', 'unread'],
  otherJets: ['same', 'differs', 'untried'],
  heat: ['steady', 'suffers', 'unnoticed'],
} as const;

export type Question = keyof typeof REPLIES;
export type Reply = (typeof REPLIES)[Question][number];

/** Each way in which the questions can end. Without a verdict, no main jet would cure it. */
const FINDINGS = {
  whitePlug: 'lean',
  pops: 'lean',
  fades: 'lean',
  bogs: 'lean',
  stumbles: 'lean',
  quietEvo: 'lean',
  burbles: 'rich',
  blackPlug: 'rich',
  clean: 'right',
  everyJet: null,
  lowCircuit: null,
} as const satisfies Record<string, Verdict | null>;

export type Finding = keyof typeof FINDINGS;
export type Step = { question: Question } | { finding: Finding; verdict: Verdict | null };

type Said = (reply: Reply) => boolean;

function questionsFor(said: Said, evo: boolean): Question[] {
  const always: Question[] = ['straight', 'corners', 'plug'];
  if (said('white') || said('pops') || said('fades')) return always;
  if (said('stumbles') || said('burbles') || said('bogs')) return [...always, 'otherJets'];
  // A lean Evo may not pop, so that it sounded clean is not enough.
  return evo ? [...always, 'heat'] : always;
}

/** Signs of lean come first: a wrong Lean costs a little speed, a wrong Rich or Right an engine. */
function findingOf(said: Said): Finding {
  if (said('white')) return 'whitePlug';
  if (said('pops')) return 'pops';
  if (said('fades') || said('suffers')) return 'fades';
  if (said('same')) return 'everyJet';
  if (said('bogs')) return 'bogs';
  if (said('stumbles')) return said('black') ? 'blackPlug' : 'stumbles';
  if (said('burbles')) return 'burbles';
  // Ahead of the plug, which a rich low circuit blackens too.
  if (said('hangs')) return 'lowCircuit';
  if (said('black')) return 'blackPlug';
  return said('unnoticed') && said('unread') ? 'quietEvo' : 'clean';
}

/** The next question for someone who cannot tell how a run was jetted, or what their replies come to. */
export function nextStep(replies: readonly Reply[], evo: boolean): Step {
  const said: Said = (reply) => replies.includes(reply);
  const question = questionsFor(said, evo).find((asked) => !REPLIES[asked].some(said));
  if (question) return { question };
  const finding = findingOf(said);
  return { finding, verdict: FINDINGS[finding] };
}
