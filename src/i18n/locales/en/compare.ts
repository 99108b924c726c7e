export const compare = {
  title: 'Comparison',
  choose: 'Choose setups',
  older: 'Show older setups',
  full: 'Up to {{limit}} fit on the graph. Another takes the place of the first.',
  empty: 'Nothing to compare yet',
  emptyDetail: 'Choose some setups to see them side by side.',
  againstReference: 'Values that differ from the reference are marked.',
  againstFirst: 'There is no reference, so each setup is compared with the first.',
  band: { low: 'Low: 0–25% throttle', mid: 'Mid: 25–75% throttle', high: 'High: 75–100% throttle' },
  localPressure: 'Local pressure',
  cell: '{{name}}, {{label}}: {{value}}',
  cellDiffers: '{{name}}, {{label}}: {{value}}, differs',
} as const;
