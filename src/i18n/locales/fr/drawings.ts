export const drawings = {
  open: 'Dessin\u00a0: {{subject}}',
  stamp: {
    title: 'Quel carburateur est-ce\u00a0?',
    picture: 'Le carburateur de côté, avec le marquage du corps agrandi',
    model: {
      name: 'Le modèle',
      text: 'Cherchez «\u00a0VHSB\u00a034\u00a0» sur le côté du corps.',
    },
    letters: {
      name: 'Deux lettres frappées à côté',
      text: 'XS, c’est le carburateur Evo. QD ou QS, c’est l’ancien, qui demande des gicleurs bien plus gros.',
    },
    note: 'Les lettres sont petites\u00a0: essuyez le corps et regardez des deux côtés. Fiez-vous à elles plutôt qu’à l’âge du moteur, car un carburateur se remplace.',
  },
  parts: {
    title: 'Les pièces et où elles agissent',
    picture: 'Le carburateur en coupe, avec six pièces numérotées',
    throttle: '{{from}}–{{to}}\u00a0% de gaz',
    mainJet: 'Derrière le gros bouchon sous la cuve, avec sa taille gravée. Plus gros, c’est plus riche.',
    needle: 'Pend dans le boisseau par son clip. Son nom, comme K57, figure en haut.',
    atomizer: 'Le tube où coulisse l’aiguille. Dans une même série, un numéro plus élevé enrichit.',
    idleJet: 'Dans la cuve, à côté du gicleur principal. Plus gros, c’est plus riche.',
    airScrewTurns: 'Fait entrer l’air dans le circuit de ralenti. Visser enrichit.',
    floatWeight:
      'Ils règlent le niveau d’essence, et leur poids est inscrit dessus. Plus lourd, c’est plus riche.',
    note: 'L’air va de la boîte à air, à gauche, vers le moteur. Chaque barre montre où la pièce compte le plus, de gaz fermés à pleins gaz.',
  },
  clip: {
    title: 'Les crans de l’aiguille',
    picture: 'Les cinq crans de l’aiguille, numérotés depuis le haut, avec le clip au troisième',
    top: {
      name: 'Cran du haut\u00a0: le plus pauvre',
      text: 'L’aiguille est basse et laisse passer moins d’essence.',
    },
    middle: {
      name: 'Le clip, ici au cran 3',
      text: 'Comptez depuis la tête jusqu’au cran où il se trouve.',
    },
    bottom: {
      name: 'Cran du bas\u00a0: le plus riche',
      text: 'L’aiguille est relevée et laisse passer plus d’essence.',
    },
    note: 'L’aiguille est dans le boisseau, sous le couvercle du carburateur. Certaines n’ont que quatre crans.',
  },
  airScrew: {
    title: 'Compter les tours de la vis d’air',
    picture: 'Le carburateur de côté, avec ses deux vis numérotées',
    turnsPicture: 'La fente de la vis en butée, à un demi-tour et à un tour',
    screw: {
      name: 'La vis d’air',
      text: 'La petite, côté boîte à air.',
    },
    idleSpeed: {
      name: 'Pas celle-ci',
      text: 'La grosse règle le régime de ralenti.',
    },
    close: {
      name: 'Vissez en douceur',
      text: 'Moteur arrêté, tournez dans le sens horaire jusqu’au contact. C’est le 0. Forcer abîme sa pointe.',
    },
    count: {
      name: 'Dévissez en comptant',
      text: 'Suivez un bout de la fente. Elle paraît identique dès un demi-tour.',
    },
    note: 'Pour connaître son réglage actuel, comptez les tours en la vissant, puis dévissez d’autant.',
  },
  plug: {
    title: 'Couleurs de la bougie',
    lean: 'Blanche ou gris clair, parfois piquetée. Montez un gicleur plus gros avant de repartir.',
    right: 'Brun clair à brun foncé, et sèche.',
    rich: 'Noire, couverte de suie ou humide.',
    note: 'Regardez le cône de céramique juste après un passage à pleins gaz. Un tour de rentrée lent le fonce et peut masquer un moteur pauvre. La bougie est brûlante.',
  },
};
