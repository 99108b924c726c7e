export const mixture = {
  caption: 'Richness against throttle · {{law}} law',
  graphInWords: 'Graph of richness against throttle opening. Higher is richer.',
  lineInWords: '{{name}}: {{closed}} closed, {{half}} at half throttle, {{full}} wide open.',
  atThrottle: 'At {{throttle}}',
  governs: { low: 'Idle jet, air screw', mid: 'Needle, clip, atomizer', high: 'Main jet' },
  level: { note: 'Lean off idle', caution: 'Caution: lean', danger: 'Danger: lean enough to seize' },
  leanIn: {
    low: 'The low range is {{amount}} lean.',
    mid: 'The mid range is {{amount}} lean.',
    high: 'Full throttle is {{amount}}.',
  },
  against: 'Compared with: {{basis}}.',
  byVenturi: 'The Venturi law finds this, though Classic shows less.',
  ranLean: 'it ran lean',
  markedLean: 'Danger: this has run lean',
  markedLeanDetail: 'This engine ran lean on this mixture, or on a richer one.',
  leanWithoutAir: 'Caution: this jet has run lean',
  leanWithoutAirDetail:
    'This engine ran lean on this jet or a larger one, in air that is not known. Add the air to that run in the Logbook.',
  sizes: {
    lean_one: '{{count}} size lean ({{amount}})',
    lean_other: '{{count}} sizes lean ({{amount}})',
    rich_one: '{{count}} size rich ({{amount}})',
    rich_other: '{{count}} sizes rich ({{amount}})',
  },
  otherEngine: 'different engine',
  otherEngines:
    'These are different engines. Each is measured from its own baseline, so the percentages are only a rough guide.',
} as const;
