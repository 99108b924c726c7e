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
    high: 'Full throttle is {{amount}} lean.',
  },
  against: 'Compared with: {{source}}.',
  byVenturi: 'The Venturi law finds this, though Classic shows less.',
} as const;
