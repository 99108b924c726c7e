export const input = {
  decrease: 'Reducir {{label}}',
  increase: 'Aumentar {{label}}',
  sign: 'Cambiar el signo de {{label}}',
  empty: 'Introduce un valor.',
  notANumber: 'Esto no es un número.',
  notWhole: 'Introduce un número entero.',
  ambiguous: 'Se puede leer de dos formas. Quita el separador de miles.',
  outOfRange: 'Debe estar entre {{min}} y {{max}}.',
  offer: 'Leer como {{typed}}: usar {{value}}',
  offerSame: 'Usar {{value}}',
};
