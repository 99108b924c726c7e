import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Tableurs',
  sections: [
    {
      heading: 'Importer votre carnet',
      text: 'Choisissez un classeur (.xlsx) ou un CSV, avec une ligne par roulage ou réglage. Les colonnes sont reconnues par leur nom et leur unité, comme « Gicleur principal » ou « Temp (°F) ». Chaque ligne demande un gicleur principal. Si la feuille a des verdicts, une ligne avec un kart devient un roulage, même sans air. Les autres deviennent des réglages.',
    },
    {
      heading: 'Vérifier avant d’importer',
      text: 'Regardez les heures et les roulages sur le mouillé : ils décident de ce que vos roulages enseignent. L’appli pose la question dès qu’une valeur peut se lire de deux façons, et retient vos réponses pour ces colonnes. Touchez une valeur complétée pour la changer, ou une colonne pour dire ce qu’elle contient. Les colonnes inconnues vont dans les notes. Les lignes erronées sont listées et écartées.',
    },
    {
      heading: 'Le réimporter',
      text: 'Continuez à tenir votre tableur. Seules les nouvelles lignes sont ajoutées, et les lignes modifiées sont proposées comme corrections, avec l’ancienne et la nouvelle valeur. Ce que vous avez modifié ou supprimé dans l’appli le reste, sauf si vous le cochez.',
    },
    {
      heading: 'Exporter',
      text: 'Choisissez la façon dont votre tableur écrit les nombres, pour qu’il ouvre bien le fichier. Gardez la dernière colonne : elle permet au fichier de revenir à l’identique. Pour tout transférer sur un autre téléphone, faites plutôt une sauvegarde.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Partager un réglage',
  sections: [
    {
      heading: 'L’envoyer',
      text: 'Faites scanner le code par l’autre téléphone, ou envoyez le lien ou le texte. Le réglage voyage dans le lien, sans serveur : nom, moteur, pièces, carburant, air, nom du circuit, temps au tour et vitesse de pointe. Vos notes restent chez vous.',
    },
    {
      heading: 'Le recevoir',
      text: 'Ouvrez le lien. S’il n’ouvre pas votre appli, copiez-le et collez-le sous « Recevoir un réglage ». Vous voyez sa courbe à côté de la vôtre avant de l’enregistrer.',
    },
    {
      heading: 'Avant de le monter',
      text: 'Deux moteurs ne veulent jamais tout à fait la même richesse, et l’air a changé depuis. Un réglage partagé ne remplace jamais votre référence, et il est comparé à la vôtre pour voir s’il est pauvre. Adaptez-le à l’air du jour, partez riche et lisez la bougie.',
    },
  ],
};
