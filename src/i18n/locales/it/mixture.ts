export const mixture = {
  caption: 'Ricchezza in funzione del gas · legge {{law}}',
  graphInWords: 'Grafico della ricchezza in funzione dell’apertura del gas. Più in alto è più grassa.',
  lineInWords: '{{name}}: {{closed}} a gas chiuso, {{half}} a metà gas, {{full}} a tutto gas.',
  atThrottle: 'A {{throttle}}',
  governs: { low: 'Getto minimo, vite aria', mid: 'Spillo, tacca, polverizzatore', high: 'Getto massimo' },
  level: {
    note: 'Magra in apertura',
    caution: 'Attenzione: magra',
    danger: 'Pericolo: tanto magra da grippare',
  },
  leanIn: {
    low: 'Ai bassi è magra di {{amount}}.',
    mid: 'Ai medi è magra di {{amount}}.',
    high: 'A tutto gas è magra di {{amount}}.',
  },
  against: 'Confronto con: {{source}}.',
  byVenturi: 'Lo rileva la legge Venturi, anche se la Classica indica meno.',
};
