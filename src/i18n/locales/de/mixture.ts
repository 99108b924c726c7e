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
    high: 'Vollgas ist {{amount}}.',
  },
  against: 'Verglichen mit: {{basis}}.',
  byVenturi: 'Das ergibt die Regel Venturi, auch wenn Klassisch weniger zeigt.',
  ranLean: 'lief zu mager',
  markedLean: 'Gefahr: Das lief schon zu mager',
  markedLeanDetail: 'Dieser Motor lief mit diesem oder einem fetteren Gemisch zu mager.',
  leanWithoutAir: 'Achtung: Diese Düse lief schon mager',
  leanWithoutAirDetail:
    'Dieser Motor lief mit dieser oder einer größeren Düse zu mager, bei unbekannter Luft. Trage die Luft bei jenem Lauf nach.',
  sizes: {
    lean_one: '{{count}} Größe zu mager ({{amount}})',
    lean_other: '{{count}} Größen zu mager ({{amount}})',
    rich_one: '{{count}} Größe zu fett ({{amount}})',
    rich_other: '{{count}} Größen zu fett ({{amount}})',
  },
  otherEngine: 'anderer Motor',
  otherEngines:
    'Das sind verschiedene Motoren. Jeder wird an seiner eigenen Basis gemessen, die Prozente sind also nur ein Anhalt.',
};
