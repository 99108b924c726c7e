export const input = {
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  sign: '{{label}} zwischen Plus und Minus wechseln',
  empty: 'Gib einen Wert ein.',
  notANumber: 'Das ist keine Zahl.',
  notWhole: 'Gib eine ganze Zahl ein.',
  ambiguous: 'Das lässt sich auf zwei Arten lesen. Lass das Tausenderzeichen weg.',
  outOfRange: 'Erlaubt sind {{min}} bis {{max}}.',
  offer: 'Als {{typed}} gelesen: {{value}} nehmen',
  offerSame: '{{value}} nehmen',
};
