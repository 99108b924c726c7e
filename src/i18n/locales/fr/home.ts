export const home = {
  'new': 'Nouveau réglage',
  empty: 'Aucun réglage',
  whyReference:
    'Commencez par un réglage qui marchait bien : comme référence, il permet à l’appli de transposer votre carburation à n’importe quel air.',
  create: 'Créer un réglage',
  quickJet: 'Juste un gicleur de départ',
  noReference:
    'Pas encore de référence. Ouvrez le menu d’un réglage qui marchait bien et prenez-le comme référence : les conseils en partiront.',
  search: 'Chercher un réglage',
  filter: 'Filtrer',
  all: 'Tous',
  noMatch: 'Aucun réglage ne correspond',
  showAll: 'Voir tous les réglages',
  hidden: 'Masqué sur le graphique',
  someDrawn: '{{lines}} courbes sont tracées. Filtrez ou masquez des réglages pour en voir d’autres.',
  nothingDrawn: 'Rien à tracer : ces réglages sont masqués ou filtrés.',
  caveat: {
    stale: 'Relevé météo ancien',
    sample: 'Météo d’exemple',
    distant: 'Station éloignée',
    assumed: 'Air en partie supposé',
  },
  failed: 'Impossible de lire vos réglages',
  retry: 'Réessayer',
};
