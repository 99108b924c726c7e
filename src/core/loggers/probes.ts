import { inRange } from '../units/quantities';

export const PROBE_ROLES = ['water', 'other', 'exhaust'] as const;
export type ProbeRole = (typeof PROBE_ROLES)[number];

/** A temperature channel with a probe on it. `role` is null where neither its name nor its heat tells. */
export type Probe = { channel: string; peakC: number; role: ProbeRole | null };

export type ProbeFigures = {
  exhaustTempC: number | null;
  waterTempC: number | null;
  probes: Probe[];
  /** The probes to ask about, each with the roles that its peak allows, likeliest first. */
  unclearProbes: (Probe & { choices: ProbeRole[] })[];
};

const ROLE_WORDS: [ProbeRole, RegExp][] = [
  ['exhaust', /\b(?:egt|exh|scarico|escape|echap|abgas|auspuff)/],
  ['water', /\b(?:wat|h 2o|h 20|coolant|ect\b|wt\b|acqua|agua|eau\b|wasser|kuhl|kuehl|refriger)/],
  [
    'other',
    /\b(?:logger|datalogger|int\b|intern|cht|head|cyl|testa|culata|culasse|zylinder|air|aria|luft|amb|iat|intake|oil|olio|huile|aceite|oleo|ol(?:\b|temp)|tyre|tire|pneu|gomm|reifen|brake|fuel|batt)/,
  ],
];

/** Hotter than any cylinder head. */
const ONLY_EXHAUST_C = 350;

export const roleNamed = (words: string) =>
  ROLE_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;

export const roleOf = (words: string, peakC: number) =>
  roleNamed(words) ?? (peakC > ONLY_EXHAUST_C ? 'exhaust' : null);

const fits = (role: ProbeRole, peakC: number) => role === 'other' || inRange(`${role}TempC`, peakC);

/** The temperatures that the probes give. `roles` holds the user's answers, by channel, for the unclear ones. */
export function probeFigures(probes: Probe[], roles: Readonly<Record<string, ProbeRole>> = {}): ProbeFigures {
  const answers = new Map(Object.entries(roles));
  const settled = (probe: Probe) => {
    const answer = answers.get(probe.channel);
    // An answer that the peak rules out means that the probe has been moved.
    return probe.role ?? (answer && fits(answer, probe.peakC) ? answer : null);
  };
  const peakOf = (role: ProbeRole) => {
    const peaks = probes.filter((probe) => settled(probe) === role && fits(role, probe.peakC));
    return peaks.length > 0 ? Math.max(...peaks.map(({ peakC }) => peakC)) : null;
  };
  const choicesFor = (peakC: number) => PROBE_ROLES.filter((role) => fits(role, peakC));
  return {
    exhaustTempC: peakOf('exhaust'),
    waterTempC: peakOf('water'),
    probes,
    unclearProbes: probes
      .filter((probe) => !settled(probe))
      .map((probe) => ({ ...probe, choices: choicesFor(probe.peakC) })),
  };
}
