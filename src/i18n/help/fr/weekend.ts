import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Carnet',
  sections: [
    {
      heading: 'Week-ends',
      text: 'Les roulages sur un circuit, sur des jours qui se suivent, forment un week-end. Il n’y a rien à créer. Le filtre limite la liste à un kart ou à un circuit.',
    },
    {
      heading: 'Ajouter un roulage après coup',
      text: 'Indiquez le kart, l’heure et le circuit. Le roulage reprend ce qui était monté, le rapport et les pneus d’avant, et le relevé le plus proche sur ce circuit à 3 heures près.',
    },
    {
      heading: 'Un second téléphone',
      text: 'Ouvrez un week-end, touchez Partager puis Envoyer ce week-end. Transmettez le fichier par AirDrop, Quick Share ou Bluetooth, sans réseau. Sur l’autre téléphone, Recevoir un week-end montre ce qui changera avant la fusion.',
    },
  ],
};

export const weekend: Topic = {
  title: 'Un week-end',
  sections: [
    {
      heading: 'Le tableau',
      text: 'Chaque ligne est une sortie\u00a0: les karts partis dans la même heure. Un roulage montre son gicleur, son verdict et son meilleur tour. Dessous, le graphique met le gicleur de chaque kart en regard de l’air.',
    },
    {
      heading: 'Mesures de toute l’équipe',
      text: 'Touchez l’heure d’une sortie et choisissez une colonne. La touche Suivant du clavier passe d’un kart à l’autre, puis à la colonne suivante. Le rapport et les pneus sont repris dans les roulages notés ensuite.',
    },
    {
      heading: 'Essais de gicleur',
      text: 'Un jour où un kart a roulé avec plusieurs gicleurs peut être comparé. La dispersion est l’écart type des tours d’un roulage, sans ceux à plus de 7% du meilleur. Un écart plus petit peut tenir du hasard, et une piste qui se gomme avantage tout gicleur monté plus tard.',
    },
  ],
};

export const run: Topic = {
  title: 'Un roulage',
  sections: [
    {
      heading: 'Ce qu’il faut',
      text: 'Seulement l’heure et les pièces. Verdict, mesures et air sont facultatifs, et un nouvel appui retire un choix. Le conseil apprend d’un roulage qui a un verdict et un air réel. Corriger un roulage ne change rien d’autre.',
    },
    {
      heading: 'Était-ce pauvre\u00a0?',
      text: 'Un roulage est mis en doute si l’échappement a dépassé la limite du moteur, de loin son pic habituel, ou est resté bien sous celui d’un gicleur plus riche le même jour. Les seuils sont une appréciation. Sans réponse, le roulage n’appauvrit aucun conseil et ne lève aucune marque pauvre. Regardez d’abord la bougie et le piston.',
    },
    {
      heading: 'Sous la pluie',
      text: 'Avec Mouillé activé, Aujourd’hui montre les derniers roulages sous la pluie de chaque kart et permet de régler la correction de l’équipe. Elle ne peut qu’enrichir, et part de zéro.',
    },
  ],
};
