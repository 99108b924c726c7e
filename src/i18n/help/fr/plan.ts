import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Table des gicleurs',
  sections: [
    {
      heading: 'La lire',
      text: 'Chaque case donne le gicleur principal et le cran pour son air. La jaune est celle du jour. Sur la table d’un kart, le gicleur monté peut rester dans chaque case encadrée. Entre deux cases, prenez le plus gros gicleur.',
    },
    {
      heading: 'Pression ou altitude',
      text: 'Sur un circuit, prenez la pression : elle est du même type que votre relevé, locale ou au niveau de la mer. L’altitude monte à {{altitudeM 4000}}. Si vous n’avez saisi qu’une densité, la table suit celle-ci.',
    },
    {
      heading: 'La fiche de stand',
      text: 'Partagez-la pour imprimer une page à coller dans la caisse à outils. Elle ajoute la vis d’air et les gicleurs à emporter.',
    },
  ],
};

export const plan: Topic = {
  title: 'Préparer une journée ou une balade',
  sections: [
    {
      heading: 'Journée sur circuit',
      text: 'Choisissez le circuit et saisissez la minimale et la maximale prévues. Chaque kart part avec le gicleur de l’heure la plus froide. La chaleur ne fait que l’enrichir : il est donc sûr toute la journée. Changer vaut la peine là où Aujourd’hui ne dirait plus Garder.',
    },
    {
      heading: 'Balade',
      text: 'Pour une moto, indiquez le point bas et le point haut au lieu d’un circuit. Le gicleur est celui du point bas à l’heure la plus froide. Si vous en montez un plus petit en grimpant, rechangez-le à la même altitude en descendant : il est pauvre dans la vallée.',
    },
    {
      heading: 'Quoi emporter',
      text: 'La liste d’une journée contient chaque taille qu’Aujourd’hui pourrait demander dans cet air, une par kart qui peut en avoir besoin, gicleurs montés compris. La fiche de stand met tout le plan sur une page. Un plan ne change jamais le lieu ni l’air du jour.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'Utiliser le guide des symptômes',
  sections: [
    {
      heading: 'Où et comment',
      text: 'Dites où le moteur marche mal et ce qu’il fait. Les virages lents désignent la vis d’air, les gaz partiels le cran, et la ligne droite le gicleur principal.',
    },
    {
      heading: 'Un pas à la fois',
      text: 'Le guide propose un pas à partir de ce qui est monté, et prévient si le moteur serait alors pauvre. Touchez Monté une fois fait, puis roulez avant le pas suivant.',
    },
    {
      heading: 'Quand ce n’est pas la carburation',
      text: 'Si un pas ne change rien, remettez la pièce comme avant et passez en revue les autres causes que cite le guide.',
    },
  ],
};
