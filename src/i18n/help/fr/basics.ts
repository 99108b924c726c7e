import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Votre référence éprouvée',
  sections: [
    {
      heading: 'Pourquoi elle compte',
      text: 'Deux moteurs ne veulent jamais tout à fait le même gicleur. L’appli transpose à un nouvel air une carburation que vous savez bonne. Sans elle, elle ne peut offrir qu’un point de départ riche.',
    },
    {
      heading: 'En créer une',
      text: 'Quand le moteur tire proprement et que la bougie est bonne, enregistrez son réglage avec l’air de ce roulage et prenez-le comme référence. Un air faux ici fausse toutes les réponses suivantes.',
    },
    {
      heading: 'Où elle s’applique',
      text: 'Les conseils ne l’utilisent que pour le même moteur, le même carburateur et la même bride. Avec plusieurs moteurs, donnez à chaque kart son réglage éprouvé.',
    },
  ],
};

export const graph: Topic = {
  title: 'Le graphique de richesse',
  sections: [
    {
      heading: 'Le lire',
      text: 'Les gaz vont de fermés à gauche à grands ouverts à droite. Plus haut, c’est plus riche, et 1,00 est le réglage de base du moteur. La courbe épaisse est votre référence. Touchez le graphique pour lire les valeurs.',
    },
    {
      heading: 'Trois plages',
      text: 'Jusqu’au quart des gaz, le gicleur de ralenti et la vis d’air commandent. De là aux trois quarts, l’aiguille, le cran et le puits. Au-delà, le gicleur principal seul.',
    },
    {
      heading: 'Jusqu’où s’y fier',
      text: 'C’est un calcul, pas une mesure. À plein gaz, il concorde avec la table d’un fabricant de carburateurs. En dessous, fiez-vous au sens plus qu’à l’ampleur.',
    },
  ],
};

export const law: Topic = {
  title: 'La loi de correction',
  sections: [
    {
      heading: 'Venturi, par défaut',
      text: 'Environ 1 % de gicleur pour 4 % de densité de l’air. Elle reste à une taille de gicleur près de la table publiée par le fabricant de carburateurs Bing.',
    },
    {
      heading: 'Classique',
      text: 'La règle du paddock, par densité relative, qui déplace le gicleur deux fois plus. En air peu dense, elle est jusqu’à 16 points plus pauvre que cette table : les alertes vérifient donc aussi par Venturi.',
    },
    {
      heading: 'Avec les deux',
      text: 'Un air plus dense demande un gicleur plus gros. De même pour un carburant plus léger, et pour plus d’huile, qui prend la place de l’essence dans le gicleur.',
    },
  ],
};

export const presets: Topic = {
  title: 'Réglages de base',
  sections: [
    {
      heading: 'Des estimations, pas des valeurs d’usine',
      text: 'Sans référence pour un moteur, le conseil part de son réglage de base, choisi plutôt riche. Vérifiez-le à la bougie, puis enregistrez-le comme référence.',
    },
    {
      heading: 'Les plus incertains',
      text: 'Le Supermax, les Mini et Micro non Evo et les moteurs Aprilia sont les moins connus. Partez plus riche et descendez peu à peu.',
    },
    {
      heading: 'Aprilia',
      text: 'Les valeurs concernent le VHSB 34. Beaucoup de RS 125 ont un PHBH de 28 mm, auquel ces gicleurs ne s’appliquent pas.',
    },
  ],
};

export const plug: Topic = {
  title: 'Lire la bougie',
  sections: [
    {
      heading: 'Faire une lecture',
      text: 'Faites quelques tours à fond, moteur chaud. Coupez en bout de ligne droite et rentrez sur l’élan : revenir au ralenti masque ce qu’a fait le plein gaz.',
    },
    {
      heading: 'Ce que vous voyez',
      text: 'De café au lait à brun, c’est bon. Blanc ou gris pâle, c’est pauvre, et des points métalliques signalent de la détonation : enrichissez avant de repartir. Noir et charbonneux ou humide, c’est riche.',
    },
    {
      heading: 'Ses limites',
      text: 'Le sans-plomb et l’huile de synthèse colorent lentement la bougie. Regardez aussi la calotte du piston et la température d’échappement, et n’appauvrissez qu’un pas à la fois.',
    },
  ],
};
