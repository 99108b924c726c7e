export const mixture = {
  caption: 'Gemisch über Gasstellung · Regel {{law}}',
  graphInWords: 'Diagramm des Gemischs über der Gasstellung. Höher ist fetter.',
  lineInWords: '{{name}}: {{closed}} geschlossen, {{half}} bei Halbgas, {{full}} bei Vollgas.',
  atThrottle: 'Bei {{throttle}}',
  governs: { low: 'Leerlaufdüse, Luftschraube', mid: 'Nadel, Clip, Mischrohr', high: 'Hauptdüse' },
  level: {
    note: 'Untenrum mager',
    caution: 'Achtung: mager',
    danger: 'Gefahr: so mager droht ein Kolbenfresser',
  },
  leanIn: {
    low: 'Der untere Bereich ist {{amount}} zu mager.',
    mid: 'Der mittlere Bereich ist {{amount}} zu mager.',
    high: 'Vollgas ist {{amount}} zu mager.',
  },
  against: 'Verglichen mit: {{source}}.',
  byVenturi: 'Das ergibt die Regel Venturi, auch wenn Klassisch weniger zeigt.',
};
