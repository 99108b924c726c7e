import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Tableau d’équipe et karts',
  sections: [
    {
      heading: 'Entre les manches',
      text: 'Saisissez l’air une fois. Chaque kart indique « Monter » ou « Garder », avec tout changement de cran ou de vis d’air. Touchez « Monté » quand les pièces sont en place, pour que l’appli sache ce que porte chaque kart. Sans kart, le tableau répond pour votre référence.',
    },
    {
      heading: 'Après un roulage',
      text: 'Touchez « Pauvre », « Bon » ou « Riche ». L’air et le réglage monté sont enregistrés avec. Ouvrez le kart pour ajouter le temps au tour, les températures ou la couleur de bougie, ou pour corriger un roulage.',
    },
    {
      heading: 'Apprentissage',
      text: 'Les verdicts sur le sec donnent une estimation de la richesse que veut le moteur. Acceptez-la comme cible, et les conseils s’en rapprochent en appauvrissant de 3,5 % au plus par pas. Ils ne reviennent jamais à une richesse jugée pauvre, sauf si des roulages ultérieurs le justifient. Le temps au tour n’apprend rien à l’appli.',
    },
  ],
};
