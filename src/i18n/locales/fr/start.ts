export const start = {
  otherTab: 'Carb Tuner est ouvert dans un autre onglet',
  otherTabText:
    'Un seul onglet à la fois peut utiliser vos données. Fermez l’autre, et celui-ci prend le relais.',
  noStorage: 'Stockage indisponible',
  noStorageText:
    'Rien n’a été modifié. Vérifiez que l’appareil a de l’espace libre. Dans un navigateur, quittez la navigation privée, autorisez les données de sites et utilisez une adresse en https ou sur cet ordinateur.',
  retry: 'Réessayer',
};
