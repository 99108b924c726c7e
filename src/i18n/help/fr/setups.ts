import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Moteur et carburant',
  sections: [
    {
      heading: 'Evo ou ancien',
      text: 'Lisez les lettres après « VHSB 34 » : XS est l’Evo, QD et QS sont les anciens. Un Evo prend environ un 130, l’ancien environ un 165. Un gicleur d’Evo dans l’ancien carburateur est trop pauvre de 40 %.',
    },
    {
      heading: 'Bride',
      text: 'Les moteurs Mini et Micro en ont besoin. Un réglage ne se transpose pas d’une bride à une autre.',
    },
    {
      heading: 'Carburant et huile',
      text: 'L’essence de la pompe pèse environ 0,75 g/ml. L’huile est celle du mélange : 50:1 fait 2 %, et plus d’huile appauvrit. Avec un graissage séparé, saisissez 0.',
    },
    {
      heading: 'Éthanol',
      text: 'L’E10 est environ 4 % plus pauvre que l’essence sans éthanol, soit deux ou trois points de gicleur. D’autres valeurs ici choisissent un autre carburant ; pour en corriger ou en nommer un, modifiez-le dans le Garage.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Carburateur',
  sections: [
    {
      heading: 'En haut',
      text: 'Le gicleur principal règle le plein gaz. Un numéro plus grand est plus riche.',
    },
    {
      heading: 'À mi-ouverture',
      text: 'Comptez les crans depuis le haut : 1 est le plus pauvre. Une aiguille plus fine ou un puits (diffuseur) plus large enrichit. Des flotteurs plus lourds enrichissent tout sous les trois quarts des gaz.',
    },
    {
      heading: 'En bas',
      text: 'Comptez les tours dont la vis d’air est dévissée depuis la butée, sans forcer. Moins de tours enrichit, comme un gicleur de ralenti plus gros.',
    },
    {
      heading: 'Une pièce absente des listes',
      text: 'Les listes montrent ce qui est autorisé et marqué disponible. « Autre… » accepte tout, et prévient si c’est hors règlement.',
    },
  ],
};

export const track: Topic = {
  title: 'Circuit',
  sections: [
    {
      heading: 'Facultatif',
      text: 'Un nouveau circuit garde l’altitude et la longueur données ici. Ensuite, elles ne changent qu’en modifiant le circuit.',
    },
    {
      heading: 'Longueur, temps et vitesse',
      text: 'Ils servent à vos archives et donnent la vitesse moyenne. Ils ne changent pas le gicleur. Saisissez un tour ainsi : 62,35 ou 1:02,35.',
    },
  ],
};

export const review: Topic = {
  title: 'Bilan et conseil',
  sections: [
    {
      heading: 'Enregistrer ou conseiller',
      text: '« Enregistrer » garde votre réglage, pour noter ce avec quoi vous avez roulé. « Conseiller » calcule le réglage pour cet air, à accepter ou à modifier.',
    },
    {
      heading: 'D’où part le conseil',
      text: 'De la dernière preuve du moteur, sinon de votre référence pour ce moteur, sinon de la base. Si plusieurs karts ont ce moteur, vous en choisissez un, ou aucun.',
    },
    {
      heading: 'Le gicleur choisi',
      text: 'Le plus proche des vôtres, mais jamais un qui soit pauvre de plus de 3 %. Si aucun ne convient, l’appli indique celui à vous procurer.',
    },
  ],
};

export const setup: Topic = {
  title: 'Un réglage',
  sections: [
    {
      heading: 'Par rapport à la référence',
      text: 'La courbe et les trois pourcentages montrent de combien ce réglage est plus riche ou plus pauvre, chacun dans son air.',
    },
    {
      heading: 'Alertes de mélange pauvre',
      text: 'L’alerte vient au-delà de 3 % trop pauvre et le danger au-delà de 6 %, par rapport à ce qui est éprouvé pour ce moteur. Face à une base, riche à dessein, ils commencent à 12 %. Un mélange qui a déjà tourné pauvre est toujours signalé.',
    },
    {
      heading: 'Historique',
      text: 'Chaque modification montre son effet dans la plage qui a le plus bougé, avec l’écart à la référence avant et après.',
    },
    {
      heading: 'Modifier un réglage éprouvé',
      text: 'L’appli demande pourquoi. En cas d’erreur de saisie, la preuve est corrigée aussi. Si vous essayez quelque chose, les réponses partent de ce qui allait bien jusqu’à ce que vous confirmiez les nouvelles valeurs.',
    },
  ],
};

export const adapt: Topic = {
  title: 'Adapter au jour',
  sections: [
    {
      heading: 'Ce que cela fait',
      text: 'Saisissez l’air du jour pour obtenir les pièces qui gardent la richesse de ce réglage. Le résultat est enregistré comme nouveau réglage, et l’ancien reste.',
    },
    {
      heading: 'Ce qui bouge',
      text: 'D’abord le gicleur principal. Le clip bouge d’un cran pour environ 5 % de densité de l’air, et la vis d’air d’un demi-tour au plus.',
    },
    {
      heading: 'Pas de dérive',
      text: 'Adapter dix fois donne la même réponse qu’une seule. Pour une pièce que vous avez changée vous-même, le calcul repart de votre changement.',
    },
  ],
};

export const compare: Topic = {
  title: 'Comparaison',
  sections: [
    {
      heading: 'La lire',
      text: 'Choisissez des réglages pour les tracer sur la référence. Le tableau marque les valeurs qui diffèrent et donne l’écart dans chaque plage de gaz.',
    },
    {
      heading: 'La richesse, pas la taille du gicleur',
      text: 'Chaque réglage est tracé dans son air : deux gicleurs différents peuvent donc donner la même courbe. Chaque moteur est mesuré depuis son propre réglage de base.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'Un gicleur de départ',
  sections: [
    {
      heading: 'Ce qu’il faut',
      text: 'Votre moteur, la température et l’altitude. L’humidité et la pression sont supposées tant que vous ne les saisissez pas.',
    },
    {
      heading: 'Riche à dessein',
      text: 'Sans rien d’éprouvé pour ce moteur, le gicleur est une estimation prudente. Sur un Rotax Max, on l’enregistre en nommant le carburateur, car un gicleur Evo ferait serrer l’ancien.',
    },
    {
      heading: 'Puis essayez-le',
      text: 'Enregistrez-le, montez-le et ajoutez votre kart ou votre moto avec le bouton qui apparaît. Après un roulage, dites dans Aujourd’hui si c’était pauvre, bon ou riche.',
    },
  ],
};
