export const compare = {
  title: 'Vergleich',
  choose: 'Setups wählen',
  older: 'Ältere Setups zeigen',
  full: 'Bis zu {{limit}} passen ins Diagramm. Ein weiteres ersetzt das erste.',
  empty: 'Noch nichts zu vergleichen',
  emptyDetail: 'Wähle Setups, um sie nebeneinander zu sehen.',
  againstReference: 'Werte, die von der Referenz abweichen, sind markiert.',
  againstFirst: 'Es gibt keine Referenz, daher wird jedes Setup mit dem ersten verglichen.',
  band: { low: 'Unten: 0–25% Gas', mid: 'Mitte: 25–75% Gas', high: 'Oben: 75–100% Gas' },
  localPressure: 'Druck vor Ort',
  cell: '{{name}}, {{label}}: {{value}}',
  cellDiffers: '{{name}}, {{label}}: {{value}}, weicht ab',
};
