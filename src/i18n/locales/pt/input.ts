export const input = {
  decrease: 'Diminuir {{label}}',
  increase: 'Aumentar {{label}}',
  sign: 'Trocar o sinal de {{label}}',
  empty: 'Digite um valor.',
  notANumber: 'Isto não é um número.',
  notWhole: 'Digite um número inteiro.',
  ambiguous: 'Isto pode ser lido de duas formas. Tire o separador de milhares.',
  outOfRange: 'Deve estar entre {{min}} e {{max}}.',
  offer: 'Lido como {{typed}}: usar {{value}}',
  offerSame: 'Usar {{value}}',
};
