export const start = {
  otherTab: 'Carb Tuner est ouvert dans un autre onglet',
  otherTabText:
    'Un seul onglet à la fois peut utiliser vos données. Fermez l’autre, et celui-ci prend le relais.',
  noStorage: 'Stockage indisponible',
  noStorageText:
    'Rien n’a été modifié. Vérifiez que l’appareil a de l’espace libre. Dans un navigateur, quittez la navigation privée, autorisez les données de sites et utilisez une adresse en https ou sur cet ordinateur.',
  full: 'Le stockage de cet appareil est plein',
  fullText: 'Rien n’a été modifié. Libérez de l’espace, puis réessayez.',
  missing: 'Rechargez pour continuer',
  missingText:
    'Une partie de l’app n’a pas pu être chargée, sans doute parce qu’une nouvelle version l’a remplacée. Rechargez quand vous avez une connexion. Tout ce que vous avez enregistré est conservé.',
  reload: 'Recharger',
  retry: 'Réessayer',
};
