export const mixture = {
  caption: 'Ricchezza in funzione del gas · legge {{law}}',
  graphInWords: 'Grafico della ricchezza in funzione dell’apertura del gas. Più in alto è più grassa.',
  lineInWords: '{{name}}: {{closed}} a gas chiuso, {{half}} a metà gas, {{full}} a tutto gas.',
  atThrottle: 'A {{throttle}}',
  governs: {
    low: 'Getto minimo, vite aria',
    mid: 'Spillo, tacca, polverizz.',
    high: 'Getto massimo',
  },
  level: {
    note: 'Magra in apertura',
    caution: 'Attenzione: magra',
    danger: 'Pericolo: tanto magra da grippare',
  },
  leanIn: {
    low: 'Ai bassi è magra di {{amount}}.',
    mid: 'Ai medi è magra di {{amount}}.',
    high: 'A tutto gas: {{amount}}.',
  },
  against: 'Confronto con: {{basis}}.',
  byVenturi: 'Lo rileva la legge Venturi, anche se la Classica indica meno.',
  ranLean: 'era magra',
  markedLean: 'Pericolo: così ha già girato magro',
  markedLeanDetail: 'Questo motore ha girato magro con questa carburazione, o con una più grassa.',
  leanWithoutAir: 'Attenzione: questo getto ha già girato magro',
  leanWithoutAirDetail:
    'Questo motore ha girato magro con questo getto o uno più grande, in un’aria non nota. Aggiungi l’aria a quel turno.',
  sizes: {
    lean_one: '{{count}} punto magra ({{amount}})',
    lean_other: '{{count}} punti magra ({{amount}})',
    rich_one: '{{count}} punto grassa ({{amount}})',
    rich_other: '{{count}} punti grassa ({{amount}})',
  },
  otherEngine: 'motore diverso',
  otherEngines:
    'Sono motori diversi. Ognuno è misurato dalla propria base, quindi le percentuali sono solo indicative.',
};
