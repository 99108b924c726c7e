export const input = {
  decrease: 'Diminuisci {{label}}',
  increase: 'Aumenta {{label}}',
  sign: 'Cambia il segno di {{label}}',
  empty: 'Inserisci un valore.',
  notANumber: 'Questo non è un numero.',
  notWhole: 'Inserisci un numero intero.',
  ambiguous: 'Si può leggere in due modi. Togli il separatore delle migliaia.',
  outOfRange: 'Deve essere tra {{min}} e {{max}}.',
  offer: 'Letto come {{typed}}: usa {{value}}',
  offerSame: 'Usa {{value}}',
};
