import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garage',
  sections: [
    {
      heading: 'Ajouter un kart ou une moto',
      text: 'Choisissez son moteur et indiquez le gicleur principal monté. S’il tournait bien, donnez la température et l’altitude de ce jour-là\u00a0: chaque réponse en partira. Sinon, les réponses partent de votre référence ou de la base, riche à dessein.',
    },
    {
      heading: 'Moteurs de rechange',
      text: 'Ajoutez le premier par le menu de la page d’un kart. Un moteur emporte ses gicleurs, ses preuves et ses roulages d’un kart à l’autre. Le retirer du service garde son historique.',
    },
    {
      heading: 'Trop peu d’une taille',
      text: 'Comptez vos gicleurs principaux dans Pièces, y compris ceux qui sont montés. Aujourd’hui et la liste à emporter signalent alors qu’une taille manque, et nomment le premier plus riche disponible.',
    },
  ],
};

export const kart: Topic = {
  title: 'Un kart et son moteur',
  sections: [
    {
      heading: 'Ce qui est monté',
      text: 'Tenez-le à jour\u00a0: les roulages sont notés avec ces pièces, et le conseil de ne rien changer porte sur elles.',
    },
    {
      heading: 'Preuves',
      text: 'Une preuve dit qu’une carburation était bonne, avec un carburant et dans un air donnés. La dernière compte. Retirez-la, et la précédente compte à nouveau.',
    },
    {
      heading: 'L’estimation',
      text: 'Vos verdicts sur le sec désignent une taille de gicleur. Accepter l’estimation en fait une preuve. Elle n’appauvrit que d’environ deux points au plus par rapport au dernier roulage, et jamais jusqu’à un mélange qui a tourné pauvre.',
    },
    {
      heading: 'Le moteur',
      text: 'Le temps de marche additionne les roulages qui ont une durée, depuis la dernière révision. Boisseau, échappement, boîte à air et bougie n’entrent dans aucun calcul, mais en changer un donne un avertissement jusqu’à la preuve suivante.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Carburants',
  sections: [
    {
      heading: 'Changer de carburant',
      text: 'Passer un kart ou l’équipe à un autre carburant change les gicleurs à partir de maintenant. Les roulages et preuves passés gardent le leur.',
    },
    {
      heading: 'Corriger un carburant',
      text: 'Modifier ses valeurs signifie qu’elles ont toujours été fausses, et corrige tout ce qui a roulé avec. Vous voyez d’abord quelles réponses changent.',
    },
    {
      heading: 'Éthanol',
      text: 'L’E10 tourne environ 4\u00a0% plus pauvre que l’E0, soit près de trois points sur un 130. Un carburant sans teneur indiquée compte comme E0.',
    },
  ],
};
