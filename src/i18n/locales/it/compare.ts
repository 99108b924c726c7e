export const compare = {
  title: 'Confronto',
  choose: 'Scegli i setup',
  older: 'Mostra i setup precedenti',
  full: 'Nel grafico ne stanno fino a {{limit}}. Un altro prende il posto del primo.',
  empty: 'Ancora niente da confrontare',
  emptyDetail: 'Scegli dei setup per vederli affiancati.',
  againstReference: 'I valori diversi dal riferimento sono evidenziati.',
  againstFirst: 'Non c’è un riferimento, quindi ogni setup è confrontato con il primo.',
  band: { low: 'Bassi: 0–25% di gas', mid: 'Medi: 25–75% di gas', high: 'Alti: 75–100% di gas' },
  localPressure: 'Pressione locale',
  cell: '{{name}}, {{label}}: {{value}}',
  cellDiffers: '{{name}}, {{label}}: {{value}}, diverso',
};
