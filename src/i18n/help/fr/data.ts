import type { Topic } from '../topic';

export const data: Topic = {
  title: 'Vos données et sauvegardes',
  sections: [
    {
      heading: 'Où elles sont',
      text: 'Sur cet appareil, et nulle part ailleurs. Il n’y a pas de compte, et l’appli n’envoie rien. Un téléphone perdu, l’appli supprimée ou les données du navigateur effacées emportent donc votre saison, sauf si vous avez une sauvegarde.',
    },
    {
      heading: 'Sauvegardez après chaque week-end de course',
      text: 'Dans les Préférences, touchez « Sauvegarder ». Un seul fichier contient vos réglages, notes, circuits, karts, roulages, pièces, règles et préférences. Envoyez-le-vous par e-mail ou mettez-le dans le cloud.',
    },
    {
      heading: 'Restaurer, ou changer de téléphone',
      text: 'Touchez « Restaurer une sauvegarde » et choisissez le fichier. Avant tout changement, vous voyez ce qui sera ajouté, modifié et supprimé, et quels gicleurs changent. « Fusionner » garde le travail des deux téléphones, suppressions comprises, et peut se répéter sans risque. « Remplacer » fait de cet appareil une copie exacte de la sauvegarde.',
    },
    {
      heading: 'Vous avez changé d’avis ?',
      text: 'Touchez « Annuler » dans le message, ou ouvrez « Actions récentes » dans les Préférences pour revenir sur une action antérieure. Le retour avant la dernière restauration reste dans les Préférences, même après avoir fermé l’app.',
    },
    {
      heading: 'Dans un navigateur',
      text: 'Vos données sont liées à l’adresse où vous avez ouvert l’appli, dans ce navigateur. Une fenêtre privée les oublie à sa fermeture. Avec l’appli installée sur l’écran d’accueil, le navigateur risque bien moins de les effacer.',
    },
  ],
};
