export const home = {
  'new': 'Neues Setup',
  empty: 'Noch keine Setups',
  whyReference:
    'Beginne mit einem Setup, das sicher gut lief: Als Referenz überträgt die App damit dein eigenes Gemisch auf jede Luft.',
  create: 'Setup anlegen',
  quickJet: 'Nur eine Düse zum Start',
  noReference:
    'Noch keine Referenz. Öffne das Menü eines Setups, das gut lief, und mache es zur Referenz: Empfehlungen gehen dann davon aus.',
  search: 'Setups suchen',
  filter: 'Filter',
  all: 'Alle',
  noMatch: 'Kein Setup passt dazu',
  showAll: 'Alle Setups zeigen',
  hidden: 'Im Diagramm ausgeblendet',
  someDrawn: '{{lines}} Linien sind gezeichnet. Filtere Setups oder blende sie aus, um andere zu sehen.',
  nothingDrawn: 'Nichts zu zeichnen: Diese Setups sind ausgeblendet oder herausgefiltert.',
  caveat: {
    stale: 'Alte Wettermeldung',
    sample: 'Beispielwetter',
    distant: 'Ferne Station',
    assumed: 'Luft teils angenommen',
  },
  failed: 'Deine Setups ließen sich nicht lesen',
  retry: 'Erneut versuchen',
};
