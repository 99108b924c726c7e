export const guide = {
  group: {
    start: 'Pour commencer',
    setups: 'Réglages',
    air: 'L’air',
    raceDay: 'Jour de course',
    app: 'L’appli et vos données',
  },
  noTopic: 'Ce sujet n’existe pas. L’Aide, sur l’écran d’accueil, les liste tous.',
  symptoms: 'Guide des symptômes',
  symptomsDetail: 'Du comportement au remède',
  where: 'Où marche-t-il mal ?',
  how: 'Que fait-il ?',
  place: { low: 'En sortie de virage lent', mid: 'À mi-gaz', high: 'En ligne droite' },
  symptom: {
    low: {
      lean: 'Il a un trou avec un son creux, ou le régime reste haut au lever de pied',
      rich: 'Il engorge ou ratatouille, et un coup de gaz le décrasse',
    },
    mid: {
      lean: 'Il donne des à-coups, cliquette ou s’essouffle',
      rich: 'Il broute et fume, et tarde à se décrasser',
    },
    high: {
      lean: 'Il pétarade, cliquette ou faiblit, et chauffe',
      rich: 'Il tourne en quatre-temps et ne prend pas ses tours',
    },
  },
  cause: {
    low: { lean: 'Circuit de ralenti : sans doute pauvre', rich: 'Circuit de ralenti : sans doute riche' },
    mid: { lean: 'Circuit d’aiguille : sans doute pauvre', rich: 'Circuit d’aiguille : sans doute riche' },
    high: { lean: 'Gicleur principal : sans doute pauvre', rich: 'Gicleur principal : sans doute riche' },
  },
  cure: {
    low: {
      lean: 'Vissez la vis d’air. Si cela ne suffit pas, montez un gicleur de ralenti plus gros. Gardez le gicleur principal.',
      rich: 'Dévissez la vis d’air. Si cela ne suffit pas, montez un gicleur de ralenti plus petit. Gardez le gicleur principal.',
    },
    mid: {
      lean: 'Descendez le clip d’un cran pour remonter l’aiguille. Au dernier cran, montez une aiguille plus riche. Ici aussi, trop pauvre peut faire serrer le moteur.',
      rich: 'Remontez le clip d’un cran pour descendre l’aiguille. Au cran du haut, montez une aiguille plus pauvre.',
    },
    high: {
      lean: 'Arrêtez avant qu’il ne serre. Montez un gicleur principal plus gros et lisez la bougie avant de repartir.',
      rich: 'Montez le gicleur principal juste en dessous, un pas à la fois, et lisez la bougie après chacun.',
    },
  },
  notJetting: 'Causes autres que la carburation',
  otherCauses: {
    low: {
      lean: 'Une prise d’air à l’admission ou à un joint spi de vilebrequin, un gicleur de ralenti bouché ou des clapets ébréchés.',
      rich: 'Une valve d’échappement gommée ou mal réglée. Pilotage : ouvrir trop vite à bas régime, ou garder du gaz au freinage. Un pointeau qui fuit.',
    },
    mid: {
      lean: 'Une prise d’air, un niveau de cuve trop bas ou une valve d’échappement qui s’ouvre trop tôt.',
      rich: 'Une aiguille ou un puits usé, un niveau de cuve trop haut ou une valve d’échappement qui s’ouvre tard.',
    },
    high: {
      lean: 'Un manque d’essence dû à la pompe, au filtre ou à la mise à l’air du réservoir. Une prise d’air, une boîte à air desserrée ou un mauvais refroidissement.',
      rich: 'Un filtre à air sale ou mouillé, une bougie encrassée, une batterie faible, un moteur froid ou une valve d’échappement bloquée fermée.',
    },
  },
  quietEvo:
    'Un Evo pauvre ne pétarade pas toujours. Il peut seulement perdre du régime ou chauffer\u00a0: lisez la bougie avant d’appauvrir.',
  everyJet:
    'Des ratés identiques avec tous les gicleurs ne viennent pas de la carburation. Vérifiez l’allumage, la valve d’échappement et l’arrivée d’essence.',
  which: 'Lequel est concerné ?',
  tryOn: 'À essayer d’abord sur {{name}}',
  unknownParts: 'Un essai part de ce qui est monté dans le carburateur, et on l’ignore.',
  noStep: 'Cette pièce ne va pas plus loin dans ce sens, ou votre boîte n’a pas de gicleur assez proche.',
  judgedIn: 'Vérifié dans l’air du jour : {{air}}.',
  judgedWithoutAir: 'Non vérifié dans l’air du jour. Saisissez d’abord la température dans Aujourd’hui.',
  logLean: 'D’abord, noter le {{jet}} comme pauvre',
  noted: '{{name}} : {{change}} noté',
};
