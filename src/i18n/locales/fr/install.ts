export const install = {
  title: 'Ajouter à l’écran d’accueil',
  whyFirst:
    'Faites-le avant toute saisie. Dans le navigateur, vos données peuvent être effacées après sept jours sans visite. Sur l’écran d’accueil, elles sont conservées.',
  whyMove:
    'Dans le navigateur, vos données peuvent être effacées après sept jours sans visite. Sur l’écran d’accueil, elles sont conservées, mais l’app y démarre vide : emportez une sauvegarde.',
  step: {
    backUp: 'Faites une sauvegarde et choisissez « Enregistrer dans Fichiers ».',
    add: 'Dans le menu du navigateur, touchez « Partager », puis « Sur l’écran d’accueil ».',
    open: 'Désormais, ouvrez Carb Tuner par son icône.',
    restore: 'Ouvrez Carb Tuner par son icône et restaurez ce fichier.',
  },
  already: 'Déjà ajoutée ? Passez par l’icône : ce que vous y avez saisi n’apparaît pas ici.',
  later: 'Pas maintenant',
  bringTitle: 'Récupérez vos données',
  bringText:
    'Sur l’écran d’accueil, Carb Tuner démarre vide. Ce que vous avez saisi dans le navigateur s’y trouve toujours : faites-y une sauvegarde, puis restaurez-la ici.',
  fresh: 'Rien à récupérer',
};
