import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Aujourd’hui',
  sections: [
    {
      heading: 'Lieu et air',
      text: 'Choisissez votre circuit ou saisissez une altitude, puis la température. L’humidité et la pression sont reprises du relevé précédent ou supposées, et marquées ainsi ; saisissez-les si vous les avez. Un nouveau jour, confirmez que vous êtes toujours là. Un autre lieu demande son propre air.',
    },
    {
      heading: 'Monter ou Garder',
      text: 'Chaque kart ou moto indique « Monter » ou « Garder », avec toute autre pièce à changer. Un gicleur reste tant qu’il est entre 1% pauvre et 2% riche. Touchez « Monté » quand les pièces sont en place, pour que l’appli sache ce que porte chacun. Sans kart, la réponse vaut pour votre référence.',
    },
    {
      heading: 'Après un roulage',
      text: 'Touchez « Pauvre », « Bon » ou « Riche ». Le roulage est enregistré avec ce qui est monté et l’air du jour, ou sans air si le relevé a plus de 3 heures. Seul « Pauvre » garde un relevé ancien. « Noter la sortie » enregistre un roulage par kart, sans verdict. Activez « Mouillé » sous la pluie : un tel roulage peut enrichir le conseil, jamais l’appauvrir.',
    },
    {
      heading: 'La fiche',
      text: 'Touchez une réponse pour voir le meilleur gicleur, un gicleur d’essai à une taille d’écart, la température où le gicleur change et le calcul.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Circuits',
  sections: [
    {
      heading: 'Altitude',
      text: 'Un circuit garde son altitude, qui ne change qu’en le modifiant. Votre position peut la proposer. Si elle change, Aujourd’hui redemande l’air.',
    },
    {
      heading: 'Longueur',
      text: 'Avec la longueur, un temps au tour donne une vitesse moyenne. Elle n’agit pas sur le gicleur.',
    },
    {
      heading: 'Réunir et supprimer',
      text: 'Donnez à un circuit le nom d’un autre pour les réunir. Supprimer un circuit conserve ses réglages et ses roulages.',
    },
  ],
};
