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
      text: 'Touchez « Restaurer une sauvegarde » et choisissez le fichier. Vous voyez son contenu avant tout changement. « Fusionner » ajoute ce qui manque, pratique pour une équipe à plusieurs téléphones, et le faire deux fois est sans risque. « Remplacer » fait de cet appareil une copie exacte de la sauvegarde.',
    },
    {
      heading: 'Vous avez changé d’avis ?',
      text: 'Chaque suppression propose « Annuler » jusqu’au message suivant. Une restauration aussi, et les Préférences gardent les données d’avant la dernière, même après la fermeture de l’appli.',
    },
    {
      heading: 'Dans un navigateur',
      text: 'Vos données sont liées à l’adresse où vous avez ouvert l’appli, dans ce navigateur. Une fenêtre privée les oublie à sa fermeture. Avec l’appli installée sur l’écran d’accueil, le navigateur risque bien moins de les effacer.',
    },
  ],
};
