import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Tableurs',
  sections: [
    {
      heading: 'Importer votre carnet',
      text: 'Enregistrez-le en « CSV UTF-8 », avec une ligne par réglage ou roulage. Les colonnes sont reconnues par leur nom et leur unité, comme « Gicleur principal » ou « Temp (°F) ». Une ligne demande un gicleur principal et une température ou une densité de l’air. Avec un kart et un verdict (pauvre, bon ou riche), elle devient un roulage ; sinon, un réglage.',
    },
    {
      heading: 'Vérifier avant d’importer',
      text: 'L’appli pose la question dès qu’une date, une unité, un moteur, un carburateur ou un type de pression peut se lire de deux façons, car une erreur mènerait à un mauvais gicleur. Elle liste chaque valeur qu’elle a dû compléter : touchez-la pour la changer. Touchez une colonne pour dire ce qu’elle contient. Les colonnes inconnues vont dans les notes.',
    },
    {
      heading: 'Lignes erronées',
      text: 'Elles sont listées par numéro et écartées. Corrigez-les dans votre tableur et réimportez le fichier : les lignes déjà entrées ne sont pas ajoutées deux fois. Une ligne modifiée compte comme nouvelle.',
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
