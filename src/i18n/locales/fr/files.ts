export const files = {
  elsewhere: '{{name}} ne peut pas être lu ici, mais une autre partie de l’appli sait le lire.',
  backup: {
    title: 'Sauvegarde ou week-end',
    found: 'C’est une sauvegarde ou un fichier de week-end',
    open: 'Voir son contenu',
  },
  stations: {
    title: 'Stations météo',
    found: 'C’est un fichier de stations météo',
    open: 'Importer les stations',
  },
  logger: { found: 'C’est un fichier d’acquisition', open: 'Importer ses mesures' },
  meter: { found: 'C’est le journal d’un appareil météo', open: 'Importer son air' },
  logbook: { found: 'Cela ressemble à un carnet', open: 'L’ouvrir comme carnet' },
};
