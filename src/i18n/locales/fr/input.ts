export const input = {
  decrease: 'Diminuer {{label}}',
  increase: 'Augmenter {{label}}',
  sign: 'Changer le signe de {{label}}',
  empty: 'Saisissez une valeur.',
  notANumber: 'Ce n’est pas un nombre.',
  notWhole: 'Saisissez un nombre entier.',
  ambiguous: 'Cela peut se lire de deux façons. Retirez le séparateur de milliers.',
  outOfRange: 'Il faut entre {{min}} et {{max}}.',
  offer: 'Lu comme {{typed}} : utiliser {{value}}',
  offerSame: 'Utiliser {{value}}',
};
