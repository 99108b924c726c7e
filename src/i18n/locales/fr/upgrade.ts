export const upgrade = {
  busy: 'Mise à jour de vos données',
  busyText: 'Cela n’arrive qu’une fois. En cas d’interruption, rien n’est perdu.',
  moved: 'Cette version de l’appli donne d’autres réponses pour :',
  seen: 'OK',
};
