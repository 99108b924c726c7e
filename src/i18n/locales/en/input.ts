export const input = {
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  sign: 'Switch {{label}} between plus and minus',
  empty: 'Enter a value.',
  notANumber: 'This is not a number.',
  notWhole: 'Enter a whole number.',
  ambiguous: 'This could be read in two ways. Leave out the thousands mark.',
  outOfRange: 'Must be from {{min}} to {{max}}.',
  offer: 'Read as {{typed}}: use {{value}}',
  offerSame: 'Use {{value}}',
} as const;
