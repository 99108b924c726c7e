export const parts = {
  title: 'Pièces',
  kind: 'Type de pièce',
  atHand:
    'Vous en avez {{have}} sur {{total}}. Touchez pour en rayer : les conseils n’utilisent que ce que vous avez.',
  all: 'Tous',
  none: 'Aucun',
  usual: 'En 0, 2, 5, 8',
  range: 'Une plage…',
  rangeTitle: 'Une plage de gicleurs principaux',
  from: 'Le plus petit',
  to: 'Le plus gros',
  usualOnly: 'Seulement les tailles en 0, 2, 5 ou 8',
  keepRange: 'Je n’ai que ceux-ci',
  add: {
    needle: 'Ajouter une aiguille',
    atomizer: 'Ajouter un puits d’aiguille',
    idleJet: 'Ajouter un gicleur de ralenti',
    floatWeight: 'Ajouter un poids de flotteur, en grammes',
  },
  wholeSize: 'Saisissez un nombre entier de {{min}} à {{max}}.',
  remove: 'Retirer {{part}} de la liste',
  rulesTitle: 'Règles du Challenge',
  rulesNotice:
    'Les règles du Rotax Max Challenge varient selon l’année et le pays, et ces listes ne sont pas vérifiées : comparez-les à votre règlement. Gicleur principal, cran et vis d’air sont libres.',
  free: 'Libre : toute pièce est autorisée.',
  resetRules: 'Réinitialiser les listes',
};
